import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ActionSheet, Icon, Pressable } from '../../components';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { PhotoSource } from '../../services/interfaces';
import { createThemedStyles } from '../../theme';
import type { SuspendedForm } from './photoForms';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoButtonProps {
  photoPath: string | null;
  onChange: (photoPath: string | null) => void;
  /** The form to reopen if the app is ended during the pick. That form calls `usePhotoForm`. */
  getForm: () => SuspendedForm;
}

const PHOTO_SIZE = 72;
const BADGE_SIZE = 26;

export function PhotoButton({ photoPath, onChange, getForm }: PhotoButtonProps) {
  const styles = useStyles();
  const { photos } = useServices();
  const pickPhoto = usePhotoPicker();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const photoUri = photoPath && photos.getPhotoUri(photoPath);

  async function replacePhoto(source: PhotoSource) {
    setIsPicking(true);
    const pickedPath = await pickPhoto(source, getForm());
    setIsPicking(false);
    if (pickedPath) onChange(pickedPath);
  }

  const isOnAnotherPhone = photoPath !== null && !photoUri;
  return (
    <>
      <Pressable
        aria-label={photoPath ? t('photos:change') : t('photos:add')}
        disabled={isPicking}
        onPress={() => setIsSheetOpen(true)}
      >
        <View style={styles.circle}>
          {isPicking ? (
            <ActivityIndicator aria-hidden />
          ) : (
            <Icon icon={Camera} tone="secondary" size={24} />
          )}
          {photoUri && !isPicking ? (
            <Image
              source={{ uri: photoUri }}
              accessibilityLabel={t('photos:title')}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
        {photoUri ? (
          <View style={styles.badge}>
            <Icon icon={Camera} tone="onPrimary" size={14} />
          </View>
        ) : null}
      </Pressable>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('photos:title')}
        subtitle={isOnAnotherPhone ? t('photos:onAnotherPhone') : t('photos:onThisPhone')}
        actions={[
          { label: t('photos:camera'), icon: Camera, onPress: () => replacePhoto('camera') },
          { label: t('photos:gallery'), icon: Images, onPress: () => replacePhoto('gallery') },
          photoPath !== null && {
            label: t('photos:remove'),
            icon: Trash2,
            destructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: PHOTO_SIZE / 2,
    backgroundColor: colors.surfaceVariant,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
