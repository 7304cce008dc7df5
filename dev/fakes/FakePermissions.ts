import type { PermissionKind, Permissions, PermissionStatus } from '../../src/platform/media';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionKind, PermissionStatus>;
  /** The user's response to a prompt, which appears only while the status is `undetermined`. */
  answers: Record<PermissionKind, 'granted' | 'denied'>;
  requestedKinds: PermissionKind[];
  settingsOpenCount: number;
}

export function createFakePermissions(): FakePermissions {
  const fake: FakePermissions = {
    statuses: { camera: 'undetermined', photoLibrary: 'undetermined', notifications: 'undetermined' },
    answers: { camera: 'granted', photoLibrary: 'granted', notifications: 'granted' },
    requestedKinds: [],
    settingsOpenCount: 0,
    getStatus: async (kind) => fake.statuses[kind],
    async request(kind) {
      fake.requestedKinds.push(kind);
      if (fake.statuses[kind] === 'undetermined') fake.statuses[kind] = fake.answers[kind];
      return fake.statuses[kind];
    },
    openSystemSettings: async () => void fake.settingsOpenCount++,
  };
  return fake;
}
