import { PDFDocument } from '@cantoo/pdf-lib'

const LETTER_WIDTH_POINTS = 612

/** Builds a PDF with one letter-width page for each JPEG, in order. */
export async function buildPdf(jpegs: Uint8Array[]): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create()
  for (const jpeg of jpegs) {
    const image = await pdf.embedJpg(jpeg)
    const size = image.scale(LETTER_WIDTH_POINTS / image.width)
    pdf.addPage([size.width, size.height]).drawImage(image, size)
  }
  return new Uint8Array(await pdf.save())
}
