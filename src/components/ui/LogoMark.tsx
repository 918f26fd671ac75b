import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

const HOUSE_PATH = 'M32 12 52 31H46V50H18V31H12Z';
const STAR_PATH =
  'M32 27Q33.5 35.5 42 37Q33.5 38.5 32 47Q30.5 38.5 22 37Q30.5 35.5 32 27Z';

export function LogoMark({ size = 64 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.brand} />
        <Path d={HOUSE_PATH} fill={colors.onBrand} />
        <Path d={STAR_PATH} fill={colors.brand} />
      </Svg>
    </View>
  );
}
