import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';

import { ActionSheet, type SheetAction } from '../../../components';
import type { InvoiceSummary } from '../../../domain';
import { openContactSheet, openWaiveSheet } from '../../../hooks/studentSheets';
import { useToday } from '../../../hooks/useToday';
import { getStudentName, t } from '../../../i18n';
import { describeInvoice } from '../describeInvoice';

function listActions({ invoice, student, duePaise }: InvoiceSummary): SheetAction[] {
  const studentId = student.id;
  const purpose = duePaise > 0 ? 'feeDue' : undefined;
  const contactActions = [
    {
      label: t('common:call'),
      icon: Phone,
      onPress: () => openContactSheet({ studentId, channel: 'call' }),
    },
    {
      label: t('common:whatsApp'),
      icon: MessageCircle,
      onPress: () => openContactSheet({ studentId, channel: 'whatsapp', purpose }),
    },
  ];
  const waiveAction = {
    label: t('fees:waive'),
    icon: Eraser,
    onPress: () => openWaiveSheet({ studentId, invoiceId: invoice.id }),
  };
  return [
    ...(student.isErased ? [] : contactActions),
    ...(duePaise > 0 ? [waiveAction] : []),
    {
      label: t('fees:history.openStudent'),
      icon: User,
      onPress: () => router.push(`/student/${studentId}`),
    },
  ];
}

interface InvoiceMenuProps {
  summary: InvoiceSummary;
  isOpen: boolean;
  onClose: () => void;
}

/** The overflow menu of an invoice's row. */
export function InvoiceMenu({ summary, isOpen, onClose }: InvoiceMenuProps) {
  const today = useToday();
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={getStudentName(summary.student)}
      subtitle={describeInvoice(summary.invoice, today)}
      actions={listActions(summary)}
    />
  );
}
