import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestSwitch, type TestEnvironment, type TestSwitchOptions } from './createTestEnvironment';
import { advanceTime, pressButton } from './userActions';

/** Launches the app on what the environment has stored. The app builds its own runtime, as after a restart. */
export async function renderApp({ runtime, services }: TestEnvironment): Promise<void> {
  await runtime.persistor.flush();
  render(<App services={{ ...services }} />);
  await advanceTime(10);
}

/** Launches the app with one saved switch and opens its Dashboard. */
export async function renderSwitch(switchName: string, options?: TestSwitchOptions) {
  const testSwitch = await createTestSwitch(switchName, options);
  await renderApp(testSwitch);
  await pressButton(new RegExp(switchName));
  await screen.findByText('Running configuration');
  return testSwitch;
}
