import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { openApp, pressNotification, type Device } from '../../standIns/device';
import markUrl from '../mark.svg';

interface NotificationCardProps {
  title: string;
  body: string;
  onPress: () => void;
}

function NotificationCard(props: NotificationCardProps): ReactElement {
  return (
    <button className="system-notification" onClick={props.onPress}>
      <img src={markUrl} alt="" />
      <span>
        <strong>{props.title}</strong> {props.body}
      </span>
    </button>
  );
}

export function NotificationList({ device }: { device: Device }): ReactElement {
  const notifications = useStore(device, state => state.notifications);
  return (
    <section className="system-notifications" aria-label="Phone notifications">
      {notifications.map(notification => (
        <NotificationCard
          key={notification.id}
          title={notification.title}
          body={notification.body}
          onPress={() => pressNotification(device, notification)}
        />
      ))}
    </section>
  );
}

export function NotificationShade({
  device,
}: {
  device: Device;
}): ReactElement {
  const { foregroundService, notifications } = useStore(device);
  return (
    <div className="system-overlay system-shade">
      <NotificationList device={device} />
      {notifications.length === 0 && <p>No new notifications</p>}
      {foregroundService && (
        <NotificationCard
          title={foregroundService.title}
          body={foregroundService.body}
          onPress={() => openApp(device)}
        />
      )}
      <button
        className="system-pill"
        onClick={() => device.setState({ isNotificationShadeOpen: false })}
      >
        Close notifications
      </button>
    </div>
  );
}
