import { purgeAccount } from '../modules/account/purgeAccount.js';
import { purgeExpiredCredentials } from '../modules/auth/purgeExpiredCredentials.js';
import { purgeUnreferencedPhotos } from '../modules/media/purgeUnreferencedPhotos.js';

export const CRONTAB = [
  '10 * * * * purgeExpiredCredentials',
  '40 3 * * * purgeUnreferencedPhotos',
].join('\n');

export function createTaskList(dependencies) {
  return {
    sendMail: (mail) => dependencies.mailer.sendMail(mail),
    purgeAccount: ({ userId }) => purgeAccount(dependencies, userId),
    purgeExpiredCredentials: () => purgeExpiredCredentials(dependencies),
    purgeUnreferencedPhotos: () => purgeUnreferencedPhotos(dependencies),
  };
}
