import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { Divider } from './Divider';
import type { ForegroundColor } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { LeadingIcon } from './LeadingIcon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

/** A value this short stays beside its label instead of wrapping under it. */
const MAX_INLINE_VALUE_LENGTH = 3;

type AccessibilityProps = Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'accessible' | 'tabIndex' | 'testID'
>;

export interface ListRowProps extends AccessibilityProps {
  label: string;
  labelColor?: ForegroundColor;
  isEmphasized?: boolean;
  description?: string;
  icon?: IconName;
  iconColor?: ForegroundColor;
  value?: string;
  valueColor?: ForegroundColor;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress` and no `trailing`. */
  hasChevron?: boolean;
  /** Rendered beside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** One row of a ListGroup. */
export function ListRow({
  label,
  labelColor,
  isEmphasized = false,
  description,
  icon,
  iconColor,
  value,
  valueColor = 'textMuted',
  onPress,
  trailing,
  hasChevron = onPress !== undefined && !trailing,
  isDisabled = false,
  isBusy = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isValueInline = (value?.length ?? 0) <= MAX_INLINE_VALUE_LENGTH;
  // A checklist item can be taller than the screen, so its box stays on the first line.
  const isCheckbox = accessibilityProps.role === 'checkbox';
  const content = (
    <View style={styles.columns}>
      {icon &&
        (isCheckbox ? (
          <LeadingIcon textVariant="body" name={icon} color={iconColor} />
        ) : (
          <Icon name={icon} color={iconColor} />
        ))}
      <View style={styles.texts}>
        <View style={[styles.labelAndValue, !isValueInline && styles.wrapping]}>
          <AppText
            variant={isEmphasized ? 'bodyStrong' : 'body'}
            color={labelColor}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText
              variant={valueColor === 'primary' ? 'smallStrong' : 'small'}
              color={valueColor}
              style={isValueInline && styles.inlineValue}
            >
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="small" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {isBusy && <Spinner />}
      {!isBusy && hasChevron && (
        <Icon name="chevron-right" size="md" color="textMuted" />
      )}
    </View>
  );
  return (
    <View>
      <Divider />
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            {...accessibilityProps}
            onPress={onPress}
            disabled={isDisabled || isBusy}
            aria-busy={isBusy}
            style={[styles.content, isDisabled && styles.disabled]}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible {...accessibilityProps} style={styles.content}>
            {content}
          </View>
        )}
        {/* The wrapper centers iOS's Switch, which aligns itself to the top. */}
        {trailing ? <View>{trailing}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, sizes, opacities }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: spacing.md,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  inlineValue: { flexShrink: 0 },
  disabled: { opacity: opacities.disabled },
}));
