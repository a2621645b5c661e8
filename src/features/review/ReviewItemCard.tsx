import { router } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  ListRow,
  Panel,
  PendingSyncBadge,
  StudentAvatar,
  Text,
} from '../../components';
import { isPendingSync, joinDetails, toLocalDate } from '../../domain';
import type { ReviewItemRow } from '../../domain/review';
import { useLibrary } from '../../hooks/useLibrary';
import {
  describeFinding,
  formatDate,
  formatInstant,
  getStaffName,
  getStudentName,
  t,
} from '../../i18n';
import { spacing } from '../../theme';
import { getFindingHref } from './findingLinks';

interface ReviewItemCardProps {
  row: ReviewItemRow;
  onTick: () => Promise<unknown>;
  onUntick: () => Promise<unknown>;
}

export function ReviewItemCard({ row: { item, student }, onTick, onUntick }: ReviewItemCardProps) {
  const { library, today } = useLibrary();
  const [firstFinding, ...otherFindings] = item.findings;
  if (!firstFinding) return null;
  const { title, change, context } = describeFinding(firstFinding, today);
  const href = getFindingHref(firstFinding, student);
  const studentName = student
    ? getStudentName(student)
    : firstFinding.studentId && t('review:deletedStudent');
  const isReviewed = item.reviewedOn !== null;
  const arrivalDate = toLocalDate(item.serverTimeMs);
  const isLate = arrivalDate > toLocalDate(item.createdAtMs);

  return (
    <Panel testID="review-item" style={styles.panel}>
      <ListRow
        icon={Wallet}
        leading={student && <StudentAvatar student={student} />}
        title={title}
        subtitle={joinDetails([studentName, context])}
        onPress={href ? () => router.push(href) : undefined}
        actions={
          <IconButton
            icon={isReviewed ? SquareCheck : Square}
            tone={isReviewed ? 'success' : 'secondary'}
            label={t(isReviewed ? 'review:untick' : 'review:tick', { title })}
            onPress={isReviewed ? onUntick : onTick}
          />
        }
      >
        <View style={styles.lines}>
          <Text variant="secondaryStrong">{change}</Text>
          {otherFindings.map((finding, index) => (
            <Text key={index} variant="secondary" tone="default">
              {t('review:otherFinding', describeFinding(finding, today))}
            </Text>
          ))}
          <Text variant="caption" tone="secondary">
            {joinDetails([
              getStaffName(library, item.userId),
              formatInstant(item.createdAtMs, today),
              isLate && t('review:arrivedOn', { date: formatDate(arrivalDate, today) }),
            ])}
          </Text>
          {isPendingSync(item) && <PendingSyncBadge />}
        </View>
      </ListRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 0, paddingRight: spacing.xs },
  lines: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
