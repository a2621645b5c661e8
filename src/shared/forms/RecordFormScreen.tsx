import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import {
  Button,
  Footer,
  FormScreen,
  Header,
  IconButton,
  type ButtonAction,
} from '../../components';

interface RecordFormScreenProps {
  title: string;
  subtitle?: string;
  saveAction: ButtonAction;
  /** Absent while the record is new. */
  deleteAction?: ButtonAction;
  /** The failure of the last save or deletion. */
  error: string | null;
  children: ReactNode;
}

/** The screen of a form that adds, edits or deletes one record. */
export function RecordFormScreen({
  title,
  subtitle,
  saveAction,
  deleteAction,
  error,
  children,
}: RecordFormScreenProps) {
  return (
    <FormScreen
      header={
        <Header
          title={title}
          subtitle={subtitle}
          hasBackButton
          actions={deleteAction && <IconButton {...deleteAction} variant="header" icon={Trash2} />}
        />
      }
      footer={
        <Footer error={error}>
          <Button variant="accent" {...saveAction} />
        </Footer>
      }
    >
      {children}
    </FormScreen>
  );
}
