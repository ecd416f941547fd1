import { PDFDocument } from '@cantoo/pdf-lib'
import { expect, it } from 'vitest'
import { buildPdf } from './build-pdf'

// 2 × 1 transparent pixels.
const PNG = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAYAAAD0In+KAAAAC0lEQVQI12NggAIAAAkAAWMqFg0AAAAASUVORK5CYII=',
    'base64',
  ),
)
// The headers of a JPEG of 1 × 2 pixels.
const JPEG = Uint8Array.from(Buffer.from('ffd8ffc00011080002000103011100021100031100ffd9', 'hex'))

it("makes one letter-width page for each photo, in order and at the photo's aspect ratio", async () => {
  const pdf = await PDFDocument.load(await buildPdf([JPEG, PNG]))
  expect(pdf.getPages().map((page) => page.getSize())).toEqual([
    { width: 612, height: 1224 },
    { width: 612, height: 306 },
  ])
})

it("keeps a PNG's transparency", async () => {
  expect(Buffer.from(await buildPdf([PNG])).toString('latin1')).toContain('/SMask')
})
