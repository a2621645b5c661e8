import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';

import { Icon, Pressable, Text } from '../../components';
import { TILE_TONES, useTileStyles, type TileAppearance } from './tileStyles';

/** Every value is a primitive, so a save renders again only the tiles that it changed. */
export interface TileContent {
  label: string;
  caption: string;
  appearance: TileAppearance;
  ariaLabel: string;
  isChecked?: boolean;
  isPendingSync?: boolean;
  /** Dims a button. A free seat among checkboxes keeps its look, as a part of the room. */
  isDisabled?: boolean;
}

export type TileRole = 'button' | 'radio' | 'checkbox';

interface PlanTileProps extends TileContent {
  id: string;
  role: TileRole;
  isRepeatable: boolean;
  left: number;
  width: number;
  height: number;
  onPress: (id: string) => void;
}

/** One view and two texts, since a screen mounts about 60 of these at once. */
export function PlanTile({
  id,
  role,
  isRepeatable,
  left,
  width,
  height,
  label,
  caption,
  appearance,
  ariaLabel,
  isChecked = false,
  isPendingSync = false,
  isDisabled = false,
  onPress,
}: PlanTileProps) {
  const tileStyles = useTileStyles();
  const tone = TILE_TONES[appearance];
  return (
    <Pressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : isChecked}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress(id)}
      style={[
        styles.tile,
        tileStyles[appearance],
        isDisabled && role === 'button' && styles.dimmed,
        { left, width, height },
      ]}
    >
      <Text variant="secondaryStrong" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      <Text variant="tileCaption" tone={tone} numberOfLines={1}>
        {caption}
      </Text>
      {(isChecked || isPendingSync) && (
        <View style={styles.mark}>
          <Icon icon={isChecked ? Check : CloudUpload} tone={tone} size={12} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingLeft: 3,
    paddingVertical: 3,
  },
  dimmed: { opacity: 0.35 },
  mark: { position: 'absolute', top: 1, right: 1 },
});
