import type { AccessRefusal } from '../../sync/site/accessCheck';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export type RefusalAction =
  | 'accept'
  | 'allow'
  | 'appSettings'
  | 'check'
  | 'close'
  | 'directions'
  | 'locationSettings'
  | 'report'
  | 'retry';

interface RefusalStyle {
  icon: IconName;
  tone: Tone;
  /** The first is the primary button. */
  actions: RefusalAction[];
}

export const REFUSAL_STYLES: Record<AccessRefusal['reason'], RefusalStyle> = {
  too_far: {
    icon: 'map-marker-distance',
    tone: 'warning',
    actions: ['check', 'directions'],
  },
  denied: {
    icon: 'map-marker-off-outline',
    tone: 'primary',
    actions: ['allow', 'appSettings'],
  },
  blocked: {
    icon: 'map-marker-off-outline',
    tone: 'primary',
    actions: ['appSettings'],
  },
  approximate_only: {
    icon: 'map-marker-radius-outline',
    tone: 'primary',
    actions: ['appSettings', 'check'],
  },
  location_off: {
    icon: 'crosshairs-off',
    tone: 'primary',
    actions: ['locationSettings', 'check'],
  },
  imprecise: {
    icon: 'crosshairs-question',
    tone: 'warning',
    actions: ['check'],
  },
  timeout: {
    icon: 'map-marker-question-outline',
    tone: 'warning',
    actions: ['check'],
  },
  not_accepted: { icon: 'lock-outline', tone: 'primary', actions: ['accept'] },
  no_secret: {
    icon: 'key-remove',
    tone: 'warning',
    actions: ['report', 'check'],
  },
  unreachable: {
    icon: 'cloud-off-outline',
    tone: 'warning',
    actions: ['retry'],
  },
  expired: { icon: 'timer-lock-outline', tone: 'primary', actions: ['check'] },
  completed: { icon: 'check-all', tone: 'success', actions: ['close'] },
  removed: { icon: 'lock-outline', tone: 'neutral', actions: ['close'] },
};
