import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { HttpError } from '../../http/HttpError.js';
import { lockUser, updateUser } from '../users/repository.js';
import { signAccessToken } from './accessTokens.js';

const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

function hashToken(refreshToken) {
  return createHash('sha256').update(refreshToken).digest('hex');
}

function findRefreshToken(database, refreshToken) {
  return database('refreshTokens')
    .where({ tokenHash: hashToken(refreshToken) })
    .where('expiresAt', '>', new Date())
    .first();
}

/** A family is the chain of refresh tokens that descends from one sign-in. */
export async function issueTokenPair({ config, database }, user, { parent, isCodeVerified } = {}) {
  const refreshToken = randomBytes(32).toString('base64url');
  await database('refreshTokens').insert({
    tokenHash: hashToken(refreshToken),
    userId: user.id,
    tokenVersion: user.tokenVersion,
    familyId: parent?.familyId ?? randomUUID(),
    parentHash: parent?.tokenHash ?? null,
    expiresAt: new Date(Date.now() + REFRESH_TOKEN_LIFETIME_MS),
  });
  return { accessToken: signAccessToken(config, user, { isCodeVerified }), refreshToken };
}

/**
 * Exchanges `refreshToken` for a new pair. It stays valid until one of its successors is used, so
 * a client whose response was lost can repeat the request.
 */
export function rotateTokenPair({ config, database }, refreshToken) {
  return database.transaction(async (transaction) => {
    const parent = await findRefreshToken(transaction, refreshToken);
    const user = parent && (await lockUser(transaction, parent.userId));
    if (!user || user.tokenVersion !== parent.tokenVersion) {
      throw new HttpError(401, 'invalid_refresh_token', 'refreshToken is unknown or expired');
    }
    await transaction('refreshTokens')
      .where({ familyId: parent.familyId })
      .whereNot({ tokenHash: parent.tokenHash })
      .whereRaw('parent_hash is distinct from ?', [parent.tokenHash])
      .delete();
    return issueTokenPair({ config, database: transaction }, user, { parent });
  });
}

export async function revokeTokenFamily(database, refreshToken) {
  const token = await findRefreshToken(database, refreshToken);
  if (token) await database('refreshTokens').where({ familyId: token.familyId }).delete();
}

/** Invalidates every access and refresh token of `userId`, and returns the updated user. */
export async function revokeAllTokens(transaction, userId) {
  const user = await updateUser(transaction, userId, {
    tokenVersion: transaction.raw('token_version + 1'),
  });
  await transaction('refreshTokens').where({ userId }).delete();
  return user;
}
