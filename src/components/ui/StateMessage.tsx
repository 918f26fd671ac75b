import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLiveRegion } from '../../hooks/useLiveRegion';
import { createStyleHook, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

interface StateMessageProps {
  /** Null shows a spinner. */
  icon: IconName | null;
  tone?: Tone;
  title: string;
  titleVariant?: 'heading' | 'title' | 'display';
  message?: string;
  /** Centers the message in the space that its parent has left. */
  isFullHeight?: boolean;
  /** Buttons, stacked at full width below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An empty, error, refusal or success state: a round icon, a title and what to do next. */
export function StateMessage({
  icon,
  tone = 'primary',
  title,
  message,
  isFullHeight = false,
  titleVariant = isFullHeight && message ? 'title' : 'heading',
  children,
  style,
}: StateMessageProps): ReactElement {
  const { tones, isExtraCompact } = useTheme();
  const styles = useStyles();
  const liveRegionProps = useLiveRegion(title, message);
  return (
    <View style={[styles.container, isFullHeight && styles.fullHeight, style]}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        {icon ? (
          <Icon name={icon} size={isExtraCompact ? 'lg' : 'xl'} color={tone} />
        ) : (
          <Spinner size="large" color={tone} />
        )}
      </View>
      <View {...liveRegionProps} style={styles.stack}>
        <AppText
          role="heading"
          variant={isExtraCompact ? 'heading' : titleVariant}
          isCentered
        >
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ spacing, sizes, radii, isExtraCompact }) => ({
    container: { gap: spacing.lg },
    fullHeight: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: isExtraCompact ? 0 : spacing.lg,
      paddingTop: spacing.lg,
      paddingBottom: isExtraCompact ? 0 : spacing.xxl * 2,
    },
    circle: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      width: isExtraCompact ? sizes.row : sizes.iconCircle,
      aspectRatio: 1,
      borderRadius: radii.pill,
    },
    stack: { gap: spacing.sm },
    actions: { gap: spacing.sm, marginTop: spacing.xs },
  }),
);
