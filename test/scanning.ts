import { act, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../dev/node/createNodeServices';
import { RESCAN_DELAY_MS } from '../src/domain/frameFilter';
import { enterText, pressControl } from './renderApp';

/** Waits for the camera, and reports `code` in `frameCount` consecutive frames. */
export async function scanCode(services: FakeServices, code: string, frameCount = 3): Promise<void> {
  await waitFor(() => expect(services.scanner.getProps()).not.toBeNull());
  for (let index = 0; index < frameCount; index += 1) await act(async () => services.scanner.emitCode(code));
}

/** Advances the clock until the scanner treats every code as new. */
export function advancePastRescanDelay(services: FakeServices): void {
  services.setCurrentTime(new Date(services.getCurrentTime().getTime() + RESCAN_DELAY_MS));
}

export async function submitSetNumber(number: string): Promise<void> {
  await enterText('Set number', number);
  await pressControl('Find set');
}
