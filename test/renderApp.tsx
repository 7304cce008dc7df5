import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import type { FakeServices } from '../dev/node/createNodeServices';
import { createTestServices } from './createTestContext';

configure({ asyncUtilTimeout: 10_000 });

/**
 * Launches the whole app, replacing one that is running. Pass `context.fakes` to launch it on data that the
 * factories prepared; the default is a fresh install.
 */
export async function renderApp(services: FakeServices = createTestServices()): Promise<FakeServices> {
  if (screen.isDetached !== true) screen.unmount();
  render(<App services={services} />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return services;
}

/** Waits for the one visible control with this accessibility label, and presses it. */
export async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
