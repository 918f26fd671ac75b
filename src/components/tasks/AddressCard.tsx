import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Property } from '../../api/generated';
import { createStyleHook } from '../../theme';
import { PropertyMapView } from '../site/PropertyMapView';
import { AppText, Card } from '../ui';

export function AddressCard({
  property,
}: {
  property: Property;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <PropertyMapView property={property} />
      <View accessible style={styles.address}>
        <AppText variant="bodyStrong">{property.addressLine}</AppText>
        <AppText variant="small" color="textMuted">
          {`${property.postcode} ${property.city}`.trim()}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  address: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
