import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Armchair from 'lucide-react-native/icons/armchair';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, MenuRow, Panel, RowGroup, SheetContent, Text } from '../../components';
import { formatMobile } from '../../domain';
import { isCallBackDue, isEnquiryOpen, type EnquirySummary } from '../../domain/enquiries';
import { useLibrary } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AdmitButton, EnquiryContactButtons } from './enquiryButtons';
import { describeEnquiry, getEnquiryName, listEnquiryAlerts } from './enquiryText';
import { useEnquiryActions } from './useEnquiryActions';

interface EnquiryDetailProps {
  summary: EnquirySummary;
  onStepChange: (step: 'edit' | 'trial') => void;
  onClose: () => void;
}

export function EnquiryDetail({ summary, onStepChange, onClose }: EnquiryDetailProps) {
  const { view, today } = useLibrary();
  const { enquiry, status, currentStudent } = summary;
  const actions = useEnquiryActions(enquiry, onClose);
  const name = getEnquiryName(enquiry);
  const isOpen = isEnquiryOpen(enquiry);
  const studentId = enquiry.studentId ?? currentStudent?.id;

  function openStudent() {
    onClose();
    router.push(`/student/${studentId}`);
  }

  return (
    <SheetContent
      title={name}
      subtitle={formatMobile(enquiry.mobile)}
      leading={<Avatar id={enquiry.id} name={name} />}
      error={actions.saveError}
      footer={
        studentId ? (
          <Button label={t('enquiries:action.openStudent')} onPress={openStudent} />
        ) : (
          <AdmitButton variant="accent" summary={summary} onNavigate={onClose} />
        )
      }
    >
      <Panel>
        <View style={styles.statusRow}>
          <View style={styles.statusTexts}>
            <Text variant="bodyMedium">{describeEnquiry(view, today, summary)}</Text>
            {listEnquiryAlerts(view, today, summary).map(({ text, tone }) => (
              <Text key={text} variant="secondaryStrong" tone={tone}>
                {text}
              </Text>
            ))}
          </View>
          <EnquiryContactButtons summary={summary} />
        </View>
        {enquiry.note !== '' && <Text tone="secondary">{enquiry.note}</Text>}
      </Panel>
      <RowGroup>
        {isOpen && isCallBackDue(enquiry, today) && (
          <MenuRow
            icon={PhoneOutgoing}
            label={t('enquiries:action.calledBack')}
            description={t('enquiries:action.calledBack.description')}
            hasChevron={false}
            onPress={actions.clearCallBack}
          />
        )}
        {isOpen && !currentStudent && (
          <MenuRow
            icon={Armchair}
            label={t(
              enquiry.trial ? 'enquiries:action.changeTrial' : 'enquiries:action.startTrial',
            )}
            description={t('enquiries:action.startTrial.description')}
            onPress={() => onStepChange('trial')}
          />
        )}
        {status === 'onTrial' && (
          <MenuRow
            icon={ListOrdered}
            label={t('enquiries:action.endTrial')}
            description={t('enquiries:action.endTrial.description')}
            hasChevron={false}
            onPress={actions.endTrial}
          />
        )}
        {isOpen && (
          <MenuRow
            icon={Pencil}
            label={t('enquiries:action.edit')}
            description={t('enquiries:form.more')}
            onPress={() => onStepChange('edit')}
          />
        )}
        {isOpen && (
          <MenuRow
            icon={Archive}
            label={t('enquiries:action.close')}
            description={t('enquiries:action.close.description')}
            hasChevron={false}
            onPress={actions.closeEnquiry}
          />
        )}
        {status === 'closed' && (
          <MenuRow
            icon={ListOrdered}
            label={t('enquiries:action.reopen')}
            hasChevron={false}
            onPress={actions.reopenEnquiry}
          />
        )}
        <MenuRow
          icon={Trash2}
          tone="error"
          label={t('enquiries:action.delete')}
          hasChevron={false}
          onPress={actions.deleteEnquiry}
        />
      </RowGroup>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusTexts: { flex: 1, gap: 2 },
});
