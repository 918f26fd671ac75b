import type { TaskStatus } from '../../domain/transitions';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export const STATUS_STYLES: Record<TaskStatus, { icon: IconName; tone: Tone }> =
  {
    assigned: { icon: 'bell-outline', tone: 'primary' },
    accepted: { icon: 'check', tone: 'info' },
    in_progress: { icon: 'broom', tone: 'warning' },
    completed: { icon: 'check-all', tone: 'success' },
  };
