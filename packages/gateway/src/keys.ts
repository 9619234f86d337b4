import {createECDH, createHmac, createPrivateKey, hkdfSync} from 'node:crypto';
import {EncryptJWT, jwtDecrypt} from 'jose';

function signingKeyFrom(scalar: Buffer) {
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(scalar);
  const point = curve.getPublicKey();
  return createPrivateKey({
    format: 'jwk',
    key: {
      kty: 'EC',
      crv: 'P-256',
      d: scalar.toString('base64url'),
      x: point.subarray(1, 33).toString('base64url'),
      y: point.subarray(33).toString('base64url'),
    },
  });
}

/** Every key comes from the one secret, so all processes agree and the database holds none. */
export function createKeys(secret: string) {
  const keyFor = (use: string) =>
    Buffer.from(hkdfSync('sha256', secret, '', use, 32));
  const encryptionKey = keyFor('encryption');
  const hashKey = keyFor('hashing');
  return {
    signingKey: signingKeyFrom(keyFor('signing')),
    cookieKey: keyFor('cookies').toString('base64'),
    hash: (text: string) =>
      createHmac('sha256', hashKey).update(text).digest('base64url'),
    /** It can be decrypted only for the same `owner`, so it is of no use in another row. */
    encrypt: (owner: string, value: unknown) =>
      new EncryptJWT({value})
        .setSubject(owner)
        .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
        .encrypt(encryptionKey),
    /** Undefined if it was altered, or made under another secret. */
    decrypt: <Value>(owner: string, encrypted: string) =>
      jwtDecrypt<{value: Value}>(encrypted, encryptionKey, {
        subject: owner,
      }).then(
        ({payload}) => payload.value,
        () => undefined,
      ),
  };
}

export type Keys = ReturnType<typeof createKeys>;
