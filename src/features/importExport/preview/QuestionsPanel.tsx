import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Panel, RowGroup, Text } from '../../../components';
import { t } from '../../../i18n';
import type { Question } from '../../../registers/listQuestions';
import { getFieldLabel } from '../../../registers/problemText';
import { QUESTION_ANSWERS } from '../../../registers/questions';
import { describeQuestion, getAnswerLabel } from '../../../registers/questionText';
import { chooseColumnField, type RegisterColumn } from '../../../registers/reading/columns';
import type { RegisterField } from '../../../registers/reading/fields';
import type { ReadingChoices } from '../../../registers/reading/readRegister';
import { spacing } from '../../../theme';
import { FieldSheet } from '../FieldSheet';
import { listDateOrderOptions } from './ReadingSection';

interface QuestionsPanelProps {
  questions: readonly Question[];
  columns: readonly RegisterColumn[];
  choices: ReadingChoices;
  onChange: (changes: ReadingChoices) => void;
}

export function countOpenQuestions(questions: readonly Question[]): number {
  return questions.filter(({ isAnswered }) => !isAnswered).length;
}

/** Everything that the import would otherwise guess or drop, each with its likely answer selected. */
export function QuestionsPanel({ questions, columns, choices, onChange }: QuestionsPanelProps) {
  const [openColumn, setOpenColumn] = useState<RegisterColumn | null>(null);
  if (questions.length === 0) return null;

  function handleFieldChoice(columnKey: string, field: RegisterField | null) {
    onChange({ columns: { ...choices.columns, ...chooseColumnField(columns, columnKey, field) } });
  }

  function renderAnswers(question: Question, label: string) {
    switch (question.kind) {
      case 'rows': {
        const { code } = question;
        return (
          <ChipGroup
            label={label}
            options={QUESTION_ANSWERS[code].map((value) => ({
              value,
              label: getAnswerLabel(value),
            }))}
            value={question.answer}
            onChange={(answer) => onChange({ answers: { ...choices.answers, [code]: answer } })}
          />
        );
      }
      case 'dateOrder':
        return (
          <ChipGroup
            label={label}
            options={listDateOrderOptions()}
            value={question.dateOrder}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        );
      case 'sheet': {
        const { sheet, isIncluded } = question;
        const answers = ['include', 'leaveOut'] as const;
        return (
          <ChipGroup
            label={label}
            options={answers.map((value) => ({ value, label: getAnswerLabel(value) }))}
            value={isIncluded ? 'include' : 'leaveOut'}
            onChange={(answer) =>
              onChange({
                isIncludedBySheetName: {
                  ...choices.isIncludedBySheetName,
                  [sheet.name]: answer === 'include',
                },
              })
            }
          />
        );
      }
      case 'column': {
        const { column } = question;
        const fieldLabel = column.field
          ? getFieldLabel(column.field)
          : t('importExport:questions.chooseField');
        return (
          <ChipGroup
            label={label}
            options={[
              { value: 'ignored', label: t('importExport:columns.ignored') },
              { value: 'field', label: fieldLabel },
            ]}
            value={column.field ? 'field' : 'ignored'}
            onChange={(value) =>
              value === 'field' ? setOpenColumn(column) : handleFieldChoice(column.key, null)
            }
          />
        );
      }
    }
  }

  return (
    <Panel
      label={t('importExport:questions.label', { count: questions.length })}
      trailing={t('importExport:questions.hint')}
    >
      <RowGroup>
        {questions.map((question) => {
          const { text, example } = describeQuestion(question);
          return (
            <View key={question.key} style={styles.question}>
              <View>
                <Text variant="bodyMedium">{text}</Text>
                <Text variant="secondary">{example}</Text>
              </View>
              {renderAnswers(question, text)}
            </View>
          );
        })}
      </RowGroup>
      <FieldSheet
        column={openColumn}
        onClose={() => setOpenColumn(null)}
        onChoose={handleFieldChoice}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ question: { gap: spacing.sm, paddingVertical: spacing.md } });
