import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Services } from '../Services';

export function createCryptoAdapter(): Pick<Services, 'createId' | 'calculateSha256'> {
  return {
    createId: randomUUID,
    calculateSha256: async (bytes) =>
      formatHexadecimal(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  };
}

function formatHexadecimal(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
