import { readFileSync } from 'node:fs';
import { normalizeInviteCode } from './inviteCodes.js';

const TEMPLATE = readFileSync(new URL('./invitePage.html', import.meta.url), 'utf8');

/** Returns the page behind a mail's link. Mail apps disable `tercet://` links, and browsers do not. */
export function renderInvitePage(inviteCode) {
  return TEMPLATE.replaceAll('{{inviteCode}}', normalizeInviteCode(inviteCode));
}
