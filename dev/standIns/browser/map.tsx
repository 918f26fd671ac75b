import { useEffect, type ReactElement } from 'react';
import type {
  MapService,
  PropertyMapProps,
} from '../../../src/services/MapService';
import type { Device } from '../device';

const METERS_PER_UNIT = 5;
const STREETS =
  'M0 44 360 20M0 104 360 78M58 0 84 160M150 0 160 160M236 0 226 160M300 0 322 160M84 70 232 52';
const LIGHT_COLORS = {
  land: '#E9EEF2',
  street: '#FFFFFF',
  park: '#D3EAD0',
  water: '#C6E1F7',
};
const DARK_COLORS = {
  land: '#232B38',
  street: '#374153',
  park: '#213B2D',
  water: '#17304B',
};

/** A static drawing. It also records its center, which the simulated location follows. */
export function createMapStandIn(device: Device): MapService {
  function PropertyMap(props: PropertyMapProps): ReactElement {
    const { lat, lng, radiusM, strokeColor, fillColor, isDark } = props;
    const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

    useEffect(() => device.setState({ mapCenter: { lat, lng } }), [lat, lng]);
    if (device.getState().isMapFailing) {
      throw new Error('Cannot render the map: isMapFailing=true');
    }

    return (
      <svg
        className="map-stand-in"
        viewBox="0 0 360 160"
        preserveAspectRatio="xMidYMid slice"
        aria-hidden
      >
        <rect width="360" height="160" fill={colors.land} />
        <path d="M14 52 56 49 62 92 20 95Z" fill={colors.park} />
        <path d={STREETS} stroke={colors.street} strokeWidth="6" fill="none" />
        <path d="M0 134Q90 116 180 132T360 118V160H0Z" fill={colors.water} />
        <circle
          cx="180"
          cy="80"
          r={radiusM / METERS_PER_UNIT}
          fill={fillColor}
          stroke={strokeColor}
        />
        <path
          d="M180 82c-7-9-11-14-11-20a11 11 0 0 1 22 0c0 6-4 11-11 20Z"
          fill={strokeColor}
        />
        <circle cx="180" cy="62" r="4" fill={colors.land} />
      </svg>
    );
  }

  return { PropertyMap: device.getState().hasMapsKey ? PropertyMap : null };
}
