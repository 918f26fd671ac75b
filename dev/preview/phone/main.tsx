import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../../../src/App';
import { createRuntime } from '../../../src/sync/runtime';
import { createBrowserServices } from '../../standIns/browser/browserServices';
import { waitForState, watchField, type Device } from '../../standIns/device';
import {
  INITIAL_DEVICE_STATE,
  type DeviceState,
} from '../../standIns/deviceState';
import { connectToParentDevice, loadDevice } from '../persistentDevice';
import { SystemOverlays } from '../system/SystemOverlays';
import '../base.css';
import './phone.css';

interface ScaledAppProps {
  device: Device;
  runtime: ReturnType<typeof createRuntime>;
}

function ScaledApp({ device, runtime }: ScaledAppProps): ReactElement {
  const textScale = useStore(device, state => state.textScale);
  return <App runtime={runtime} textScale={textScale} />;
}

function applyColorScheme(scheme: DeviceState['colorScheme']): void {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
}

function startApp(device: Device): void {
  applyColorScheme(device.getState().colorScheme);
  watchField(device, 'colorScheme', applyColorScheme);
  watchField(device, 'crashReports', reports =>
    console.error('Crash report', JSON.stringify(reports.at(-1))),
  );

  const runtime = createRuntime(createBrowserServices(device));
  void runtime.start();
  createRoot(document.getElementById('root')!).render(
    <ScaledApp device={device} runtime={runtime} />,
  );
}

/** Without the outer page, this page owns the device and draws the OS's overlays. */
async function startStandalone(): Promise<void> {
  const pageUrl = new URL(location.href);
  const device = loadDevice(INITIAL_DEVICE_STATE);
  const textScale = Number(pageUrl.searchParams.get('textScale'));
  if (textScale > 0) {
    device.setState({ textScale });
  }
  createRoot(document.createElement('div')).render(
    createPortal(<SystemOverlays device={device} />, document.body),
  );

  await waitForState(device, state => state.isAppRunning);
  startApp(device);

  await waitForState(device, state => !state.isAppRunning);
  delete window.device;
  location.replace(pageUrl);
}

if (window.parent === window) {
  void startStandalone();
} else {
  document.body.classList.add('framed');
  startApp(connectToParentDevice());
}
