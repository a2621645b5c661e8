import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Columns,
  Divider,
  Icon,
  Pressable,
  ScreenList,
  SheetContent,
  Text,
} from '../../components';
import type { FollowUp } from '../../domain';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeDue, describeTimeLeft } from '../students/studentStatusText';

interface ReminderSelectionProps {
  candidates: readonly FollowUp[];
  onStart: (studentIds: string[]) => void;
}

export function ReminderSelection({ candidates, onStart }: ReminderSelectionProps) {
  const today = useToday();
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const candidateIds = candidates.map(({ summary }) => summary.student.id);
  const selectedIds = candidateIds.filter((studentId) => !excludedIds.has(studentId));
  const isEveryoneSelected = selectedIds.length === candidateIds.length;

  function toggleStudent(studentId: string) {
    const nextIds = new Set(excludedIds);
    if (!nextIds.delete(studentId)) nextIds.add(studentId);
    setExcludedIds(nextIds);
  }

  function renderRow({ item: { reason, summary } }: { item: FollowUp }) {
    const { student, duePaise } = summary;
    const isSelected = !excludedIds.has(student.id);
    return (
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => toggleStudent(student.id)}
        style={styles.row}
      >
        <Icon
          icon={isSelected ? SquareCheck : Square}
          tone={isSelected ? 'accent' : 'secondary'}
          size={22}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {student.name}
          </Text>
          <Text variant="secondary">
            {reason === 'feeDue' ? describeDue(duePaise) : describeTimeLeft(summary, today)}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <SheetContent
      title={t('followUp:selection.title')}
      subtitle={t('followUp:selection.subtitle')}
      scrollable={false}
      footer={
        <Columns>
          <Button
            variant="outline"
            label={t(isEveryoneSelected ? 'followUp:selection.none' : 'followUp:selection.all')}
            onPress={() => setExcludedIds(new Set(isEveryoneSelected ? candidateIds : []))}
          />
          <Button
            variant="accent"
            label={t('followUp:selection.start', { count: selectedIds.length })}
            disabled={selectedIds.length === 0}
            onPress={() => onStart(selectedIds)}
          />
        </Columns>
      }
    >
      <ScreenList
        data={candidates}
        keyExtractor={({ summary }) => summary.student.id}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
