import { read, stat } from '@dr.pogodin/react-native-fs';

export const CHUNK_BYTES = 1_000_000;
const MAX_CONTINUATION_BYTES = 3;

/** The first byte offset at or after `offset` that is not inside a UTF-8 sequence. At most `fileSize`. */
async function findCharacterBoundary(path: string, offset: number, fileSize: number): Promise<number> {
  if (offset >= fileSize) return fileSize;
  // The library's `ascii` encoding maps each byte to the character with the same code.
  const bytes = await read(path, MAX_CONTINUATION_BYTES, offset, 'ascii');
  const [continuationBytes = ''] = /^[\x80-\xbf]+/.exec(bytes) ?? [];
  return offset + continuationBytes.length;
}

/**
 * Reads a UTF-8 file in chunks. The library's `readFile` holds several base64 copies of the whole file in
 * Android's Java heap, so a large backup would crash the app with an OutOfMemoryError.
 */
export async function readTextFile(path: string): Promise<string> {
  const { size } = await stat(path);
  const chunks: string[] = [];
  let startOffset = 0;
  while (startOffset < size) {
    const endOffset = await findCharacterBoundary(path, startOffset + CHUNK_BYTES, size);
    chunks.push(await read(path, endOffset - startOffset, startOffset, 'utf8'));
    startOffset = endOffset;
  }
  return chunks.join('');
}
