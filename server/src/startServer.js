import { once } from 'node:events';
import { createHttpServer } from './http/createHttpServer.js';
import { startWorker } from './jobs/startWorker.js';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Starts the HTTP listener and the job worker. `stop` waits for requests and jobs in progress. */
export async function startServer(app, dependencies) {
  const server = createHttpServer(app).listen(dependencies.config.port);
  await once(server, 'listening');
  const worker = await startWorker(dependencies);

  async function stopServer() {
    // Without this, a client that keeps reusing its connection would hold the server open.
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    await worker.stop();
    await dependencies.database.destroy();
  }

  return { port: server.address().port, stop: stopServer };
}
