import { trimEnd } from 'lodash-es';

/** Without `publicUrl` the mail has no link, because a request's Host header cannot be trusted. */
export function buildInviteMail(
  { inviteEmail, inviteCode },
  { coachName, coachEmail, publicUrl, lifetimeDayCount },
) {
  // A name with line breaks could otherwise pose as a paragraph of this mail.
  const name = coachName.replace(/\s+/g, ' ');
  const paragraphs = [
    `${name} (${coachEmail}) would like to coach you in Tercet, the app for training, food and recovery.`,
    publicUrl && `Open this link on your phone:\n${trimEnd(publicUrl, '/')}/invites/${inviteCode}`,
    `Your invite code is ${inviteCode}. To enter it in Tercet, open Settings, then Your coach.`,
    `It works once and expires in ${lifetimeDayCount} days. Nothing is shared until you accept. If you don't know the sender, you can ignore this message.`,
  ];
  return {
    to: inviteEmail,
    subject: `${name} invited you to Tercet`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
