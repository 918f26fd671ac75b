import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../../standIns/device';
import type { NetworkMode } from '../../standIns/deviceState';
import { Icon, type IconName } from '../Icon';
import { HomeScreen } from './HomeScreen';
import { SystemOverlays } from './SystemOverlays';
import './phoneFrame.css';

const NETWORK_ICONS: Record<NetworkMode, IconName> = {
  online: 'signal-cellular-3',
  airplane: 'airplane',
  no_signal: 'signal-cellular-outline',
  captive_portal: 'wifi-strength-alert-outline',
};

function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 5000);
    return () => clearInterval(timer);
  }, []);
  return now;
}

interface PhoneFrameProps {
  device: Device;
  /** Shown in the middle of the status bar. */
  children: ReactNode;
}

export function PhoneFrame({
  device,
  children,
}: PhoneFrameProps): ReactElement {
  const state = useStore(device);
  const time = useCurrentTime().toLocaleTimeString('en-GB', {
    timeStyle: 'short',
    hour12: !state.uses24HourClock,
  });
  const isAppVisible = state.isAppRunning && state.appStatus !== 'background';

  return (
    <main className="phone" aria-label="Phone">
      {state.isAppRunning && (
        <iframe title="Nitida" src="/phone.html" inert={!isAppVisible} />
      )}
      {!isAppVisible && <HomeScreen device={device} time={time} />}
      <div className="status-bar">
        <button
          aria-label={`Notifications: ${state.notifications.length}`}
          title="Open the notifications"
          onClick={() => device.setState({ isNotificationShadeOpen: true })}
        >
          {time}
          <Icon
            name={state.notifications.length ? 'bell-badge' : 'bell-outline'}
          />
        </button>
        {children}
        <span>
          {state.savedWifiNetworks.length > 0 && <Icon name="wifi" />}
          <Icon name={NETWORK_ICONS[state.network]} />
          <Icon name="battery-80" />
        </span>
      </div>
      <div className="home-indicator" />
      <SystemOverlays device={device} />
    </main>
  );
}
