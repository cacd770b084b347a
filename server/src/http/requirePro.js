import { HttpError } from './HttpError.js';

/** Express middleware that refuses users whose stored tier is not `pro`. */
export function requirePro(request, _response, next) {
  if (request.user.tier !== 'pro') {
    throw new HttpError(403, 'pro_required', `tier must be pro, received ${request.user.tier}`);
  }
  next();
}
