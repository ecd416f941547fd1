import {
  EMPTY_FILE_MESSAGE,
  FILE_FORMATS_MESSAGE,
  FILE_TOO_LARGE_MESSAGE,
  KeydayError,
  LIMITS,
  mimeTypeSchema,
} from '@keyday/shared'
import type { UploadFile } from '../../services/file-store'

const MIME_TYPE_SYNONYMS: Record<string, string> = {
  'image/heif': 'image/heic',
  'image/heic-sequence': 'image/heic',
  'image/heif-sequence': 'image/heic',
  'image/apng': 'image/png',
}
const FORMAT_NAMES: Record<string, string> = {
  docx: 'a Word file',
  xlsx: 'an Excel file',
  pptx: 'a PowerPoint file',
  cfb: 'a Word, Excel or Outlook file',
}
// PDF readers accept a header anywhere in this range, and scanners and mail gateways rely on it.
const PDF_HEADER_RANGE_BYTES = 1024

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.fileBytes)
    throw new KeydayError('invalid-argument', FILE_TOO_LARGE_MESSAGE)
}

function hasPdfHeader(bytes: Uint8Array): boolean {
  return /%PDF-\d\.\d/.test(String.fromCharCode(...bytes.subarray(0, PDF_HEADER_RANGE_BYTES)))
}

function describeFormat(extension: string | undefined): string {
  if (extension === undefined) return "This file's contents are not a PDF or a photo."
  return `This is ${FORMAT_NAMES[extension] ?? `a file in ${extension.toUpperCase()} format`}.`
}

/** Detects the type from `bytes`, because file names and the pickers' MIME types are unreliable. */
export async function validateFile(bytes: Uint8Array<ArrayBuffer>): Promise<UploadFile> {
  if (bytes.length === 0) throw new KeydayError('invalid-argument', EMPTY_FILE_MESSAGE)
  assertFileSize(bytes.length)
  // Imported on demand to keep the library out of the startup bundle.
  const { fileTypeFromBuffer } = await import('file-type/core')
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined)
  if (!detected && hasPdfHeader(bytes)) return { bytes, mimeType: 'application/pdf' }
  const mimeType = mimeTypeSchema.safeParse(
    detected && (MIME_TYPE_SYNONYMS[detected.mime] ?? detected.mime),
  ).data
  if (!mimeType)
    throw new KeydayError(
      'invalid-argument',
      `${describeFormat(detected?.ext)} ${FILE_FORMATS_MESSAGE}`,
    )
  return { bytes, mimeType }
}
