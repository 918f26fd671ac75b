export type Tone =
  'primary' | 'info' | 'warning' | 'success' | 'error' | 'neutral';

export interface ToneColors {
  /** Readable on `tint`, on cards and on the background. */
  text: string;
  tint: string;
  /** The left edge of a card; not for text. */
  edge: string;
}

// A photo is equally bright in both color schemes, so these do not vary.
const photoColors = {
  photoBackdrop: '#000000',
  photoScrim: 'rgba(17, 20, 29, 0.72)',
  photoErrorScrim: 'rgba(153, 27, 27, 0.88)',
  photoTrack: 'rgba(255, 255, 255, 0.35)',
  onPhoto: '#FFFFFF',
};

const brandColors = { brand: '#2463EB', onBrand: '#FFFFFF' };

export const lightColors = {
  ...photoColors,
  ...brandColors,
  primary: '#2463EB',
  onPrimary: '#FFFFFF',
  background: '#F4F6FA',
  card: '#FFFFFF',
  surface: '#EDF1F7',
  border: '#E1E7EF',
  controlBorder: '#8593A6',
  text: '#16202F',
  textSecondary: '#344256',
  textMuted: '#5C6B7F',
  scrim: 'rgba(17, 20, 29, 0.55)',
  shadow: 'rgba(17, 20, 29, 0.25)',
  toast: '#16202F',
  onToast: '#FFFFFF',
  toastAction: '#9CC2FD',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...photoColors,
  ...brandColors,
  primary: '#6AA5FB',
  onPrimary: '#0B1220',
  background: '#11141D',
  card: '#1A202C',
  surface: '#262D3B',
  border: '#2F3541',
  controlBorder: '#667388',
  text: '#E7EBEF',
  textSecondary: '#CBD5E1',
  textMuted: '#95A1B2',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  toast: '#E7EBEF',
  onToast: '#11141D',
  toastAction: '#1D4FD7',
};

export const lightTones: Record<Tone, ToneColors> = {
  primary: { text: '#1D4FD7', tint: '#E4ECFE', edge: '#2463EB' },
  info: { text: '#0E6A82', tint: '#DDF3F8', edge: '#0E6A82' },
  warning: { text: '#92500A', tint: '#FEF0D5', edge: '#F59E0B' },
  success: { text: '#15703A', tint: '#DEF5E6', edge: '#15703A' },
  error: { text: '#B91F1F', tint: '#FDE7E7', edge: '#B91F1F' },
  neutral: { text: '#344256', tint: '#EDF1F7', edge: '#8593A6' },
};

export const darkTones: Record<Tone, ToneColors> = {
  primary: { text: '#9CC2FD', tint: '#1B2C4E', edge: '#6AA5FB' },
  info: { text: '#6FDCEE', tint: '#12333B', edge: '#6FDCEE' },
  warning: { text: '#F9C365', tint: '#3A2B10', edge: '#F9C365' },
  success: { text: '#6FD898', tint: '#13321F', edge: '#6FD898' },
  error: { text: '#F79A9A', tint: '#3D1919', edge: '#F79A9A' },
  neutral: { text: '#CBD5E1', tint: '#262D3B', edge: '#667388' },
};
