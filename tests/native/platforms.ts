// Import this before an adapter: it replaces the native-only libraries.
import { Platform } from 'react-native';
import './mockState';

jest.mock('@bam.tech/react-native-image-resizer', () =>
  require('./imageResizerMock'),
);
jest.mock('@react-native-community/geolocation', () =>
  require('./geolocationMock'),
);
jest.mock('react-native-background-fetch', () =>
  require('./backgroundFetchMock'),
);
jest.mock('react-native-blob-util', () => require('./blobUtilMock'));
jest.mock('react-native-calendar-events', () =>
  require('./calendarEventsMock'),
);
jest.mock('react-native-image-picker', () => require('./imagePickerMock'));
jest.mock('react-native-keychain', () => require('./keychainMock'));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-maps', () => require('./mapsMock'));
jest.mock('react-native-notify-kit', () => require('./notifyKitMock'));
jest.mock('react-native-permissions', () => require('./permissionsMock'));
jest.mock('react-native-wifi-reborn', () => require('./wifiMock'));

type PhonePlatform = 'android' | 'ios';

export function describePlatform(
  platform: PhonePlatform,
  defineTests: (platform: PhonePlatform) => void,
) {
  describe(`on ${platform}`, () => {
    let replacedPlatform;
    beforeEach(() => {
      replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    });
    afterEach(() => replacedPlatform.restore());
    defineTests(platform);
  });
}

export function describeEachPlatform(
  defineTests: (platform: PhonePlatform) => void,
) {
  describePlatform('android', defineTests);
  describePlatform('ios', defineTests);
}
