import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

type Name = string | RegExp;

/** Rendered tests run on Jest's fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  const subscriptions = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([event]) => event === 'change');
  await act(async () => subscriptions.forEach(([, listener]) => listener(appState)));
}

/** Presses the last match, which is the one in front, because sheets render last. */
export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: Name): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  controls.slice(-1).forEach((control) => fireEvent.press(control));
  await advanceTime(10);
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function chooseOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

/** By text, because a tab's role differs between iOS and Android. */
export async function openTab(name: string): Promise<void> {
  (await screen.findAllByText(name)).slice(-1).forEach((label) => fireEvent.press(label));
  await advanceTime(10);
}

export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
