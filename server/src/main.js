import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { createDependencies } from './createDependencies.js';
import { runCommand } from './runCommand.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const dependencies = await createDependencies(loadConfig(process.env));
  const server = await startServer(createApp(dependencies), dependencies);
  dependencies.logger.info({ port: server.port }, 'server listening');

  process.once('SIGTERM', server.stop);
  process.once('SIGINT', server.stop);
});
