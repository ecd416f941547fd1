import { PDFDocument } from '@cantoo/pdf-lib'
import { isPng } from './is-png'

const LETTER_WIDTH_POINTS = 612

/** Builds a PDF with one letter-width page for each JPEG or PNG, in order. */
export async function buildPdf(photos: Uint8Array[]): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create()
  for (const photo of photos) {
    const image = await (isPng(photo) ? pdf.embedPng(photo) : pdf.embedJpg(photo))
    const size = image.scale(LETTER_WIDTH_POINTS / image.width)
    pdf.addPage([size.width, size.height]).drawImage(image, size)
  }
  return new Uint8Array(await pdf.save())
}
