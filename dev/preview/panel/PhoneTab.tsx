import type { ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { killApp, openApp, type Device } from '../../standIns/device';
import type { PermissionStatus } from '../../standIns/deviceState';
import {
  Card,
  DeviceRadioGroup,
  DeviceSelect,
  DeviceSwitch,
  EntryList,
  type Options,
} from './controls';
import { PROMPT_ANSWERS } from './OnSiteTab';
import { usePanel } from './PanelContext';

const PERMISSIONS: Options<PermissionStatus> = [
  ['undetermined', 'Not asked yet'],
  ['granted', 'Granted'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
];

const LANGUAGE_TAGS = [
  'en-GB',
  'fr-FR',
  'de-CH',
  'es-ES',
  'it-IT',
  'pt-BR',
  'nl-NL',
];

function restartApp(device: Device): void {
  // Without flushSync, React batches both changes and keeps the app's frame.
  flushSync(() => killApp(device));
  openApp(device);
}

function AppCard(): ReactElement {
  const { device, state } = usePanel();
  return (
    <Card title="App" icon="application-outline">
      <DeviceRadioGroup
        label="App state"
        field="appStatus"
        options={[
          ['active', 'Foreground'],
          ['inactive', 'Inactive'],
          ['background', 'Background'],
        ]}
      />
      <div className="actions">
        <button className="button" onClick={() => restartApp(device)}>
          Restart
        </button>
        <button
          className="button"
          disabled={!state.isAppRunning}
          onClick={() => killApp(device)}
        >
          Force quit
        </button>
        <button
          className="button"
          disabled={!state.isAppRunning}
          onClick={() =>
            device.setState({
              backgroundFetchCount: state.backgroundFetchCount + 1,
            })
          }
        >
          Background fetch
        </button>
      </div>
      <DeviceSwitch label="Battery is restricted" field="isBatteryRestricted" />
      <DeviceSwitch label="Keychain fails" field="isKeychainFailing" />
      <DeviceSwitch label="Maps app is installed" field="hasMapsApp" />
    </Card>
  );
}

function PermissionsCard(): ReactElement {
  return (
    <Card title="Permissions" icon="shield-check-outline">
      <DeviceSelect
        label="Location"
        field="locationPermission"
        options={[...PERMISSIONS, ['approximate', 'Approximate']]}
      />
      <DeviceSelect
        label="Camera"
        field="cameraPermission"
        options={PERMISSIONS}
      />
      <DeviceSelect
        label="Calendar"
        field="calendarPermission"
        options={PERMISSIONS}
      />
      <DeviceSelect
        label="Notifications"
        field="notificationsPermission"
        options={PERMISSIONS}
      />
      <DeviceSelect
        label="Prompts"
        field="permissionAnswer"
        options={PROMPT_ANSWERS}
      />
    </Card>
  );
}

export function PhoneTab(): ReactElement {
  const { device, state } = usePanel();
  const languages: Options<string[]> = LANGUAGE_TAGS.map(tag => [[tag], tag]);
  return (
    <>
      <AppCard />
      <PermissionsCard />
      <Card title="Display" icon="theme-light-dark">
        <DeviceRadioGroup
          label="Color scheme"
          field="colorScheme"
          options={[
            ['system', 'As the browser'],
            ['light', 'Light'],
            ['dark', 'Dark'],
          ]}
        />
        <DeviceSelect
          label="Text size"
          field="textScale"
          options={[
            [1, '100%'],
            [1.25, '125%'],
            [1.5, '150%'],
          ]}
        />
      </Card>
      <Card title="Read when the app starts" icon="restart">
        <DeviceSelect
          label="Phone language"
          field="languageTags"
          options={[
            [device.getInitialState().languageTags, 'As the browser'],
            ...languages,
          ]}
        />
        <DeviceSwitch label="24-hour clock" field="uses24HourClock" />
        <DeviceSwitch label="Maps key is configured" field="hasMapsKey" />
      </Card>
      <Card title="Crash reports" icon="bug-outline" isWide>
        <EntryList
          entries={state.crashReports
            .slice(-5)
            .reverse()
            .map(({ operation, message }) => ({
              title: operation,
              detail: message,
            }))}
          emptyText="None"
        />
      </Card>
    </>
  );
}
