import { memo, useId, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useColors } from '../../theme';

const TILE_SIZE = 36;
const LATTICE_PATH =
  'M18 0A18 18 0 0 0 36 18A18 18 0 0 0 18 36A18 18 0 0 0 0 18A18 18 0 0 0 18 0ZM18 15L21 18L18 21L15 18Z';
const LINE_HEIGHT = 2;
const TRIANGLE_WIDTH = 10;
const TRIANGLE_HEIGHT = 5;

const Lattice = memo(function Lattice({ width, height }: { width: number; height: number }) {
  const colors = useColors();
  // Screens in a stack stay mounted, and a pattern id must be unique among them.
  const patternId = `lattice${useId().replace(/\W/g, '')}`;
  const edgeY = Math.max(0, height - TRIANGLE_HEIGHT);
  const triangle = `l${TRIANGLE_WIDTH / 2} ${TRIANGLE_HEIGHT}l${TRIANGLE_WIDTH / 2} ${-TRIANGLE_HEIGHT}`;
  const triangles = triangle.repeat(Math.ceil(width / TRIANGLE_WIDTH));

  return (
    <Svg width={width} height={height}>
      <Defs>
        <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          <Path d={LATTICE_PATH} fill="none" stroke={colors.accent} strokeOpacity={0.15} />
        </Pattern>
      </Defs>
      <Rect width={width} height={edgeY} fill={`url(#${patternId})`} />
      <Path d={`M0 ${edgeY}${triangles}v${-LINE_HEIGHT}H0Z`} fill={colors.accent} />
    </Svg>
  );
});

/** Fills its parent with the lattice, and hangs the row of triangles below the parent's edge. */
export const HeaderPattern = memo(function HeaderPattern() {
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
});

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
