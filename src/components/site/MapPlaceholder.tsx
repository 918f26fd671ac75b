import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { PropertyMapProps } from '../../services/MapService';
import { useTheme } from '../../theme';

const MAIN_STREETS = 'M0 38 360 12M0 96 360 66M122 0 146 140M270 0 252 140';
const SIDE_STREETS = 'M200 0 204 140M318 16 334 140M30 36 40 140M132 60 360 42';
const RIVER = 'M0 120Q80 104 170 122T360 108V140H0Z';
const PIN = 'M180 72c-8-10-12-15-12-22a12 12 0 0 1 24 0c0 7-4 12-12 22Z';

/** A generic drawing that stands for the map when no maps key is configured. */
export function MapPlaceholder({
  strokeColor,
  fillColor,
}: Pick<PropertyMapProps, 'strokeColor' | 'fillColor'>): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 140"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect
        x={48}
        y={48}
        width={66}
        height={36}
        rx={6}
        transform="rotate(-4.5 81 66)"
        fill={tones.success.edge}
        opacity={0.16}
      />
      <Path d={SIDE_STREETS} stroke={colors.card} strokeWidth={3} />
      <Path d={MAIN_STREETS} stroke={colors.card} strokeWidth={6} />
      <Path d={RIVER} fill={colors.surface} />
      <Path d={RIVER} fill={fillColor} />
      <Circle
        cx={180}
        cy={68}
        r={44}
        fill={fillColor}
        stroke={strokeColor}
        strokeOpacity={0.5}
      />
      <Path d={PIN} fill={strokeColor} />
      <Circle cx={180} cy={50} r={4.5} fill={colors.card} />
    </Svg>
  );
}
