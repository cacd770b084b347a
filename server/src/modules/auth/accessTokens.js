import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { memoize } from 'lodash-es';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';

const getSigner = memoize((key) =>
  createSigner({ key, algorithm: ALGORITHM, expiresIn: ACCESS_TOKEN_LIFETIME }),
);
const getVerifier = memoize((key) => createVerifier({ key, algorithms: [ALGORITHM] }));

/** `isCodeVerified` marks a token issued for an e-mailed code, which may set a new password. */
export function signAccessToken({ jwtSecret }, user, { isCodeVerified = false } = {}) {
  const signToken = getSigner(jwtSecret);
  return signToken({
    sub: user.id,
    role: user.role,
    tokenVersion: user.tokenVersion,
    isCodeVerified,
  });
}

/** Returns the claims, or null when `accessToken` is malformed, forged or expired. */
export function verifyAccessToken({ jwtSecret }, accessToken) {
  const verifyToken = getVerifier(jwtSecret);
  try {
    return verifyToken(accessToken);
  } catch (error) {
    if (error instanceof TokenError) return null;
    throw error;
  }
}
