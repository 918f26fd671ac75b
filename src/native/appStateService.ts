import { AppState } from 'react-native';
import type { AppStateService, AppStatus } from '../services/AppStateService';

// React Native also reports "unknown" during launch; secrets stay hidden then.
function convertStatus(state: string | null | undefined): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createAppStateService(): AppStateService {
  return {
    getStatus: () => convertStatus(AppState.currentState),
    onChange(handler) {
      const subscription = AppState.addEventListener('change', state =>
        handler(convertStatus(state)),
      );
      return () => subscription.remove();
    },
  };
}
