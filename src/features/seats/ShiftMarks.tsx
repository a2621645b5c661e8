import { StyleSheet, View } from 'react-native';

import { toneTokens, useColors, type Tone } from '../../theme';

/** Past this many, an outlined mark is too narrow to tell from a filled one. */
const MAX_OUTLINED_COUNT = 4;

/** One mark for each shift, filled where it is taken. */
export function ShiftMarks({ takenShifts, tone }: { takenShifts: readonly boolean[]; tone: Tone }) {
  const color = useColors()[toneTokens[tone]];
  if (takenShifts.length < 2) return null;
  const isOutlined = takenShifts.length <= MAX_OUTLINED_COUNT;
  const takenStyle = { flex: 1, backgroundColor: color };
  const freeStyle = isOutlined
    ? { flex: 1, borderWidth: 1, borderColor: color, opacity: 0.6 }
    : { ...takenStyle, opacity: 0.22 };
  return (
    <View style={[styles.row, { gap: isOutlined ? 2 : 1 }]}>
      {takenShifts.map((isTaken, index) => (
        <View key={index} style={isTaken ? takenStyle : freeStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 5, flexDirection: 'row', alignSelf: 'stretch', marginTop: 3 },
});
