import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import type { WorkerSession } from '../sync/workerSession';

const SessionContext = createContext<WorkerSession | null>(null);

interface SessionProviderProps {
  session: WorkerSession;
  children: ReactNode;
}

export function SessionProvider({
  session,
  children,
}: SessionProviderProps): ReactElement {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): WorkerSession {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionProvider');
  }
  return session;
}
