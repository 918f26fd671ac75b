import type { ReportCategory } from '../../api/generated';
import type { IconName } from '../ui';

export const CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  damage: 'image-broken-variant',
  needs_repair: 'wrench-outline',
  supplies_low: 'package-variant',
  left_by_guest: 'bag-personal-outline',
  cannot_get_in: 'lock-alert-outline',
  other: 'dots-horizontal',
};
