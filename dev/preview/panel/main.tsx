import { createRoot } from 'react-dom/client';
import { INITIAL_DEVICE_STATE } from '../../standIns/deviceState';
import { loadDevice } from '../persistentDevice';
import { PreviewPage } from './PreviewPage';
import '../base.css';
import './panel.css';
import './controls.css';

const device = loadDevice({
  ...INITIAL_DEVICE_STATE,
  latencyMs: 600,
  languageTags: [...navigator.languages],
  locationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  calendarPermission: 'undetermined',
  notificationsPermission: 'undetermined',
  permissionAnswer: 'ask',
  wifiAnswer: 'ask',
});

createRoot(document.getElementById('root')!).render(
  <PreviewPage device={device} />,
);
