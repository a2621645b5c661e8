import { useState } from 'react';

import {
  BottomSheet,
  Button,
  EmptyState,
  Footer,
  Header,
  Panel,
  RecordNotFoundScreen,
  Screen,
  SyncBanner,
} from '../../components';
import { getHeldAccount, sumHeldBalances } from '../../domain/heldMoney';
import { useLibraryQuery } from '../../hooks/useLibrary';
import { getStudentName, t } from '../../i18n';
import { PaymentList } from '../fees/invoice/PaymentList';
import { HeldTotals } from './HeldTotals';
import { SettleHeldMoneyForm } from './SettleHeldMoneyForm';
import { TakeHeldMoneyForm } from './TakeHeldMoneyForm';

/** One student's deposit and advance, with every entry that changed them. */
export function HeldMoneyScreen({ studentId }: { studentId: string }) {
  const account = useLibraryQuery(getHeldAccount, studentId);
  const [openForm, setOpenForm] = useState<'take' | 'settle' | null>(null);
  const title = t('heldMoney:title');
  if (!account) return <RecordNotFoundScreen title={title} recordName="Student" />;

  const { student, heldBalances, entries } = account;
  const isHolding = sumHeldBalances(heldBalances) > 0;
  const canTake = !student.isErased;
  const closeForm = () => setOpenForm(null);

  return (
    <Screen
      header={
        <Header title={title} subtitle={getStudentName(student)} hasBackButton>
          <HeldTotals balances={heldBalances} />
        </Header>
      }
      footer={
        (canTake || isHolding) && (
          <Footer>
            {canTake && (
              <Button
                variant={isHolding ? 'outline' : 'accent'}
                label={t('heldMoney:take.open')}
                onPress={() => setOpenForm('take')}
              />
            )}
            {isHolding && (
              <Button
                variant="accent"
                label={t('heldMoney:settle.open')}
                onPress={() => setOpenForm('settle')}
              />
            )}
          </Footer>
        )
      }
    >
      <SyncBanner />
      {entries.length === 0 ? (
        <EmptyState
          illustration="receipt"
          title={t('heldMoney:emptyTitle')}
          message={t('heldMoney:emptyMessage')}
        />
      ) : (
        <Panel label={t('heldMoney:entries')}>
          <PaymentList payments={entries} list="heldMoney" />
        </Panel>
      )}
      <BottomSheet isOpen={openForm === 'take'} onClose={closeForm}>
        <TakeHeldMoneyForm student={student} onSaved={closeForm} />
      </BottomSheet>
      <BottomSheet isOpen={openForm === 'settle'} onClose={closeForm}>
        <SettleHeldMoneyForm openedAccount={account} onSaved={closeForm} />
      </BottomSheet>
    </Screen>
  );
}
