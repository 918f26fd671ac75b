import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { Preferences } from '../sync/preferences';
import { useSaveErrorHandler } from './useSaveErrorHandler';

interface PreferencesBinding {
  preferences: Preferences;
  /** When storage fails, the preferences stay as they were and a toast says so. */
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function usePreferences(): PreferencesBinding {
  const { preferences } = useRuntime();
  const handleSaveError = useSaveErrorHandler('save_preferences');
  return {
    preferences: useStore(preferences),
    updatePreferences(changes) {
      preferences
        .update(current => ({ ...current, ...changes }))
        .catch(handleSaveError);
    },
  };
}
