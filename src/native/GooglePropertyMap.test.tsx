import { describeEachPlatform } from '../../tests/native/platforms';
import { render, screen } from '@testing-library/react-native';
import { GooglePropertyMap } from './GooglePropertyMap';

const PROPS = {
  lat: 60,
  lng: 10,
  radiusM: 200,
  strokeColor: '#2463EB',
  fillColor: '#2463EB22',
  isDark: true,
};

const getProps = type => screen.UNSAFE_getByType(type).props;

describeEachPlatform(() => {
  beforeEach(() => {
    render(<GooglePropertyMap {...PROPS} />);
  });

  it('draws the circle around the property on a Google map', () => {
    expect(getProps('MapView')).toMatchObject({
      provider: 'google',
      userInterfaceStyle: 'dark',
    });
    expect(getProps('MapCircle')).toMatchObject({
      center: { latitude: 60, longitude: 10 },
      radius: 200,
    });
  });

  it('fits the whole circle at a high latitude', () => {
    const { latitudeDelta, longitudeDelta } = getProps('MapView').initialRegion;
    expect(latitudeDelta * 111_320).toBeGreaterThan(400);
    expect(longitudeDelta).toBeCloseTo(2 * latitudeDelta, 6);
  });

  it('takes no touches', () => {
    expect(screen.toJSON().props.pointerEvents).toBe('none');
  });
});
