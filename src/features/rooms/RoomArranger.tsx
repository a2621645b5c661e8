import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ChipGroup, Text } from '../../components';
import { LIMITS } from '../../domain';
import {
  listDraftCells,
  swapCells,
  toggleAisle,
  toggleGap,
  type RoomDraft,
} from '../../domain/rooms';
import { t } from '../../i18n';
import { FloorPlan } from '../../shared/floorPlan/FloorPlan';
import type { TileContent } from '../../shared/floorPlan/PlanTile';
import { spacing } from '../../theme';

const TOOLS = ['gap', 'swap', 'aisle'] as const;
type Tool = (typeof TOOLS)[number];

interface RoomArrangerProps {
  draft: RoomDraft;
  onChange: (draft: RoomDraft) => void;
  onAddRow: () => void;
}

/** The room at full size. The id of a tile is the index of its cell, so a gap is a tile too. */
export function RoomArranger({ draft, onChange, onAddRow }: RoomArrangerProps) {
  const [tool, setTool] = useState<Tool>('gap');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const labels = listDraftCells(draft);
  const tiles = labels.map((label, index) => ({ id: String(index), label: label ?? '' }));
  const { columnCount } = draft;
  const hasSurplus = draft.labels.length > labels.filter(Boolean).length;
  const canAddRow = hasSurplus && draft.rowCount < LIMITS.roomRowCount;

  function selectTool(nextTool: Tool) {
    setTool(nextTool);
    setSelectedIndex(null);
  }

  function handleTilePress(id: string) {
    const index = Number(id);
    if (tool === 'gap') onChange(toggleGap(draft, index));
    else if (tool === 'aisle') onChange(toggleAisle(draft, index));
    else if (selectedIndex === null) setSelectedIndex(index);
    else {
      onChange(swapCells(draft, selectedIndex, index));
      setSelectedIndex(null);
    }
  }

  function getTile(id: string): TileContent {
    const index = Number(id);
    const label = labels[index];
    const isChecked = index === selectedIndex;
    const position = {
      row: Math.floor(index / columnCount) + 1,
      column: (index % columnCount) + 1,
    };
    const name = label ?? t('rooms:gapLabel', position);
    const appearance = label ? 'paid' : 'inactive';
    return {
      label: label ?? '',
      caption: '',
      appearance: isChecked ? 'selected' : appearance,
      ariaLabel: isChecked ? `${name}, ${t('seats:selected')}` : name,
      isChecked,
    };
  }

  return (
    <>
      <View style={styles.tools}>
        <ChipGroup
          label={t('rooms:tool.label')}
          options={TOOLS.map((value) => ({ value, label: t(`rooms:tool.${value}`) }))}
          value={tool}
          onChange={selectTool}
        />
        <Text variant="secondary">{t(`rooms:hint.${tool}`)}</Text>
      </View>
      <FloorPlan
        layout={{
          columnCount,
          aisleColumns: [...draft.aisleColumns],
          cells: tiles.map(({ id }) => id),
        }}
        seats={tiles}
        getTile={getTile}
        onPressTile={handleTilePress}
        footer={
          canAddRow ? (
            <Button variant="outline" label={t('rooms:addRow')} onPress={onAddRow} />
          ) : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
});
