import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { noop } from 'lodash-es';

/**
 * Yields the lines of the file at `path`, decompressing a `.gz` file. Unlike node:readline, it
 * does not break at U+2028, which JSON strings may hold, and it rejects when the stream fails.
 */
export async function* readLines(path) {
  const fileStream = createReadStream(path);
  // A failure destroys the last stream of the pipeline, so the loop below receives the error.
  const byteStream = path.endsWith('.gz') ? pipeline(fileStream, createGunzip(), noop) : fileStream;
  const decoder = new TextDecoder();
  let partialLine = '';
  for await (const chunk of byteStream) {
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
    partialLine = lines.pop();
    yield* lines;
  }
  yield partialLine;
}
