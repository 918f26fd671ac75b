import type { ComponentType } from 'react';

export interface PropertyMapProps {
  lat: number;
  lng: number;
  radiusM: number;
  /** Colors of the circle around the property. */
  strokeColor: string;
  fillColor: string;
  isDark: boolean;
}

export interface MapService {
  /** A non-interactive map that fills its parent; null when no key is configured. */
  PropertyMap: ComponentType<PropertyMapProps> | null;
}
