import { describeEachPlatform } from '../../tests/native/platforms';
import { NativeModules } from 'react-native';
import appJson from '../../app.json';
import { loadBuildConfig } from './buildConfig';

jest.mock('../../app.json', () => ({}));

beforeEach(() => {
  Object.assign(appJson, {
    version: '1.2.3',
    apiUrl: '',
    googleMapsKeyAndroid: '',
    googleMapsKeyIos: '',
    sentryDsn: '',
  });
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://10.0.2.2:8081/index.bundle' });
});
afterEach(() => {
  global.__DEV__ = true;
});

describeEachPlatform(platform => {
  it('uses the Metro host, no map and no Sentry in an unconfigured debug build', () => {
    expect(loadBuildConfig()).toEqual({
      app: { apiUrl: 'http://10.0.2.2:8000', version: '1.2.3' },
      hasMapsKey: false,
      sentryDsn: '',
    });
  });

  it("ignores the other platform's Maps key", () => {
    appJson.googleMapsKeyIos = 'key';
    expect(loadBuildConfig().hasMapsKey).toBe(platform === 'ios');
  });

  it('refuses an http URL in a release build', () => {
    global.__DEV__ = false;
    appJson.apiUrl = 'http://api.example.com';
    expect(loadBuildConfig).toThrow('requires an https URL');
  });
});
