import { cbc } from '@noble/ciphers/aes.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const BLOCK_BYTES = 16;
/** The key is the same on every device, so this is an encoding and gives no secrecy. */
const KEY = new Uint8Array(BLOCK_BYTES).fill(0x21);
const INITIALIZATION_VECTOR = new Uint8Array(BLOCK_BYTES);

/** AES-128-CBC as hex, with zero padding in place of PKCS#7. */
export function encryptPassword(password: string): string {
  const bytes = utf8ToBytes(password);
  const paddedBytes = new Uint8Array(Math.ceil(bytes.length / BLOCK_BYTES) * BLOCK_BYTES);
  paddedBytes.set(bytes);
  return bytesToHex(cbc(KEY, INITIALIZATION_VECTOR, { disablePadding: true }).encrypt(paddedBytes));
}
