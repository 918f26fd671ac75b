import { getDebugApiUrl, getReleaseApiUrl } from './apiUrl';

describe('getReleaseApiUrl', () => {
  it('removes surrounding spaces and trailing slashes', () => {
    expect(getReleaseApiUrl(' https://example.com:8443/nitida/ ')).toBe(
      'https://example.com:8443/nitida',
    );
  });

  it.each([
    '',
    'example.com',
    'http://example.com',
    'https://',
    'https://example.com?a=1',
    'https://user@example.com',
  ])('refuses "%s"', url => {
    expect(() => getReleaseApiUrl(url)).toThrow(`apiUrl="${url}"`);
  });
});

describe('getDebugApiUrl', () => {
  it.each([
    [
      'http://10.0.2.2:8081/index.bundle?platform=android',
      'http://10.0.2.2:8000',
    ],
    ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
    ['file:///Nitida.app/main.jsbundle', 'http://localhost:8000'],
  ])('derives the server from %s', (bundleUrl, expected) => {
    expect(getDebugApiUrl('', bundleUrl)).toBe(expected);
  });

  it('prefers the configured URL', () => {
    expect(
      getDebugApiUrl('https://staging.example.com/', 'http://localhost:8081/'),
    ).toBe('https://staging.example.com');
  });
});
