import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoCaptureState } from '../../hooks/usePhotoCapture';
import type { PhotoSource } from '../../services/PhotoPickerService';
import { createStyleHook } from '../../theme';
import { Button, type IconName } from '../ui';

const PHOTO_SOURCES: { source: PhotoSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'image-multiple-outline' },
];

interface CaptureButtonsProps {
  capture: PhotoCaptureState;
  isDisabled: boolean;
}

export function CaptureButtons({
  capture: { activeSource, startCapture },
  isDisabled,
}: CaptureButtonsProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {PHOTO_SOURCES.map(({ source, icon }) => (
        <Button
          key={source}
          variant="tonal"
          icon={icon}
          label={t(`source.${source}`)}
          isBusy={activeSource === source}
          isDisabled={
            activeSource === null ? isDisabled : activeSource !== source
          }
          onPress={() => startCapture(source)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The buttons share a line when both labels fit on it.
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
}));
