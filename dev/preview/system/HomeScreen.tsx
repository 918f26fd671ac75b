import type { ReactElement } from 'react';
import { openApp, type Device } from '../../standIns/device';
import markUrl from '../mark.svg';
import { NotificationList } from './Notifications';

interface HomeScreenProps {
  device: Device;
  time: string;
}

export function HomeScreen({ device, time }: HomeScreenProps): ReactElement {
  return (
    <div className="home-screen">
      <time>{time}</time>
      <NotificationList device={device} />
      <button className="app-icon" onClick={() => openApp(device)}>
        <img src={markUrl} alt="" />
        Open Nitida
      </button>
    </div>
  );
}
