import { Platform, TurboModuleRegistry, type TurboModule } from 'react-native';
import appJson from '../../app.json';
import { getDebugApiUrl, getReleaseApiUrl } from '../config/apiUrl';
import type { AppConfig } from '../config/AppConfig';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

export interface BuildConfig {
  app: AppConfig;
  hasMapsKey: boolean;
  /** Empty when crash reporting is off. */
  sentryDsn: string;
}

function getBundleUrl(): string {
  return TurboModuleRegistry.getEnforcing<SourceCodeModule>(
    'SourceCode',
  ).getConstants().scriptURL;
}

/** Reads app.json, which Gradle and the iOS app delegate also read. */
export function loadBuildConfig(): BuildConfig {
  const apiUrl = __DEV__
    ? getDebugApiUrl(appJson.apiUrl, getBundleUrl())
    : getReleaseApiUrl(appJson.apiUrl);
  const mapsKey =
    Platform.OS === 'ios'
      ? appJson.googleMapsKeyIos
      : appJson.googleMapsKeyAndroid;
  return {
    app: { apiUrl, version: appJson.version },
    hasMapsKey: mapsKey.trim() !== '',
    sentryDsn: appJson.sentryDsn.trim(),
  };
}
