import { startPreview } from '../../scripts/support/startPreview.mjs';

export default async function startServers() {
  const { appUrl, apiUrl, inboxUrl, stop } = await startPreview();
  Object.assign(process.env, { E2E_APP_URL: appUrl, E2E_API_URL: apiUrl, E2E_INBOX_URL: inboxUrl });
  return stop;
}
