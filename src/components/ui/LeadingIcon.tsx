import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme, type TextVariant } from '../../theme';
import { Icon } from './Icon';

interface LeadingIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
}

/** An icon that stays level with the first line of the text beside it. */
export function LeadingIcon({
  textVariant,
  ...iconProps
}: LeadingIconProps): ReactElement {
  const { typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const minHeight = typography[textVariant].lineHeight * fontScale;
  return (
    <View style={[styles.frame, { minHeight }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', justifyContent: 'center' },
});
