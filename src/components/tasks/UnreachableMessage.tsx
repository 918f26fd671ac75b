import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StateMessage } from '../ui';

interface UnreachableMessageProps {
  title: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function UnreachableMessage({
  title,
  onRetry,
  isRetrying,
}: UnreachableMessageProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  return (
    <StateMessage
      isFullHeight
      icon="cloud-off-outline"
      tone="warning"
      title={title}
      message={t('unreachable.message')}
    >
      <Button
        label={t('common:retry')}
        icon="refresh"
        onPress={onRetry}
        isBusy={isRetrying}
      />
    </StateMessage>
  );
}
