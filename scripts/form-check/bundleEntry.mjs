import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** Returns a script that assigns the exports of `fileName` to the global `pipeline`. */
export async function bundleEntry(fileName) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(fileName, import.meta.url))],
    bundle: true,
    globalName: 'pipeline',
    write: false,
  });
  return outputFiles[0].text;
}
