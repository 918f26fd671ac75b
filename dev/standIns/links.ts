import type { LinkService } from '../../src/services/LinkService';
import { consumeField, openOtherApp, type Device } from './device';

export function createLinkStandIn(device: Device): LinkService {
  return {
    openAppSettings: () => openOtherApp(device, { target: 'app_settings' }),
    openLocationSettings: () =>
      openOtherApp(device, { target: 'location_settings' }),
    openDirections: destination =>
      device.getState().hasMapsApp
        ? openOtherApp(device, { target: 'directions', destination })
        : Promise.reject(new Error('No app handles the URL: hasMapsApp=false')),
    onOpenUrl: handler => consumeField(device, 'pendingUrl', handler),
  };
}
