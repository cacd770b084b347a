export const USER_ID = '00000000-0000-4000-8000-000000000001';

export function buildTokens({
  expiresInSec = 900,
  role = 'athlete',
  refreshToken = 'refresh',
} = {}) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: USER_ID, role, iat, exp: iat + expiresInSec };
  return { accessToken: `header.${btoa(JSON.stringify(claims))}.${refreshToken}`, refreshToken };
}

export function buildProfile(fields) {
  return {
    id: 'self',
    name: 'Alex',
    sex: 'male',
    birthYear: 1996,
    heightCm: 180,
    goal: 'strength',
    experience: 'intermediate',
    equipment: ['barbell', 'dumbbell', 'bench'],
    activityLevel: 'moderate',
    units: 'metric',
    ...fields,
  };
}
