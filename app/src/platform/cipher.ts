// AES-GCM, with keys and ciphertext as base64.
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

export interface Encrypted {
  ciphertext: string;
  plaintextBytes: number;
}

export async function generateKey(): Promise<string> {
  return (await AESEncryptionKey.generate()).encoded('base64');
}

export async function encrypt(text: string, key: string): Promise<Encrypted> {
  const bytes = new TextEncoder().encode(text);
  const sealed = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key, 'base64'));
  return { ciphertext: await sealed.combined('base64'), plaintextBytes: bytes.length };
}

export async function decrypt(
  { ciphertext, plaintextBytes }: Encrypted,
  key: string,
): Promise<string> {
  // Android takes only bytes here, and may return the plaintext padded with zeros.
  const sealed = AESSealedData.fromCombined(
    Uint8Array.from(atob(ciphertext), (byte) => byte.charCodeAt(0)),
  );
  const bytes = await aesDecryptAsync(sealed, await AESEncryptionKey.import(key, 'base64'));
  return new TextDecoder().decode(bytes.subarray(0, plaintextBytes));
}
