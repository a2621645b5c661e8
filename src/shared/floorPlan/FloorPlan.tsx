import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { RoomLayout } from '../../domain/rooms';
import { MAX_FONT_SCALE } from '../../theme';
import {
  buildAutomaticLayout,
  getPlanGeometry,
  splitRows,
  TILE_GAP,
  type PlanMeasures,
} from './planGeometry';
import type { RowContent, TileHandlers } from './PlanRow';
import { PlanViewport } from './PlanViewport';

/** A first name needs about as much room as a label of this length. */
const NAME_LABEL_LENGTH = 9;

interface FloorPlanProps extends TileHandlers {
  /** `null` lays `seats` out automatically, in their order. */
  layout: RoomLayout | null;
  seats: readonly { id: string; label: string }[];
  /** Tiles under the plan, for students who have no seat on it. */
  extraTiles?: { title: string; ids: string[] };
  /** The plan returns to its first seat when this changes. */
  resetKey?: string;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

function buildExtraRows(
  extraTiles: FloorPlanProps['extraTiles'],
  measures: PlanMeasures,
): RowContent[] {
  if (!extraTiles || extraTiles.ids.length === 0) return [];
  const nameMeasures = { ...measures, labelLength: NAME_LABEL_LENGTH };
  const layout = buildAutomaticLayout(extraTiles.ids, nameMeasures);
  const geometry = getPlanGeometry(layout, nameMeasures);
  return [{ title: extraTiles.title }, ...splitRows(layout).map((cells) => ({ cells, geometry }))];
}

/** Fills its parent, which must be as wide as the window. */
export function FloorPlan({
  layout,
  seats,
  extraTiles,
  resetKey,
  footer,
  emptyState,
  ...tileHandlers
}: FloorPlanProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const measures = {
    windowWidth,
    fontScale: Math.min(Math.max(1, fontScale), MAX_FONT_SCALE),
    labelLength: Math.max(0, ...seats.map(({ label }) => label.length)),
  };
  const seatIds = seats.map(({ id }) => id);
  const seatLayout = layout && seats.length > 0 ? layout : buildAutomaticLayout(seatIds, measures);
  const geometry = getPlanGeometry(seatLayout, measures);
  const rows = [
    ...splitRows(seatLayout).map((cells) => ({ cells, geometry })),
    ...buildExtraRows(extraTiles, measures),
  ];
  return (
    <PlanViewport
      {...tileHandlers}
      rows={rows}
      rowHeight={geometry.tileHeight + TILE_GAP}
      contentWidth={Math.max(windowWidth, geometry.contentWidth)}
      windowWidth={windowWidth}
      resetKey={resetKey}
    >
      {rows.length === 0 ? emptyState : footer}
    </PlanViewport>
  );
}
