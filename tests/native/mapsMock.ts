// Host components, so that a test can read the props that reach the native views.
export const Circle = 'MapCircle';
export const Marker = 'MapMarker';
export const PROVIDER_GOOGLE = 'google';

export default 'MapView';
