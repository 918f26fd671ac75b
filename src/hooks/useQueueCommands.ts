import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { useToast } from './useToast';

interface QueueCommands {
  retryActions: (actionIds: readonly string[]) => void;
  discardActions: (actionIds: readonly string[]) => void;
}

/** Retry and Discard for failed photos and reports. A failed write shows a toast. */
export function useQueueCommands(): QueueCommands {
  const { t } = useTranslation();
  const { commands } = useSession();
  const { showToast } = useToast();

  function reportFailure(writes: Promise<void>[]): void {
    Promise.all(writes).catch(() =>
      showToast({ message: t('saveFailed'), icon: 'alert-circle-outline' }),
    );
  }

  return {
    retryActions: ids => reportFailure(ids.map(id => commands.retryAction(id))),
    discardActions: ids =>
      reportFailure(ids.map(id => commands.discardAction(id))),
  };
}
