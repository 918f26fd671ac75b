import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { PropertyMapProps } from '../services/MapService';

const METERS_PER_LATITUDE_DEGREE = 111_320;
/** The visible extent in radii: the circle's diameter plus a margin. */
const VISIBLE_RADIUS_COUNT = 2.6;

export function GooglePropertyMap({
  lat,
  lng,
  radiusM,
  strokeColor,
  fillColor,
  isDark,
}: PropertyMapProps): ReactElement {
  const center = { latitude: lat, longitude: lng };
  const latitudeDelta =
    (radiusM * VISIBLE_RADIUS_COUNT) / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
  const colorScheme = isDark ? 'dark' : 'light';

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    >
      <MapView
        // Android reads the color scheme and region only when it creates the view.
        key={`${lat},${lng},${colorScheme}`}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        initialRegion={{ ...center, latitudeDelta, longitudeDelta }}
        userInterfaceStyle={colorScheme}
        toolbarEnabled={false}
      >
        <Circle
          center={center}
          radius={radiusM}
          strokeColor={strokeColor}
          fillColor={fillColor}
          strokeWidth={2}
        />
        <Marker coordinate={center} pinColor={strokeColor} />
      </MapView>
    </View>
  );
}
