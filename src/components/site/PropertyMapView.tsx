import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Property } from '../../api/generated';
import { useServices } from '../../context/RuntimeContext';
import { ACCESS_RADIUS_M } from '../../domain/proximity';
import { createStyleHook, useTheme } from '../../theme';
import { MapPlaceholder } from './MapPlaceholder';

const MAP_HEIGHT = 140;
/** The alpha byte of a #RRGGBBAA color: 16% opacity. */
const CIRCLE_FILL_ALPHA = '29';

export function PropertyMapView({
  property,
}: {
  property: Property;
}): ReactElement {
  const { t } = useTranslation('site');
  const { PropertyMap } = useServices().map;
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const circleColors = {
    strokeColor: colors.primary,
    fillColor: `${colors.primary}${CIRCLE_FILL_ALPHA}`,
  };

  if (!PropertyMap) {
    return (
      <View aria-hidden testID="map-placeholder" style={styles.frame}>
        <MapPlaceholder {...circleColors} />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('map', { property: property.name })}
      style={styles.frame}
    >
      <PropertyMap
        {...circleColors}
        lat={property.lat}
        lng={property.lng}
        radiusM={ACCESS_RADIUS_M}
        isDark={isDark}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
