import {
  describeEachPlatform,
  describePlatform,
} from '../../tests/native/platforms';
import { flushPromises } from '../../tests/native/flushPromises';
import {
  emitError,
  emitPosition,
  geolocationState,
} from '../../tests/native/geolocationMock';
import { permissionState } from '../../tests/native/permissionsMock';
import {
  createGeolocationService,
  LOCATION_TIMEOUT_MS,
} from './geolocationService';

const HOUR_MS = 3_600_000;

/** Runs `emitEvents` during one request, then lets the timeout elapse. */
async function locateDevice(emitEvents = () => {}) {
  const result = createGeolocationService().getCurrentLocation(100);
  await flushPromises();
  emitEvents();
  jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);
  return result;
}

function createLocatedResult(accuracyM) {
  return { status: 'located', fix: { lat: 38.71, lng: -9.13, accuracyM } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describeEachPlatform(() => {
  it('resolves the first fix that meets the target accuracy', async () => {
    const result = await locateDevice(() =>
      [900, 100, 5].forEach(accuracy => emitPosition(accuracy)),
    );
    expect(result).toEqual(createLocatedResult(100));
  });

  it('resolves the most accurate fix at the timeout', async () => {
    const result = await locateDevice(() =>
      [900, 150, 400].forEach(accuracy => emitPosition(accuracy)),
    );
    expect(result).toEqual(createLocatedResult(150));
  });

  it('ignores a cached fix', async () => {
    const result = await locateDevice(() =>
      emitPosition(5, Date.now() - HOUR_MS),
    );
    expect(result).toEqual({ status: 'timeout' });
  });

  it.each([0, -1])('ignores a fix with accuracy %d', async accuracy => {
    expect(await locateDevice(() => emitPosition(accuracy))).toEqual({
      status: 'timeout',
    });
  });

  it('keeps waiting after a transient error', async () => {
    const result = await locateDevice(() => {
      emitError(2, 'Location not available (FusedLocationProvider).');
      emitPosition(20);
    });
    expect(result).toEqual(createLocatedResult(20));
  });

  it('stops the watch when it resolves', async () => {
    await locateDevice();
    expect(geolocationState.watches.size).toBe(0);
  });

  it('starts one uncached, unfiltered watch for concurrent calls', async () => {
    const service = createGeolocationService();
    const results = [
      service.getCurrentLocation(100),
      service.getCurrentLocation(100),
    ];
    await flushPromises();

    expect([...geolocationState.watches.values()]).toMatchObject([
      {
        options: { enableHighAccuracy: true, maximumAge: 0, distanceFilter: 0 },
      },
    ]);
    emitPosition(20);
    expect(await Promise.all(results)).toEqual([
      createLocatedResult(20),
      createLocatedResult(20),
    ]);
  });

  it('does not reuse the result of a finished call', async () => {
    const service = createGeolocationService();
    permissionState.isPrecise = false;
    expect(await service.getCurrentLocation(100)).toEqual({
      status: 'approximate_only',
    });

    Object.assign(permissionState, { isPrecise: true, answer: 'blocked' });
    expect(await service.getCurrentLocation(100)).toEqual({
      status: 'blocked',
    });
  });
});

describePlatform('android', () => {
  it('selects the Play services provider', () => {
    createGeolocationService();
    expect(geolocationState.configuration).toMatchObject({
      locationProvider: 'playServices',
    });
  });

  it.each([{ answer: 'denied' }, { hasActivity: false }])(
    'resolves denied for %j',
    async state => {
      Object.assign(permissionState, state);
      expect(await locateDevice()).toEqual({ status: 'denied' });
    },
  );

  it.each([
    'No location provider available.',
    'Location not available (FusedLocationProvider/settings).',
  ])('resolves location_off for "%s"', async message => {
    expect(await locateDevice(() => emitError(2, message))).toEqual({
      status: 'location_off',
    });
  });

  it('accepts live fixes when the phone clock is an hour ahead', async () => {
    const result = await locateDevice(() => {
      emitPosition(10, Date.now() - HOUR_MS);
      emitPosition(20, Date.now() - HOUR_MS + 1000);
    });
    expect(result).toEqual(createLocatedResult(20));
  });
});

describePlatform('ios', () => {
  it('resolves blocked after the first refusal', async () => {
    permissionState.answer = 'denied';
    expect(await locateDevice()).toEqual({ status: 'blocked' });
  });

  it('resolves location_off when the watch is denied', async () => {
    const result = await locateDevice(() =>
      emitError(1, 'User denied access to location services.'),
    );
    expect(result).toEqual({ status: 'location_off' });
  });
});
