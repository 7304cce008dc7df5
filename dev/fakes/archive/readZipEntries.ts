import { strFromU8 } from 'fflate';
import { getFileSize, type StreamingFileStore } from '../StreamingFileStore';

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  crc: number;
  compressedBytes: number;
  uncompressedBytes: number;
  localHeaderOffset: number;
}

// Offsets and signatures come from sections 4.3.7, 4.3.12 and 4.3.16 of PKWARE's APPNOTE.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;

async function readView(files: StreamingFileStore, uri: string, start: number, end: number) {
  const bytes = await files.readRange(uri, start, end);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readCentralDirectory(files: StreamingFileStore, zipUri: string): Promise<DataView> {
  const sizeBytes = await getFileSize(files, zipUri);
  const tailStart = Math.max(0, sizeBytes - END_RECORD_BYTES - MAX_COMMENT_BYTES);
  const tail = await readView(files, zipUri, tailStart, sizeBytes);
  for (let offset = tail.byteLength - END_RECORD_BYTES; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue;
    const start = tail.getUint32(offset + 16, true);
    const end = start + tail.getUint32(offset + 12, true);
    if (end <= sizeBytes) return readView(files, zipUri, start, end);
  }
  throw new Error(`${zipUri} has no central directory.`);
}

export async function readZipEntries(files: StreamingFileStore, zipUri: string): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(files, zipUri);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.byteLength;) {
    const readUint16 = (fieldOffset: number) => directory.getUint16(offset + fieldOffset, true);
    const readUint32 = (fieldOffset: number) => directory.getUint32(offset + fieldOffset, true);
    if (readUint32(0) !== CENTRAL_HEADER_SIGNATURE) throw new Error(`${zipUri} has a corrupt header.`);
    const nameStart = directory.byteOffset + offset + CENTRAL_HEADER_BYTES;
    entries.push({
      name: strFromU8(new Uint8Array(directory.buffer, nameStart, readUint16(28))),
      isDeflated: readUint16(10) !== 0,
      crc: readUint32(16),
      compressedBytes: readUint32(20),
      uncompressedBytes: readUint32(24),
      localHeaderOffset: readUint32(42),
    });
    offset += CENTRAL_HEADER_BYTES + readUint16(28) + readUint16(30) + readUint16(32);
  }
  return entries;
}

export async function readDataOffset(files: StreamingFileStore, zipUri: string, entry: ZipEntry) {
  const headerEnd = entry.localHeaderOffset + LOCAL_HEADER_BYTES;
  const header = await readView(files, zipUri, entry.localHeaderOffset, headerEnd);
  return headerEnd + header.getUint16(26, true) + header.getUint16(28, true);
}
