import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import {AccountingError} from './AccountingError.js';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/**
 * Encrypts `settings` to base64 text. `companyId` is authenticated with it, so
 * the text is useless in another company's row.
 */
export function encryptSettings(settings, {encryptionKey, companyId}) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
  cipher.setAAD(Buffer.from(companyId));
  return Buffer.concat([
    iv,
    cipher.update(JSON.stringify(settings)),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

export function decryptSettings(encryptedSettings, {encryptionKey, companyId}) {
  const bytes = Buffer.from(encryptedSettings, 'base64');
  try {
    const iv = bytes.subarray(0, IV_LENGTH);
    const decipher = createDecipheriv(ALGORITHM, encryptionKey, iv);
    decipher.setAAD(Buffer.from(companyId));
    decipher.setAuthTag(bytes.subarray(-AUTH_TAG_LENGTH));
    const plaintext = Buffer.concat([
      decipher.update(bytes.subarray(IV_LENGTH, -AUTH_TAG_LENGTH)),
      decipher.final(),
    ]);
    return JSON.parse(plaintext);
  } catch {
    throw new AccountingError(
      'invalidCredentials',
      'The saved credentials cannot be decrypted with ENCRYPTION_KEY; enter them again',
    );
  }
}
