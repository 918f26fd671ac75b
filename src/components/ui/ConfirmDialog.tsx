import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalFrame } from './ModalFrame';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isExtraCompact } = useTheme();
  const styles = useStyles();
  return (
    <ModalFrame
      isVisible={isVisible}
      label={title}
      alignment="center"
      onClose={onCancel}
    >
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText
            role="heading"
            variant={isExtraCompact ? 'heading' : 'title'}
          >
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary">{message}</AppText>
          )}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="text"
              isDisabled={isBusy}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii, sizes }) => ({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: sizes.dialogWidth,
    marginBottom: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
}));
