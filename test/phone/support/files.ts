import { randomUUID } from 'node:crypto'
import { File, Paths } from 'expo-file-system'

// The start-of-image marker and a three-channel frame header, whose dimensions are zero.
const JPEG_HEADER = 'ffd8ffc00011080000000003011100021101031101'
const HEIGHT_OFFSET = 7
const WIDTH_OFFSET = 9

export function createJpeg({ width, height }) {
  const bytes = Buffer.from(JPEG_HEADER, 'hex')
  bytes.writeUInt16BE(height, HEIGHT_OFFSET)
  bytes.writeUInt16BE(width, WIDTH_OFFSET)
  return bytes
}

export function readJpegSize(bytes) {
  const buffer = Buffer.from(bytes)
  return { width: buffer.readUInt16BE(WIDTH_OFFSET), height: buffer.readUInt16BE(HEIGHT_OFFSET) }
}

/** Writes to expo-file-system's in-memory mock and returns the file's URI. */
export function writeCacheFile(bytes) {
  const file = new File(Paths.cache, randomUUID())
  file.create()
  file.write(new Uint8Array(bytes))
  return file.uri
}
