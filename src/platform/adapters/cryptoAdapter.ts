import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import { v7 as createUuid } from 'uuid';
import type { Services } from '../Services';

export function createCryptoAdapter(): Pick<Services, 'createId' | 'calculateSha256'> {
  return {
    // Hermes has no global crypto object, from which the library would take its random bytes.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    calculateSha256: async (bytes) =>
      formatHexadecimal(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  };
}

function formatHexadecimal(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
