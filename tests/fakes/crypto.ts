// expo-crypto on node:crypto, as Android runs it: `fromCombined` takes bytes alone, a string to
// encrypt means base64, and a plaintext comes back padded with zeros.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export class AESEncryptionKey {
  static generate = async () => new AESEncryptionKey(randomBytes(32));
  static import = async (text, encoding) => new AESEncryptionKey(Buffer.from(text, encoding));
  constructor(content) {
    this.content = content;
  }
  encoded = async (encoding) => this.content.toString(encoding);
}

export class AESSealedData {
  static fromCombined(bytes) {
    if (typeof bytes === 'string') throw new Error('Cannot convert a string to a ByteArray');
    return new AESSealedData(Buffer.from(bytes));
  }
  constructor(content) {
    this.content = content;
  }
  combined = async (format) =>
    format === 'base64' ? this.content.toString(format) : new Uint8Array(this.content);
}

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.content, iv);
  const body = cipher.update(Buffer.from(plaintext, 'base64'));
  return new AESSealedData(Buffer.concat([iv, body, cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ content }, key) {
  const cipher = createDecipheriv('aes-256-gcm', key.content, content.subarray(0, IV_BYTES));
  cipher.setAuthTag(content.subarray(-TAG_BYTES));
  const body = cipher.update(content.subarray(IV_BYTES, -TAG_BYTES));
  return new Uint8Array(Buffer.concat([body, cipher.final(), Buffer.alloc(TAG_BYTES)]));
}
