import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sirv from 'sirv';
import { getLaunchOptions } from '../../e2e/support/browserOptions.js';
import { bundleEntry } from './bundleEntry.mjs';

const STATIC_DIRECTORIES = ['../../assets/models', '../../dev/public'].map((path) =>
  fileURLToPath(new URL(path, import.meta.url)),
);

/** Serves each file from the first of `directories` that has it, and an empty page at the root. */
async function startFileServer(directories) {
  const handleRequest = directories
    .map((directory) => sirv(directory, { dev: true }))
    .reduceRight(
      (handleMiss, serveFile) => (request, response) =>
        serveFile(request, response, () => handleMiss(request, response)),
      (request, response) =>
        response.writeHead(request.url === '/' ? 200 : 404, { 'Content-Type': 'text/html' }).end(),
    );
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/**
 * Opens a Chromium page whose global `pipeline` holds the exports of page.entry.js. The models and
 * the files of `fileDirectories` are served at the root.
 */
export async function openPipelinePage(...fileDirectories) {
  const script = await bundleEntry('page.entry.js');
  const browser = await chromium.launch(getLaunchOptions());
  const server = await startFileServer([...STATIC_DIRECTORIES, ...fileDirectories]);
  const page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${server.address().port}/`);
  await page.addScriptTag({ content: script });

  async function closePage() {
    await browser.close();
    server.close();
  }

  return { page, closePage };
}
