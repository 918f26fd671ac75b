import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { ChecklistItem } from '../../api/generated';
import { useSession } from '../../context/SessionContext';
import { createStyleHook, useTheme } from '../../theme';
import { ToastOutlet, Touchable } from '../ui';
import { PhotoImage } from './PhotoImage';
import { PhotoPager } from './PhotoPager';
import { ViewerFrame } from './ViewerFrame';

/** A checklist item's example picture, enlarged on tap. */
export function ReferencePhoto({
  item,
}: {
  item: ChecklistItem;
}): ReactElement | null {
  const { t } = useTranslation('photos');
  const { isMotionReduced } = useTheme();
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const query = useSession().photoLoader.getReferencePhotoQuery(item);
  if (!query) {
    return null;
  }
  const label = t('referenceLabel', { item: item.text });
  const closeViewer = (): void => setIsEnlarged(false);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsEnlarged(true)}
        style={styles.button}
      >
        <View style={styles.thumbnail}>
          <PhotoImage query={query} />
        </View>
      </Touchable>
      <Modal
        aria-label={label}
        visible={isEnlarged}
        statusBarTranslucent
        navigationBarTranslucent
        animationType={isMotionReduced ? 'none' : 'fade'}
        onRequestClose={closeViewer}
      >
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView>
          <ViewerFrame
            title={t('referenceTitle')}
            subtitle={item.text}
            onClose={closeViewer}
          >
            <PhotoPager pages={[{ id: item.id, query, label }]} index={0} />
          </ViewerFrame>
          {isEnlarged && <ToastOutlet isModal />}
        </GestureHandlerRootView>
      </Modal>
    </>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
  },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: radii.sm },
}));
