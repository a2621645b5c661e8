import type { Control } from 'react-hook-form';

import { ChipGroup, Columns, FormTextField, Panel, SectionLabel, Text } from '../../components';
import { listAisleColumns, NUMBERINGS, type RoomDraft } from '../../domain/rooms';
import { t } from '../../i18n';
import type { RoomFormInput, RoomFormValues } from './roomFormSchema';
import { RoomPreview } from './RoomPreview';

const BLOCK_WIDTHS = [2, 3, 4, 5];

/** The value of an option is the number of columns between two aisles. */
function listAisleOptions(columnCount: number) {
  const middleWidth = Math.ceil(columnCount / 2);
  return [
    { value: String(columnCount), label: t('rooms:aisles.none') },
    ...(columnCount > 1 ? [{ value: String(middleWidth), label: t('rooms:aisles.middle') }] : []),
    ...BLOCK_WIDTHS.filter((width) => width < middleWidth).map((width) => ({
      value: String(width),
      label: t('rooms:aisles.every', { columnCount: width }),
    })),
  ];
}

interface RoomFieldsProps {
  control: Control<RoomFormInput, unknown, RoomFormValues>;
  draft: RoomDraft;
  summary: string;
  onChange: (changes: Partial<RoomDraft>) => void;
}

export function RoomFields({ control, draft, summary, onChange }: RoomFieldsProps) {
  const aisleOptions = listAisleOptions(draft.columnCount);
  const getAisleColumns = (value: string) => listAisleColumns(draft.columnCount, Number(value));
  const aisleOption = aisleOptions.find(({ value }) => {
    const columns = getAisleColumns(value);
    return (
      columns.length === draft.aisleColumns.length &&
      columns.every((column) => draft.aisleColumns.includes(column))
    );
  });
  const countProps = { control, keyboardType: 'number-pad', selectTextOnFocus: true } as const;

  return (
    <>
      <FormTextField control={control} name="name" label={t('rooms:field.name')} />
      <Columns>
        <FormTextField {...countProps} name="rowCount" label={t('rooms:field.rows')} />
        <FormTextField {...countProps} name="columnCount" label={t('rooms:field.columns')} />
      </Columns>
      <Panel>
        <RoomPreview draft={draft} />
        <Text variant="secondary" align="center">
          {summary}
        </Text>
      </Panel>
      <FormTextField
        control={control}
        name="labels"
        label={t('rooms:field.seats')}
        hint={t('rooms:field.seatsHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SectionLabel>{t('rooms:field.aisles')}</SectionLabel>
      <ChipGroup
        label={t('rooms:field.aisles')}
        options={aisleOptions}
        value={aisleOption?.value}
        onChange={(value) => onChange({ aisleColumns: getAisleColumns(value) })}
      />
      <SectionLabel>{t('rooms:field.numbering')}</SectionLabel>
      <ChipGroup
        label={t('rooms:field.numbering')}
        options={NUMBERINGS.map((value) => ({ value, label: t(`rooms:numbering.${value}`) }))}
        value={draft.numbering}
        onChange={(numbering) => onChange({ numbering })}
      />
    </>
  );
}
