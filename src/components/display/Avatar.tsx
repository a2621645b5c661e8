import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { avatarColors } from '../../theme';
import { Text } from '../primitives/Text';
import { getInitials } from './getInitials';

interface AvatarProps {
  /** Selects the background colour, so that it survives a rename. */
  id: string;
  name: string;
  photoUri?: string | null;
  size?: number;
}

function getAvatarColor(id: string) {
  let checksum = 0;
  for (let index = 0; index < id.length; index += 1) checksum += id.charCodeAt(index);
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ id, name, photoUri, size = 44 }: AvatarProps) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View
      testID="avatar"
      aria-hidden
      style={[styles.circle, shape, { backgroundColor: getAvatarColor(id) }]}
    >
      <Text
        variant="rowTitle"
        tone="onHeader"
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.56 }}
      >
        {getInitials(name)}
      </Text>
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={id}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
