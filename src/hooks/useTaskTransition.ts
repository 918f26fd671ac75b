import { useState } from 'react';
import { useSession } from '../context/SessionContext';
import type { TransitionAction } from '../domain/transitions';
import { useSaveErrorHandler } from './useSaveErrorHandler';
import { useTapGuard } from './useTapGuard';

interface TaskTransition {
  /** Set from the tap until the action is stored and a second tap no longer counts as a double tap. */
  busyAction: TransitionAction | null;
  runTransition: (action: TransitionAction) => void;
}

export function useTaskTransition(taskId: string): TaskTransition {
  const { commands } = useSession();
  const handleSaveError = useSaveErrorHandler('transition_task');
  const { isGuarded, startGuard } = useTapGuard();
  const [lastAction, setLastAction] = useState<TransitionAction | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  function runTransition(action: TransitionAction): void {
    setLastAction(action);
    setIsSaving(true);
    startGuard();
    commands
      .transitionTask(taskId, action)
      .catch(handleSaveError)
      .finally(() => setIsSaving(false));
  }

  return {
    busyAction: isSaving || isGuarded ? lastAction : null,
    runTransition,
  };
}
