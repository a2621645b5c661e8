import { t } from '../../i18n';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { NotFoundState } from './stateMessages';

interface RecordNotFoundScreenProps {
  /** The title of the screen that this one replaces. */
  title: string;
  recordName: 'Student' | 'Membership' | 'Invoice' | 'Expense' | 'Template';
}

export function RecordNotFoundScreen({ title, recordName }: RecordNotFoundScreenProps) {
  return (
    <Screen header={<Header title={title} hasBackButton />}>
      <NotFoundState title={t(`components:notFound.${recordName}`)} />
    </Screen>
  );
}
