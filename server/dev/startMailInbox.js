import { MailDev } from 'maildev';
import { findFreePort } from './findFreePort.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts a local SMTP server with a web inbox, storing messages in `mailDirectory`. */
export async function startMailInbox(mailDirectory) {
  const [smtpPort, webPort] = await Promise.all([findFreePort(), findFreePort()]);
  const mailDev = new MailDev({
    smtp: smtpPort,
    web: webPort,
    ip: LOOPBACK_ADDRESS,
    webIp: LOOPBACK_ADDRESS,
    mailDirectory,
    silent: true,
  });
  await mailDev.start();
  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtpPort}?ignoreTLS=true`,
    inboxUrl: `http://${LOOPBACK_ADDRESS}:${webPort}`,
    stop: () => mailDev.stop(),
  };
}
