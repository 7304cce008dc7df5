import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import type { FakeServices } from '../dev/node/createNodeServices';
import { createTestServices } from './createTestContext';

let unmountApp: (() => void) | undefined;

afterEach(() => {
  unmountApp = undefined;
});

/**
 * Launches the whole app, replacing one that is running. Pass `context.fakes` to launch it on data that the
 * factories prepared; the default is a fresh install.
 */
export async function renderApp(services: FakeServices = createTestServices()): Promise<FakeServices> {
  // The app runs on real timers and a real database, so its updates also arrive outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  unmountApp?.();
  unmountApp = render(<App services={services} />).unmount;
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return services;
}

/** Every whole-app test runs this on each screen and sheet in which it presses a control. */
function expectLabelledControls(): void {
  const unlabelledControls = screen.root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      ('onClick' in props || 'onChangeText' in props) &&
      !(props.accessibilityLabel ?? props['aria-label']),
  );
  expect(unlabelledControls.map(({ props }) => Object.keys(props).join())).toEqual([]);
}

/** Waits for the one visible, enabled control with this accessibility label, and presses it. */
export async function pressControl(label: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  expectLabelledControls();
  // A query result may have replaced the control since `waitFor` found it.
  fireEvent.press(screen.getByLabelText(label));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
