import { useSession } from '../context/SessionContext';
import { useSaveErrorHandler } from './useSaveErrorHandler';

interface QueueCommands {
  retryActions: (actionIds: readonly string[]) => void;
  discardActions: (actionIds: readonly string[]) => void;
}

/** Retry and Discard for failed photos and reports. A failed write shows a toast. */
export function useQueueCommands(): QueueCommands {
  const { commands } = useSession();
  const handleSaveError = useSaveErrorHandler('change_queue');
  return {
    retryActions(ids) {
      Promise.all(ids.map(id => commands.retryAction(id))).catch(
        handleSaveError,
      );
    },
    discardActions(ids) {
      Promise.all(ids.map(id => commands.discardAction(id))).catch(
        handleSaveError,
      );
    },
  };
}
