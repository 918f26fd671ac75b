import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/RuntimeContext';

interface DeviceSetting<Value> {
  /** Undefined until the first read succeeds. */
  value: Value | undefined;
  refresh: () => void;
}

/** Reads a setting of the OS, and again on foreground, since the worker changes it outside the app. */
export function useDeviceSetting<Value>(
  name: string,
  readValue: () => Promise<Value>,
): DeviceSetting<Value> {
  const { appState } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['deviceSetting', name],
    queryFn: readValue,
  });
  useEffect(
    () =>
      appState.onChange(status => {
        if (status === 'active') {
          void refetch();
        }
      }),
    [appState, refetch],
  );
  return { value: data, refresh: () => void refetch() };
}
