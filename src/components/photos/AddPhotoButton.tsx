import type { ReactElement } from 'react';
import { createStyleHook } from '../../theme';
import { AppText, Icon, Spinner, Touchable, type IconName } from '../ui';

interface AddPhotoButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A square for a PhotoGrid cell, which shows only the icon. */
  isSquare?: boolean;
  isBusy?: boolean;
}

/** The dashed outline where a photo can be added. */
export function AddPhotoButton({
  label,
  onPress,
  icon = 'camera-plus-outline',
  isSquare = false,
  isBusy = false,
}: AddPhotoButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, isSquare && styles.square]}
    >
      {isBusy ? (
        <Spinner />
      ) : (
        <Icon name={icon} size={isSquare ? 'lg' : 'md'} color="primary" />
      )}
      {!isSquare && (
        <AppText variant="small" color="textMuted">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, sizes, borderWidths }) => ({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.button,
      padding: spacing.sm,
      borderRadius: radii.control,
      borderWidth: borderWidths.thin,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
    },
    square: { aspectRatio: 1 },
  }),
);
