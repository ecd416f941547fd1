import { randomBytes } from 'node:crypto'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import type { Page } from '@playwright/test'
import { TEST_FILES_DIRECTORY } from '../../emulator/test-environment'
import { getButton } from '../fixtures'

export const MEGABYTE = 1024 * 1024

interface TestFile {
  name: string
  mimeType: string
  buffer: Buffer
}

export function createPdf(name = 'scan.pdf', sizeBytes = 2048): TestFile {
  const header = Buffer.from('%PDF-1.7\n')
  const buffer = Buffer.concat([header, randomBytes(sizeBytes - header.length)])
  return { name, mimeType: 'application/pdf', buffer }
}

// A JPEG APP1 segment whose only EXIF tag is Orientation = 6 (rotate 90° clockwise).
const ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
)

/** Encodes a JPEG in the browser. `noiseRows` rows of random pixels make the file larger. */
export async function createPhoto(
  page: Page,
  { width = 300, height = 400, noiseRows = 1, isRotated = false },
): Promise<TestFile> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size)
      const context = canvas.getContext('2d', { alpha: false })!
      const noise = new ImageData(size.width, size.noiseRows)
      noise.data.set(noise.data.map(() => Math.random() * 256))
      context.putImageData(noise, 0, 0)
      return canvas.toDataURL('image/jpeg', 1)
    },
    { width, height, noiseRows },
  )
  const jpeg = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64')
  const segments = isRotated ? [jpeg.subarray(0, 2), ROTATION_SEGMENT, jpeg.subarray(2)] : [jpeg]
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer: Buffer.concat(segments) }
}

export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: string | TestFile | TestFile[],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ])
  await fileChooser.setFiles(files)
}

export async function dropFiles(page: Page, ...files: TestFile[]) {
  await page.evaluate(
    (droppedFiles) => {
      const dataTransfer = new DataTransfer()
      for (const { name, bytes } of droppedFiles)
        dataTransfer.items.add(new File([new Uint8Array(bytes)], name))
      window.dispatchEvent(new DragEvent('drop', { dataTransfer, cancelable: true }))
    },
    files.map(({ name, buffer }) => ({ name, bytes: [...buffer] })),
  )
}

export function readStoredFiles(closingId: string) {
  const directory = path.join(TEST_FILES_DIRECTORY, closingId)
  const fileNames = existsSync(directory) ? readdirSync(directory) : []
  return fileNames.map((fileName) => readFileSync(path.join(directory, fileName)))
}
