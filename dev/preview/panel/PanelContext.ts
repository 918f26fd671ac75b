import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../../standIns/device';
import type { DeviceState } from '../../standIns/deviceState';
import type { BackOfficeConnection } from './useBackOffice';

interface Panel extends BackOfficeConnection {
  device: Device;
}

export const PanelContext = createContext<Panel | null>(null);

export function usePanel(): Panel & { state: DeviceState } {
  const panel = useContext(PanelContext)!;
  return { ...panel, state: useStore(panel.device) };
}
