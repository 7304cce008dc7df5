import type { Haptics } from '../../src/platform/device';

export interface FakeHaptics extends Haptics {
  playedKinds: Parameters<Haptics['playFeedback']>[0][];
}

export function createFakeHaptics(): FakeHaptics {
  const fake: FakeHaptics = {
    playedKinds: [],
    playFeedback: (kind) => void fake.playedKinds.push(kind),
  };
  return fake;
}
