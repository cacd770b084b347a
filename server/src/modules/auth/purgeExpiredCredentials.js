export async function purgeExpiredCredentials({ database }) {
  const now = new Date();
  await database('refreshTokens').where('expiresAt', '<', now).delete();
  await database('signInCodes').where('expiresAt', '<', now).delete();
  await database('rateLimits').where('expire', '<', now.getTime()).delete();
}
