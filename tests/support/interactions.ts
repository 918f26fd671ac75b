import { act, fireEvent, screen } from '@testing-library/react-native';

/** Resolves once the press, and the effects of what it mounted, have settled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(async () => {});
}
