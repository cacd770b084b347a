import { errors, jwtVerify, SignJWT } from 'jose';
import { memoize } from 'lodash-es';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';

const getSigningKey = memoize((jwtSecret) =>
  crypto.subtle.importKey('raw', Buffer.from(jwtSecret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

/** `isCodeVerified` marks a token issued for an e-mailed code, which may set a new password. */
export async function signAccessToken({ jwtSecret }, user, { isCodeVerified = false } = {}) {
  return new SignJWT({ role: user.role, tokenVersion: user.tokenVersion, isCodeVerified })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(user.id)
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(await getSigningKey(jwtSecret));
}

/** Returns the claims, or null when `accessToken` is malformed, forged or expired. */
export async function verifyAccessToken({ jwtSecret }, accessToken) {
  try {
    const { payload } = await jwtVerify(accessToken, await getSigningKey(jwtSecret), {
      algorithms: [ALGORITHM],
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
