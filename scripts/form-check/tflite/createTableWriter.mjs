import { Builder, SIZEOF_INT } from 'flatbuffers';

// TFLite's schema requires this of a buffer's data.
const ALIGNMENT_BYTES = 16;

/** Builds a FlatBuffer from its end. Each `write` function returns an offset from that end. */
export function createTableWriter() {
  const builder = new Builder();

  function writeArray({ buffer, byteOffset, byteLength, length, BYTES_PER_ELEMENT }) {
    builder.startVector(BYTES_PER_ELEMENT, length, ALIGNMENT_BYTES);
    for (const byte of new Int8Array(buffer, byteOffset, byteLength).toReversed())
      builder.writeInt8(byte);
    return builder.endVector();
  }

  function writeOffsets(offsets) {
    builder.startVector(SIZEOF_INT, offsets.length, SIZEOF_INT);
    for (const offset of offsets.toReversed()) builder.addOffset(offset);
    return builder.endVector();
  }

  /** Each of `fields` is `[index, type, value]`, where `type` is 'Int8', 'Int32' or 'Offset'. */
  function writeTable(fields) {
    builder.startObject(Math.max(...fields.map(([index]) => index)) + 1);
    for (const [index, type, value = 0] of fields) builder[`addField${type}`](index, value, 0);
    return builder.endObject();
  }

  function finishFile(rootOffset, fileIdentifier) {
    builder.finish(rootOffset, fileIdentifier);
    return builder.asUint8Array();
  }

  const writeString = (text) => builder.createString(text);
  return { writeArray, writeOffsets, writeString, writeTable, finishFile };
}
