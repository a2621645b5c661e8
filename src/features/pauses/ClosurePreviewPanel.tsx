import { router } from 'expo-router';
import { View } from 'react-native';

import {
  Columns,
  Figure,
  Panel,
  RowGroup,
  SectionLabel,
  StudentListRow,
  Text,
} from '../../components';
import type { ClosurePreview } from '../../domain/pauses';
import { useLibrary } from '../../hooks/useLibrary';
import { describeRejection, t } from '../../i18n';

export function ClosurePreviewPanel({ preview }: { preview: ClosurePreview }) {
  const { view, today } = useLibrary();
  const { mutations, conflicts, coveredCount } = preview;
  const isEmpty = mutations.length + conflicts.length + coveredCount === 0;
  return (
    <>
      <Panel label={t('pauses:closure.preview')}>
        <Columns>
          <Figure value={mutations.length} label={t('pauses:closure.ready')} />
          <Figure
            value={conflicts.length}
            label={t('pauses:closure.conflicts')}
            tone={conflicts.length > 0 ? 'error' : 'default'}
          />
        </Columns>
        <Text variant="secondary">
          {t(isEmpty ? 'pauses:closure.nobody' : 'pauses:closure.effect')}
        </Text>
        {coveredCount > 0 && (
          <Text variant="secondaryStrong">
            {t('pauses:closure.covered', { count: coveredCount })}
          </Text>
        )}
      </Panel>
      {conflicts.length > 0 && (
        <View>
          <SectionLabel>{t('pauses:closure.conflicts')}</SectionLabel>
          <Text variant="secondary">{t('pauses:closure.conflictHint')}</Text>
          <RowGroup>
            {conflicts.map(({ student, obstacle }) => (
              <StudentListRow
                key={student.id}
                student={student}
                subtitle={describeRejection(obstacle, view, today)}
                onPress={() => router.push(`/student/${student.id}`)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}
