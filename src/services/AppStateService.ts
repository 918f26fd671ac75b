import type { Unsubscribe } from './Unsubscribe';

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  onChange(handler: (status: AppStatus) => void): Unsubscribe;
}
