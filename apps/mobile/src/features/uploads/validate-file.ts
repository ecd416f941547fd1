import {
  EMPTY_FILE_MESSAGE,
  FILE_FORMATS_MESSAGE,
  FILE_TOO_LARGE_MESSAGE,
  KeydayError,
  LIMITS,
  mimeTypeSchema,
} from '@keyday/shared'
import { fileTypeFromBuffer } from 'file-type/core'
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

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.fileBytes)
    throw new KeydayError('invalid-argument', FILE_TOO_LARGE_MESSAGE)
}

function describeFormat(extension: string | undefined): string {
  if (extension === undefined) return "This file's contents are not a PDF or a photo."
  return `This is ${FORMAT_NAMES[extension] ?? `a file in ${extension.toUpperCase()} format`}.`
}

/** Detects the type from `bytes`, because file names and the pickers' MIME types are unreliable. */
export async function validateFile(bytes: Uint8Array<ArrayBuffer>): Promise<UploadFile> {
  if (bytes.length === 0) throw new KeydayError('invalid-argument', EMPTY_FILE_MESSAGE)
  assertFileSize(bytes.length)
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined)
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
