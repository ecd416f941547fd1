import { LIMITS } from '@keyday/shared'
import { expect, it } from 'vitest'
import { validateFile } from './validate-file'

function createBytes(header, sizeBytes = 4096) {
  const bytes = new Uint8Array(sizeBytes)
  bytes.set(Buffer.from(header, 'latin1'))
  return bytes
}

/** Builds a ZIP file's first entry, uncompressed. */
function createZipEntry(name, content) {
  const header = Buffer.alloc(30)
  header.write('PK\x03\x04', 'latin1')
  header.writeUInt32LE(content.length, 18)
  header.writeUInt32LE(content.length, 22)
  header.writeUInt16LE(name.length, 26)
  return header.toString('latin1') + name + content
}

const WORD_FILE = createZipEntry(
  '[Content_Types].xml',
  '<Override ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>',
)

it.each([
  ['a PDF', 'application/pdf', '%PDF-1.7'],
  ['a PDF after a byte order mark', 'application/pdf', '\xEF\xBB\xBF%PDF-1.4'],
  ['a PDF after blank lines', 'application/pdf', '\r\n\r\n%PDF-1.4'],
  ['a PDF after a print job header', 'application/pdf', '\x1B%-12345X@PJL JOB\n%PDF-2.0'],
  ['a JPEG', 'image/jpeg', '\xFF\xD8\xFF\xE1'],
  ['a PNG', 'image/png', `\x89PNG\r\n\x1A\n\0\0\0\rIHDR${'\0'.repeat(21)}IDAT`],
  ['an iPhone HEIC', 'image/heic', '\0\0\0\x18ftypheic'],
  ['a generic HEIF', 'image/heic', '\0\0\0\x18ftypmif1'],
  ['a HEIC sequence', 'image/heic', '\0\0\0\x18ftyphevc'],
])('accepts %s as %s', async (_, mimeType, header) => {
  const bytes = createBytes(header)
  expect(await validateFile(bytes)).toEqual({ bytes, mimeType })
})

it.each([
  ['a Word file', WORD_FILE, 'This is a Word file. Upload a PDF, JPEG, PNG or HEIC file.'],
  ['an old Office file', '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1', 'a Word, Excel or Outlook file'],
  ['a ZIP file that holds a PDF', createZipEntry('a.pdf', '%PDF-1.7'), 'a file in ZIP format'],
  ['a GIF', 'GIF89a', 'a file in GIF format'],
  ['a saved web page', '<!doctype html><title>Sign in</title>', 'not a PDF or a photo'],
  [
    'a PDF header past the first 1,024 bytes',
    `${' '.repeat(1024)}%PDF-1.7`,
    'not a PDF or a photo',
  ],
])('refuses %s with the cause', async (_, header, expected) => {
  await expect(validateFile(createBytes(header))).rejects.toThrow(expected)
})

it('refuses an empty file', async () => {
  await expect(validateFile(new Uint8Array())).rejects.toThrow('This file is empty.')
})

it('refuses a file that ends inside its signature', async () => {
  await expect(validateFile(createBytes('%P', 2))).rejects.toThrow('not a PDF or a photo')
})

it('accepts a file of exactly 25 MB', async () => {
  const { mimeType } = await validateFile(createBytes('%PDF-1.7', LIMITS.fileBytes))
  expect(mimeType).toBe('application/pdf')
})

it('refuses a file one byte over 25 MB', async () => {
  await expect(validateFile(createBytes('%PDF-1.7', LIMITS.fileBytes + 1))).rejects.toThrow(
    'File exceeds 25 MB',
  )
})
