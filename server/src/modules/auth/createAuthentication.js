import { findUserById } from '../users/repository.js';
import { verifyAccessToken } from './accessTokens.js';

/**
 * Returns middleware that sets `request.user` from a valid bearer token. `openapi.yaml` decides
 * which operations require one. The user is read on each request, so that a change of role or
 * tier, a revocation and a deletion apply at once.
 */
export function createAuthentication({ config, database }) {
  return async function authenticateRequest(request, _response, next) {
    const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    const claims = accessToken && verifyAccessToken(config, accessToken);
    const user = claims && (await findUserById(database, claims.sub));
    if (user && user.tokenVersion === claims.tokenVersion) {
      request.user = { ...user, isCodeVerified: claims.isCodeVerified };
    }
    next();
  };
}
