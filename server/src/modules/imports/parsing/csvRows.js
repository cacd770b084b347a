import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import Papa from 'papaparse';
import { HttpError } from '../../../http/HttpError.js';

const CHUNK_LENGTH = 16 * 1024;

/** Returns the UTF-8 text of `fileBytes`, without a byte order mark. */
export function decodeFile(fileBytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(fileBytes);
  } catch {
    throw new HttpError(422, 'invalid_encoding', 'file must be CSV text in UTF-8');
  }
}

/** Yields `text` in chunks with LF line endings, letting other requests run before each. */
async function* generateChunks(text) {
  let startOffset = 0;
  while (startOffset < text.length) {
    await yieldToEventLoop();
    let endOffset = startOffset + CHUNK_LENGTH;
    if (text[endOffset] === '\n') endOffset += 1; // Keeps a CRLF in one chunk.
    yield text.slice(startOffset, endOffset).replace(/\r\n?/g, '\n');
    startOffset = endOffset;
  }
}

/**
 * Calls `handleRow({ cells, line, isMalformed })` for each row of `text` below `header` that is not
 * blank. Rejects with any error that `handleRow` throws.
 */
export function forEachRow(text, header, handleRow) {
  let nextLine = header.line + 1;

  function handleStep({ data: cells, errors }) {
    const line = nextLine;
    const rowText = cells.join('');
    nextLine += rowText.split('\n').length;
    if (rowText.trim() === '') return;
    handleRow({ cells, line, isMalformed: errors.length > 0 || cells.length > header.columnCount });
  }

  return new Promise((resolve, reject) => {
    Papa.parse(Readable.from(generateChunks(text.slice(header.endOffset))), {
      delimiter: header.delimiter,
      newline: '\n',
      step: handleStep,
      complete: resolve,
      error: reject,
    });
  });
}
