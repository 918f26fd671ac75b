import { Linking, Platform } from 'react-native';
import type { CrashReportService } from '../services/CrashReportService';
import type { Destination, LinkService } from '../services/LinkService';
import { createBufferedEmitter } from './bufferedEmitter';

function getDirectionsUrl({ lat, lng, label }: Destination): string {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    return `maps://?daddr=${coordinates}`;
  }
  // Parentheses delimit the label, and maps apps decode before they parse.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
}

export function createLinkService(
  crashReports: CrashReportService,
): LinkService {
  const urls = createBufferedEmitter<string>();
  let hasReceivedEvent = false;

  Linking.addEventListener('url', ({ url }) => {
    hasReceivedEvent = true;
    urls.emit(url);
  });
  // After a headless start on Android, this resolves with the first activity's
  // URL, which MainActivity has already forwarded as an event.
  Linking.getInitialURL().then(
    url => {
      if (url && !hasReceivedEvent) {
        urls.emit(url);
      }
    },
    error => crashReports.reportError(error, 'getInitialUrl'),
  );

  return {
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    async openDirections(destination) {
      await Linking.openURL(getDirectionsUrl(destination));
    },
    onOpenUrl: urls.subscribe,
  };
}
