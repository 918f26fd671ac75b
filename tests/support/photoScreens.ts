import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { PhotoKind, Task } from '../../src/api/generated';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';
import { createRefusal } from './scriptedServer';
import { createTask } from './taskFactory';
import { openTask } from './taskScreens';

export const UPLOAD_ROUTE = 'POST /tasks/:id/photos';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
type AppOptions = Parameters<typeof renderApp>[0];

/** Renders the detail screen of a task that is in progress by default. */
export async function renderTaskDetail(
  overrides: Partial<Task> = {},
  options: AppOptions = {},
) {
  const task = createTask({ status: 'in_progress', ...overrides });
  const app = await renderApp({ tasks: [task], ...options });
  await openTask();
  return Object.assign(app, { task });
}

export async function renderPhotoScreen(
  overrides?: Partial<Task>,
  options?: AppOptions,
) {
  const app = await renderTaskDetail(overrides, options);
  await pressButton('Add photos');
  return app;
}

export function getSectionButton(kind: PhotoKind, name: string) {
  return within(screen.getByTestId(`photos-${kind}`)).getByRole('button', {
    name,
  });
}

export async function takePhoto(kind: PhotoKind = 'before'): Promise<void> {
  await act(async () => fireEvent.press(getSectionButton(kind, 'Take photo')));
}

/** A dialog repeats the label of the button that opened it, and renders after it. */
export async function confirmDialog(name: string): Promise<void> {
  const button = screen.getAllByRole('button', { name }).at(-1)!;
  await act(async () => fireEvent.press(button));
}

export function refuseUploads({ server }: RenderedApp): void {
  server.setRoute(UPLOAD_ROUTE, () => createRefusal(422, 'photo_invalid'));
}

export async function setNetwork(
  { device }: RenderedApp,
  network: 'online' | 'airplane',
): Promise<void> {
  await act(async () => device.setState({ network }));
}

export async function cancelAllTasks({
  server,
  session,
}: RenderedApp): Promise<void> {
  server.cancelledTaskIds = server.tasks.map(({ id }) => id);
  server.tasks = [];
  await act(session.refresher.refresh);
}

/** From the task list. */
export async function openSyncStatus(): Promise<void> {
  await pressButton('Settings');
  await pressButton(/still to send|Everything is sent|Sync status/);
}
