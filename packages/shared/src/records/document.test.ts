import { expect, it } from 'vitest'
import { parseInput } from '../parse-input'
import { storedFileSchema } from './document'

const file = {
  fileKey: 'closing/survey.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 25 * 1024 * 1024,
}

it('accepts a file of exactly 25 MB', () => {
  expect(parseInput(storedFileSchema, file)).toEqual(file)
})

it.each([
  [{ sizeBytes: file.sizeBytes + 1 }, 'File exceeds 25 MB'],
  [{ sizeBytes: 0 }, 'This file is empty.'],
  [{ mimeType: 'image/gif' }, 'Upload a PDF, JPEG, PNG or HEIC file.'],
  [{ fileKey: 'closing/../other.pdf' }, 'That file is not valid.'],
])('rejects a file with %j', (fields, message) => {
  expect(() => parseInput(storedFileSchema, { ...file, ...fields })).toThrow(message)
})
