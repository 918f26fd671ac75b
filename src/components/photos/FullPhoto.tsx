import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { PhotoQuery } from '../../sync/photos/photoLoader';
import { createStyleHook } from '../../theme';
import { AppText, Icon, Spinner } from '../ui';

interface FullPhotoProps {
  query: PhotoQuery;
  label: string;
  /** Replaces the default explanation when the photo cannot be loaded. */
  errorMessage?: string;
}

/** The uncropped photo on a dark ground, with its loading and error states. */
export function FullPhoto({
  query,
  label,
  errorMessage,
}: FullPhotoProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const { uri, isError } = usePhotoUri(query);

  if (uri !== undefined) {
    return (
      // "scale" decodes every pixel, which zooming needs.
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        resizeMethod="scale"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      {isError ? (
        <>
          <Icon name="image-off-outline" size="xl" color="onPhoto" />
          <AppText color="onPhoto" isCentered>
            {errorMessage ?? t('notLoadedMessage')}
          </AppText>
        </>
      ) : (
        <Spinner size="large" color="onPhoto" label={t('common:loading')} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
}));
