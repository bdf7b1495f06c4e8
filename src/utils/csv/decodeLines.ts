import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { RejectionError } from './rejection';

const CHUNK_BYTE_COUNT = 16 * 1024;
/** Workbooks, archives and images have a NUL this early. A later one can be padding in a cell. */
const SIGNATURE_LENGTH = 32;
const MAXIMUM_LINE_LENGTH = 64 * 1024;

export interface LineBatch {
  /** Whole lines, separated by \n. */
  text: string;
  /** The fraction of the bytes decoded so far. */
  progress: number;
}

/** Decodes UTF-8, or UTF-16 with a byte order mark, a few kilobytes at a time. */
export function* decodeLines(bytes: Uint8Array): Generator<LineBatch, void, void> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  let partialLine = '';

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = Math.min(offset + CHUNK_BYTE_COUNT, bytes.length);
    const isLastChunk = endOffset === bytes.length;
    const chunk = decoder.decode(bytes.subarray(offset, endOffset), { stream: !isLastChunk });
    if (offset === 0 && chunk.slice(0, SIGNATURE_LENGTH).includes('\0'))
      throw new RejectionError({ cause: 'binary-file' });

    // A CRLF that spans two chunks becomes a blank line, which is ignored.
    const text = partialLine + chunk.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
    const endIndex = isLastChunk ? text.length : text.lastIndexOf('\n') + 1;
    partialLine = text.slice(endIndex);
    if (partialLine.length > MAXIMUM_LINE_LENGTH)
      throw new RejectionError({ cause: 'line-too-long' });
    yield { text: text.slice(0, endIndex), progress: endOffset / bytes.length };
  }
}
