import { useStore } from 'zustand';
import { useSession } from '../context/SessionContext';
import { useHasUnreadableWork } from './useHasUnreadableWork';

/** Whether the phone holds work that stays unsent even when the queue is empty. */
export function useHasUnqueuedWork(): boolean {
  const hasUnreadableWork = useHasUnreadableWork();
  const hasDraft = useStore(
    useSession().drafts,
    drafts => Object.keys(drafts).length > 0,
  );
  return hasUnreadableWork || hasDraft;
}
