import { useStore } from 'zustand';
import { useSession } from '../context/SessionContext';

export function useIsOffline(): boolean {
  return useStore(useSession().connection, state => state.isOffline);
}
