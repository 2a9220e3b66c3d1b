// Stands in for expo-crypto's web module, which needs `crypto.subtle` and `crypto.randomUUID`.
// A browser offers neither over plain http, as when a phone opens the demo on the local network.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const HASHES = { 'SHA-256': sha256 };

export default {
  getRandomValues: (array) => crypto.getRandomValues(array),

  randomUUID() {
    const bytes = crypto.getRandomValues(new Uint8Array(16));
    // The version and variant bits of a random UUID.
    bytes[6] = (bytes[6] & 0x0f) | 0x40;
    bytes[8] = (bytes[8] & 0x3f) | 0x80;
    return bytesToHex(bytes).replace(
      /^(.{8})(.{4})(.{4})(.{4})/,
      '$1-$2-$3-$4-',
    );
  },

  digestAsync: async (algorithm, bytes) => HASHES[algorithm](bytes).buffer,

  async digestStringAsync(algorithm, text, { encoding }) {
    const hash = HASHES[algorithm](utf8ToBytes(text));
    return encoding === 'hex'
      ? bytesToHex(hash)
      : btoa(String.fromCharCode(...hash));
  },
};
