import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { DetailRow, IconButton, Panel, Text } from '../../../components';
import { formatMobile, getOptionalDetails, joinDetails, type Student } from '../../../domain';
import { useLibrary } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { describeReminder } from '../../messages/describeReminder';
import { useOpenDialer } from '../../messages/useContactActions';

/** Renders nothing for a student with no details and no reminder. */
export function StudentDetailsPanel({ student }: { student: Student }) {
  const { library, today } = useLibrary();
  const openDialer = useOpenDialer();
  const { altMobile, address, lastReminder } = student;
  const { guardianName, guardianMobile, exam, notes, idType, idLastFour } =
    getOptionalDetails(student);
  const idText = joinDetails([
    idType && t(`studentDetails:idType.${idType}`),
    idLastFour && t('studentDetails:idEnding', { idLastFour }),
  ]);
  const rows = [
    { label: t('studentDetails:exam'), value: exam },
    { label: t('studentDetails:idProof'), value: idText },
    { label: t('students:detail.altMobile'), value: formatMobile(altMobile) },
    { label: t('students:detail.address'), value: address },
    { label: t('studentDetails:guardian'), value: guardianName },
  ].filter(({ value }) => value !== '');
  if (rows.length === 0 && !guardianMobile && !notes && !lastReminder) return null;

  return (
    <Panel label={t('studentDetails:title')}>
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
      {guardianMobile !== '' && (
        <View style={styles.mobileRow}>
          <View style={styles.fill}>
            <DetailRow
              label={t('studentDetails:guardianMobile')}
              value={formatMobile(guardianMobile)}
            />
          </View>
          <IconButton
            variant="tinted"
            icon={Phone}
            label={t('studentDetails:callGuardian')}
            onPress={() => openDialer(guardianMobile)}
          />
        </View>
      )}
      {notes !== '' && (
        <View>
          <Text tone="secondary">{t('studentDetails:notes')}</Text>
          <Text variant="bodyMedium">{notes}</Text>
        </View>
      )}
      {lastReminder && (
        <Text variant="secondary">{describeReminder(lastReminder, library, today)}</Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  mobileRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
    marginRight: -spacing.xs,
  },
  fill: { flex: 1 },
});
