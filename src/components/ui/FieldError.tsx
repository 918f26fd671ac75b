import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconLabel } from './IconLabel';

/** An input's error, announced when it appears or changes. */
export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View accessible role="alert">
      <IconLabel icon="alert-circle-outline" label={message} color="error" />
    </View>
  );
}
