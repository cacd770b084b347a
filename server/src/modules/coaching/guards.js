import { createNotFoundError, HttpError } from '../../http/HttpError.js';

/** Express middleware that refuses users whose stored role is not `coach`. */
export function requireCoachRole({ user }, _response, next) {
  if (user.role !== 'coach') {
    throw new HttpError(403, 'coach_required', `role must be coach, received ${user.role}`);
  }
  next();
}

/** A user who gave up the coach role has no access to their clients until they take it again. */
function getSide(link, user) {
  if (link.clientId === user.id) return 'client';
  return link.coachId === user.id && user.role === 'coach' ? 'coach' : null;
}

/**
 * Returns middleware that sets `request.link` from the path parameter `id`. It answers 404 unless
 * the link has one of `statuses` and the caller is on one of its `sides`: 'coach' or 'client'.
 */
export function createLinkGuard(database, { sides, statuses = ['active'] }) {
  return async function requireLink(request, _response, next) {
    const { id } = request.params;
    const link = await database('coachLinks').where({ id }).whereIn('status', statuses).first();
    if (!link || !sides.includes(getSide(link, request.user))) throw createNotFoundError('id', id);
    request.link = link;
    next();
  };
}
