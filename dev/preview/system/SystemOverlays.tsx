import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../../standIns/device';
import { NotificationShade } from './Notifications';
import { PromptDialog } from './PromptDialog';
import './system.css';

export function SystemOverlays({ device }: { device: Device }): ReactElement {
  const { isNotificationShadeOpen, prompt } = useStore(device);
  return (
    <>
      {prompt && <PromptDialog device={device} subject={prompt.subject} />}
      {isNotificationShadeOpen && <NotificationShade device={device} />}
    </>
  );
}
