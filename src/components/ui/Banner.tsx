import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLiveRegion } from '../../hooks/useLiveRegion';
import { createStyleHook, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { LeadingIcon } from './LeadingIcon';
import { Touchable } from './Touchable';

/** A longer message takes the full width, with the action below it. */
const MAX_INLINE_MESSAGE_LENGTH = 45;

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Pass false for content that is part of the screen, such as a task's notes. */
  isAnnounced?: boolean;
}

export function Banner({
  message,
  icon,
  tone = 'warning',
  action,
  isAnnounced = true,
}: BannerProps): ReactElement {
  const { tones, isCompact, isExtraCompact } = useTheme();
  const styles = useStyles();
  const liveRegionProps = useLiveRegion(isAnnounced ? message : undefined);
  const isActionInline =
    !isCompact && message.length <= MAX_INLINE_MESSAGE_LENGTH;
  return (
    <View
      {...liveRegionProps}
      style={[
        styles.banner,
        isActionInline && styles.row,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      <View style={styles.message}>
        {!isExtraCompact && (
          <LeadingIcon textVariant="small" name={icon} size="md" color={tone} />
        )}
        <AppText variant="small" color={tone} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, !isActionInline && styles.stackedAction]}
        >
          <AppText
            variant="smallStrong"
            color={tone}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radii, sizes }) => ({
  banner: { borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingRight: spacing.lg,
  },
  stackedAction: { marginTop: -spacing.lg },
}));
