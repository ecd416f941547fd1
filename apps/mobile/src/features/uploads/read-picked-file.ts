import { KeydayError } from '@keyday/shared'
import type { UploadFile } from '../../services/file-store'
import type { PickedFile } from './pickers'
import { readFileBytes } from './read-file-bytes'
import { assertFileSize, validateFile } from './validate-file'

export async function readPickedFile({
  uri,
  size = 0,
}: Pick<PickedFile, 'uri' | 'size'>): Promise<UploadFile> {
  // Checked first, so that a file of gigabytes is never read into memory.
  assertFileSize(size)
  const bytes = await readFileBytes(uri).catch(() => {
    throw new KeydayError(
      'invalid-argument',
      "That can't be read. Check that it is a file, not a folder, and is saved on this device.",
    )
  })
  return validateFile(bytes)
}
