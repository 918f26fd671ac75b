import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { Preferences } from '../sync/preferences';
import { useToast } from './useToast';

interface PreferencesBinding {
  preferences: Preferences;
  /** When storage fails, the preferences stay as they were and a toast says so. */
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function usePreferences(): PreferencesBinding {
  const { preferences, services, i18n } = useRuntime();
  const { showToast } = useToast();
  return {
    preferences: useStore(preferences),
    updatePreferences(changes) {
      preferences
        .update(current => ({ ...current, ...changes }))
        .catch((error: unknown) => {
          services.crashReports.reportError(error, 'save_preferences');
          showToast({
            message: i18n.t('saveFailed'),
            icon: 'alert-circle-outline',
          });
        });
    },
  };
}
