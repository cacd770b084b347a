import { fileURLToPath } from 'node:url';
import { runCommand } from '../src/runCommand.js';
import { DEMO_ACCOUNTS, seedDemoAccounts } from './demo/demoAccounts.js';
import { startDevServer } from './startDevServer.js';

await runCommand(async () => {
  const { apiUrl, inboxUrl, dependencies } = await startDevServer({
    databaseName: 'tercet_dev',
    dataDirectory: fileURLToPath(new URL('../.data', import.meta.url)),
    port: Number(process.env.PORT ?? 3000),
  });
  await seedDemoAccounts(dependencies);

  console.log(`API:        ${apiUrl}`);
  console.log(`Mail inbox: ${inboxUrl}`);
  for (const { label, email, password } of DEMO_ACCOUNTS) {
    console.log(`Demo login: ${email} / ${password} (${label})`);
  }
});
