import { act, fireEvent, screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import type { DeviceState } from '../../dev/standIns/deviceState';
import type { AccessDetails, Task } from '../../src/api/generated';
import type { Services } from '../../src/services/Services';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';
import { createScriptedServer } from './scriptedServer';
import { createTask } from './taskFactory';
import { advanceTime, openTask } from './taskScreens';

/** Longer than the timers with which the sheet opens and closes. */
export const SHEET_TRANSITION_MS = 500;

export const ACCESS_ROUTE = 'POST /tasks/:id/access';
export const GRANT_LIFETIME_MS = 4 * 3_600_000;
export const SECRETS = {
  accessCode: '4821#',
  wifiSsid: 'AlfamaLoft_5G',
  wifiPassword: 'tejo-azul-1755',
};

export function findSecrets(value: unknown): string[] {
  const text = inspect(value, {
    depth: null,
    maxArrayLength: null,
    maxStringLength: null,
  });
  return Object.values(SECRETS).filter(secret => text.includes(secret));
}

export function findRenderedSecrets(): string[] {
  const hostNodes = screen.root.findAll(node => typeof node.type === 'string');
  return findSecrets(
    hostNodes.flatMap(node =>
      Object.values(node.props).filter(value => typeof value === 'string'),
    ),
  );
}

export function createGrantResponse(overrides: Partial<AccessDetails> = {}) {
  const expiresAt = new Date(Date.now() + GRANT_LIFETIME_MS).toISOString();
  return {
    status: 200,
    body: { ...SECRETS, wifiSecurity: 'WPA', expiresAt, ...overrides },
  };
}

export function createSiteServer(tasks: Task[]) {
  const server = createScriptedServer(tasks);
  server.setRoute(ACCESS_ROUTE, () => createGrantResponse());
  return server;
}

/** Renders the app on the screen of an accepted task, 50 m from its property. */
export async function renderTaskScreen(
  deviceState: Partial<DeviceState> = {},
  services: Partial<Services> = {},
) {
  const task = createTask({ status: 'accepted' });
  const app = await renderApp({
    server: createSiteServer([task]),
    deviceState,
    services,
  });
  await openTask();
  return app;
}

/** The sheet renders no children before its first layout event. */
export async function openAccessSheet(): Promise<void> {
  await pressButton('Open access');
  const backdrop = screen.getByTestId('access-backdrop', {
    includeHiddenElements: true,
  });
  await act(async () =>
    fireEvent(backdrop, 'layout', {
      nativeEvent: { layout: { width: 390, height: 844 } },
    }),
  );
  await advanceTime(SHEET_TRANSITION_MS);
  expect(screen.getByTestId('access-sheet')).toBeOnTheScreen();
}
