import { resolvePhotoKey } from '../media/service.js';

/** A client's weekly check-ins. They are written under their link, so there is no `path`. */
export const coachCheckIns = {
  name: 'coachCheckIns',

  prepareRecord: async (transaction, userId, checkIn) => ({
    ...checkIn,
    photoKey: await resolvePhotoKey(transaction, userId, checkIn.photoKey),
  }),

  async updateRelatedRecords(transaction, _userId, { id, linkId }) {
    await transaction('coachLinks').where({ id: linkId }).update({ unreadCheckInId: id });
  },
};
