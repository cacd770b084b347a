import { HttpError } from '../../http/HttpError.js';

export const checkIns = {
  name: 'checkIns',
  path: '/check-ins',
  hasNaturalKey: true,
  prepareRecord(_database, _userId, checkIn) {
    const { id, date = id } = checkIn;
    if (date !== id)
      throw new HttpError(400, 'invalid_request', `date must be ${id}, received ${date}`);
    return { ...checkIn, date };
  },
};
