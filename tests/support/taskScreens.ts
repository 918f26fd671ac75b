import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ChecklistItem, PhotoKind } from '../../src/api/generated';
import { pressButton } from './interactions';

export const TRANSITION_ROUTE = 'POST /tasks/:id/transition';

export function createPhoto(kind: PhotoKind) {
  const takenAt = new Date().toISOString();
  return {
    id: randomUUID(),
    taskId: randomUUID(),
    kind,
    takenAt,
    width: 2048,
    height: 1536,
  };
}

export function createChecklistItem(
  text: string,
  overrides: Partial<ChecklistItem> = {},
): ChecklistItem {
  return {
    id: randomUUID(),
    section: 'Kitchen',
    text,
    required: false,
    referencePhotoDigest: null,
    checkedAt: null,
    ...overrides,
  };
}

/** Starts fake timers at a time in the local zone, such as "2027-08-14T11:24". */
export function setLocalTime(localTime: string): void {
  jest.useFakeTimers({
    now: new Date(localTime),
    doNotFake: ['nextTick', 'setImmediate'],
  });
}

export function createWindow(localStart: string, localEnd: string) {
  return {
    windowStart: new Date(localStart).toISOString(),
    windowEnd: new Date(localEnd).toISOString(),
  };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openTask(
  propertyName = 'Alfama River Loft',
): Promise<void> {
  await act(async () => fireEvent.press(screen.getByText(propertyName)));
}

export async function openTab(name: RegExp): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

/** Waits for the double-tap guard to end. */
export async function pressWhenEnabled(name: string): Promise<void> {
  await waitFor(
    () => expect(screen.getByRole('button', { name })).toBeEnabled(),
    { timeout: 10_000 },
  );
  await pressButton(name);
}
