import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { PhotoQuery } from '../../sync/photos/photoLoader';
import { createStyleHook } from '../../theme';
import { Icon } from '../ui';

/** A cropped picture that fills its parent, or a placeholder while there is no file. */
export function PhotoImage({ query }: { query: PhotoQuery }): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { uri, isError } = usePhotoUri(query);
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {uri !== undefined && (
        // Without "resize", Android decodes each 2048 px file at full size.
        <Image
          aria-hidden
          testID="photo-image"
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isError && (
        <View role="img" aria-label={t('notLoaded')}>
          <Icon name="image-off-outline" color="textMuted" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
