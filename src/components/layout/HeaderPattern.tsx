import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../theme';

const TILE_SIZE = 36;
/** Four concave quarter arcs around a diamond, from the middle of the tile's top edge. */
const TILE_PATH =
  'a18 18 0 0 0 18 18a18 18 0 0 0 -18 18a18 18 0 0 0 -18 -18a18 18 0 0 0 18 -18m0 15l3 3l-3 3l-3 -3z';
const LINE_HEIGHT = 2;
const TRIANGLE_WIDTH = 10;
const TRIANGLE_HEIGHT = 5;

/** Rows are laid from the bottom up, so that only the top edge of the drawing cuts a tile. */
function buildLatticePath(width: number, height: number): string {
  let path = '';
  for (let y = height - TILE_SIZE; y > -TILE_SIZE; y -= TILE_SIZE) {
    for (let x = 0; x < width; x += TILE_SIZE) path += `M${x + TILE_SIZE / 2} ${y}${TILE_PATH}`;
  }
  return path;
}

function Lattice({ width, height }: { width: number; height: number }) {
  const colors = useColors();
  const edgeY = Math.max(0, height - TRIANGLE_HEIGHT);
  const triangle = `l${TRIANGLE_WIDTH / 2} ${TRIANGLE_HEIGHT}l${TRIANGLE_WIDTH / 2} ${-TRIANGLE_HEIGHT}`;
  const triangles = triangle.repeat(Math.ceil(width / TRIANGLE_WIDTH));

  return (
    <Svg width={width} height={height}>
      <Path
        d={buildLatticePath(width, edgeY)}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.15}
      />
      <Path d={`M0 ${edgeY}${triangles}v${-LINE_HEIGHT}H0Z`} fill={colors.accent} />
    </Svg>
  );
}

/** Fills its parent with the lattice, and hangs the row of triangles below the parent's edge. */
export function HeaderPattern() {
  // On phones react-native-svg resolves a percentage size only once, so the size is measured.
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen measures 0, and keeps its drawing for when it shows again.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View aria-hidden style={styles.overlay} onLayout={handleLayout}>
      {size !== null && <Lattice width={size.width} height={size.height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -TRIANGLE_HEIGHT,
    pointerEvents: 'none',
  },
});
