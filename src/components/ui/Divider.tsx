import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ colors, borderWidths }) => ({
  divider: { height: borderWidths.thin, backgroundColor: colors.border },
}));
