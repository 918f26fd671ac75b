import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskStatus } from '../../domain/transitions';
import { Chip } from '../ui';
import { STATUS_STYLES } from './statusStyles';

export function StatusChip({ status }: { status: TaskStatus }): ReactElement {
  const { t } = useTranslation('tasks');
  return <Chip label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}
