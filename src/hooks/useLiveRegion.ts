import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

/**
 * Returns the props that make a screen reader read a view when it appears or
 * changes. iOS has no live regions, so `texts` are announced there instead.
 */
export function useLiveRegion(
  ...texts: (string | undefined)[]
): Pick<ViewProps, 'aria-live'> {
  const navigation = useContext(NavigationContext);
  const announcement = texts.filter(Boolean).join('\n');

  useEffect(() => {
    // Screens behind the focused one stay mounted. The launch screen has no navigator.
    const isFocused = navigation?.isFocused() ?? true;
    if (Platform.OS === 'ios' && isFocused && announcement !== '') {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, {
        queue: true,
      });
    }
  }, [announcement, navigation]);

  return announcement === '' ? {} : { 'aria-live': 'polite' };
}
