import { FILE_EXTENSIONS, type MimeType } from '@keyday/shared'
import { nanoid } from 'nanoid/non-secure'

export function createFileKey(closingId: string, mimeType: MimeType): string {
  return `${closingId}/file-${nanoid()}.${FILE_EXTENSIONS[mimeType]}`
}
