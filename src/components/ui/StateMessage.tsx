import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StateMessageProps {
  icon: IconName;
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
  titleVariant = 'heading',
  message,
  isFullHeight = false,
  children,
  style,
}: StateMessageProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.container, isFullHeight && styles.fullHeight, style]}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size="xl" color={tone} />
      </View>
      <View aria-live="polite" style={styles.stack}>
        <AppText role="heading" variant={titleVariant} isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children ? <View style={styles.stack}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, sizes, radii }) => ({
  container: { gap: spacing.lg },
  fullHeight: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl * 2,
  },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    borderRadius: radii.pill,
  },
  stack: { gap: spacing.sm },
}));
