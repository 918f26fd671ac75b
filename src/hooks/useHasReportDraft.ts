import { useStore } from 'zustand';
import { useSession } from '../context/SessionContext';

/** Whether the worker started a problem report for the task and did not submit it. */
export function useHasReportDraft(taskId: string): boolean {
  return useStore(useSession().drafts, drafts => taskId in drafts);
}
