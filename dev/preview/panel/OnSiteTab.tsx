import type { ReactElement } from 'react';
import type { Coordinates, PromptAnswer } from '../../standIns/deviceState';
import {
  Card,
  DeviceRadioGroup,
  DeviceSelect,
  DeviceSwitch,
  EntryList,
  type Options,
} from './controls';
import { formatTime } from './formatTime';
import { usePanel } from './PanelContext';

export const PROMPT_ANSWERS: Options<PromptAnswer> = [
  ['ask', 'Ask me'],
  ['allow', 'Allow'],
  ['deny', 'Decline'],
];

function LocationCard(): ReactElement {
  const { properties } = usePanel().overview;
  const origins: Options<Coordinates | null> = properties.map(
    ({ name, lat, lng }) => [{ lat, lng }, name],
  );
  return (
    <Card title="Location" icon="crosshairs-gps">
      <DeviceRadioGroup
        label="Location fix"
        field="location"
        options={[
          ['near', '50 m'],
          ['far', '5 km'],
          ['imprecise', 'Imprecise'],
          ['timeout', 'No fix'],
          ['off', 'Off'],
        ]}
      />
      <DeviceSelect
        label="Measured from"
        field="locationOrigin"
        options={[[null, 'The task on screen'], ...origins]}
      />
    </Card>
  );
}

function CameraCard(): ReactElement {
  return (
    <Card title="Camera" icon="camera-outline">
      <DeviceSelect
        label="Room"
        field="cameraScene"
        options={[
          ['alternating', 'Messy, then tidy'],
          ['messy', 'Messy'],
          ['tidy', 'Tidy'],
        ]}
      />
      <DeviceSelect
        label="Next shot"
        field="camera"
        options={[
          ['working', 'Succeeds'],
          ['cancelled', 'Is cancelled'],
          ['failed', 'Fails'],
          ['unavailable', 'Finds no camera'],
          ['corrupt', 'Is unreadable'],
          ['kills_app', 'Kills the app'],
        ]}
      />
      <DeviceSwitch label="Disk is full" field="isDiskFull" />
    </Card>
  );
}

function CalendarCard(): ReactElement {
  const { device, state } = usePanel();
  const { calendarEvents, calendars } = state;
  const entries = calendarEvents.map(event => ({
    title: event.title,
    detail: [
      formatTime(event.start),
      calendars.find(({ id }) => id === event.calendarId)?.title,
      event.location,
    ].join(' · '),
    actions: (
      <button
        className="button"
        onClick={() =>
          device.setState({
            calendarEvents: calendarEvents.filter(other => other !== event),
          })
        }
      >
        Delete
      </button>
    ),
  }));
  return (
    <Card title="Calendar" icon="calendar-outline">
      <EntryList entries={entries} emptyText="No events yet" />
    </Card>
  );
}

export function OnSiteTab(): ReactElement {
  const { savedWifiNetworks, openedLinks } = usePanel().state;
  return (
    <>
      <LocationCard />
      <Card title="Network" icon="signal-cellular-3">
        <DeviceRadioGroup
          label="Network mode"
          field="network"
          options={[
            ['online', 'Online'],
            ['airplane', 'Airplane mode'],
            ['no_signal', 'No signal'],
            ['captive_portal', 'Captive portal'],
          ]}
        />
        <p className="hint">In the last two, the phone claims to be online.</p>
      </Card>
      <Card title="Wi-Fi" icon="wifi">
        <DeviceSelect
          label="Join prompt"
          field="wifiAnswer"
          options={PROMPT_ANSWERS}
        />
        <DeviceSwitch label="Network is in range" field="isWifiInRange" />
        <EntryList
          entries={savedWifiNetworks.map(({ ssid, security }) => ({
            title: ssid,
            detail: `Saved · ${security}`,
          }))}
          emptyText="No saved network"
        />
      </Card>
      <CameraCard />
      <CalendarCard />
      <Card title="Opened by the app" icon="open-in-new">
        <EntryList
          entries={openedLinks
            .slice(-3)
            .reverse()
            .map(link =>
              link.target === 'directions'
                ? { title: 'Directions', detail: link.destination.label }
                : { title: 'Settings', detail: link.target.replace('_', ' ') },
            )}
          emptyText="No directions or settings yet"
        />
      </Card>
    </>
  );
}
