import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import Papa from 'papaparse';
import { HttpError } from '../../../http/HttpError.js';

const CHUNK_LENGTH = 8 * 1024;

export function decodeFile(fileBytes) {
  if (isUtf8(fileBytes)) return fileBytes.toString();
  throw new HttpError(422, 'invalid_encoding', 'file must be CSV text in UTF-8');
}

/**
 * Yields `text` in chunks, letting other requests run before each. A chunk has LF line endings,
 * composed accents and no NUL, which PostgreSQL cannot store.
 */
async function* generateChunks(text) {
  let startOffset = 0;
  while (startOffset < text.length) {
    await yieldToEventLoop();
    let endOffset = startOffset + CHUNK_LENGTH;
    if (text[endOffset] === '\n') endOffset += 1; // Keeps a CRLF in one chunk.
    yield text
      .slice(startOffset, endOffset)
      .replace(/\r\n?/g, '\n')
      .replaceAll('\0', '')
      .normalize();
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
