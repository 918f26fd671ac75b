import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/ui';
import { useTabBadgeCounts } from '../hooks/useTabBadgeCounts';
import { createStyleHook } from '../theme';

export const TABS = [
  { routeName: 'Today', tab: 'today', icon: 'calendar-today' },
  { routeName: 'Upcoming', tab: 'upcoming', icon: 'calendar-clock' },
  { routeName: 'Done', tab: 'done', icon: 'check-circle-outline' },
] as const;

/** Three labels of one word each have to fit across the narrowest phone. */
const MAX_FONT_SCALE = 1.5;
const MAX_BADGE_COUNT = 99;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCounts = useTabBadgeCounts();

  function selectTab(index: number, routeName: string): void {
    // A list scrolls to its top on this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, tab, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const label = t(`tabs.${tab}`);
        const total = badgeCounts[tab];
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              total > 0 ? t('tabs.withBadge', { tab: label, total }) : label
            }
            onPress={() => selectTab(index, routeName)}
            style={styles.tab}
          >
            <View style={styles.iconFrame}>
              {isSelected && <View style={styles.indicator} />}
              <Icon name={icon} color={color} />
              {total > 0 && (
                <View style={styles.badge}>
                  <AppText
                    variant="captionStrong"
                    color="onPrimary"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    isCentered
                  >
                    {total > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : total}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              isCentered
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, tones, spacing, radii, borderWidths, fontScale }) => ({
    bar: {
      flexDirection: 'row',
      backgroundColor: colors.card,
      borderTopWidth: borderWidths.thin,
      borderTopColor: colors.border,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
    },
    iconFrame: {
      width: spacing.xxl * 2,
      height: spacing.xxl,
      alignItems: 'center',
      justifyContent: 'center',
    },
    indicator: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      borderRadius: radii.card,
      backgroundColor: tones.primary.tint,
    },
    badge: {
      position: 'absolute',
      top: -spacing.xs,
      left: spacing.xxl + (fontScale > 1 ? spacing.md : spacing.xs),
      minWidth:
        spacing.lg * Math.min(fontScale, MAX_FONT_SCALE) + borderWidths.thick,
      paddingHorizontal: spacing.xs,
      paddingVertical: borderWidths.thin,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  }),
);
