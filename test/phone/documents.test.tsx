import { PDFDocument } from '@cantoo/pdf-lib'
import { screen } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker'
import { shareAsync } from 'expo-sharing'
import { openBrowserAsync } from 'expo-web-browser'
import { Linking, Platform } from 'react-native'
import { createDeviceFileStore } from '../../dev/services/device-file-store'
import { writeWithoutSnapshot } from './mocks/firestore'
import { handleCallable } from './mocks/functions'
import { createJpeg, readJpegSize, writeCacheFile } from './support/files'
import { pressButton } from './support/interactions'
import { DENIED_PERMISSION, GRANTED_PERMISSION, launchApp } from './support/launch-app'
import { RECEIVED_DOCUMENT_PATH, REQUESTED_DOCUMENT_PATH } from './support/workspace'

jest.mock('expo-document-picker')
jest.mock('expo-image-picker')
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }))

const PDF_BYTES = new Uint8Array(Buffer.from('%PDF-1.7\n%%EOF\n'))
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')
const fileStore = createDeviceFileStore()

function createPickerResult(bytes, fields = {}) {
  return {
    canceled: false,
    assets: [{ uri: writeCacheFile(bytes), name: 'scan', size: bytes.length, ...fields }],
  }
}

async function openUploadSheet(services) {
  await launchApp(REQUESTED_DOCUMENT_PATH, services)
  await pressButton('Upload')
}

async function readAttachedFile() {
  expect(handleCallable.mock.calls).toEqual([['attachFile', expect.anything()]])
  const [, { file }] = handleCallable.mock.lastCall
  return { ...file, bytes: await new File(await fileStore.getUrl(file.fileKey)).bytes() }
}

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION)
  requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION)
})

describe('camera', () => {
  test.each([
    [
      { width: 4032, height: 3024 },
      { width: 2000, height: 1500 },
    ],
    [
      { width: 3024, height: 4032 },
      { width: 1500, height: 2000 },
    ],
    [
      { width: 1200, height: 900 },
      { width: 1200, height: 900 },
    ],
  ])('a photo of %j is stored at %j', async (size, expectedSize) => {
    launchCameraAsync.mockResolvedValue(createPickerResult(createJpeg(size)))
    await openUploadSheet()

    await pressButton('Take a photo')
    await pressButton('Upload')

    expect(readJpegSize((await readAttachedFile()).bytes)).toEqual(expectedSize)
  })

  test('two photos become one PDF', async () => {
    launchCameraAsync.mockResolvedValue(
      createPickerResult(createJpeg({ width: 900, height: 1200 })),
    )
    await openUploadSheet()

    await pressButton('Take a photo')
    await pressButton('Add a page')
    await pressButton('Upload')

    const pdf = await PDFDocument.load((await readAttachedFile()).bytes)
    expect(pdf.getPageCount()).toBe(2)
  })

  if (Platform.OS === 'ios') {
    test('the sheet does not cover the open camera', async () => {
      launchCameraAsync.mockReturnValue(new Promise(() => {}))
      await openUploadSheet()

      await pressButton('Take a photo')

      expect(screen.queryByText('Take a photo')).toBeNull()
    })
  }
})

describe('pickers', () => {
  test('a HEIC photo is identified by its bytes, not by the reported type', async () => {
    launchImageLibraryAsync.mockResolvedValue(
      createPickerResult(HEIC_BYTES, { mimeType: 'image/jpeg' }),
    )
    await openUploadSheet()

    await pressButton('Choose photos')

    expect((await readAttachedFile()).mimeType).toBe('image/heic')
  })

  test('a 30 MB file is refused', async () => {
    getDocumentAsync.mockResolvedValue(createPickerResult(PDF_BYTES, { size: 30 * 1024 * 1024 }))
    await openUploadSheet()

    await pressButton('Choose a file')

    expect(screen.getByText(/File exceeds 25 MB/)).toBeOnTheScreen()
    expect(handleCallable).not.toHaveBeenCalled()
  })
})

describe.each([
  ['camera', 'Take a photo', requestCameraPermissionsAsync],
  ['photos', 'Choose photos', requestMediaLibraryPermissionsAsync],
])('with %s access denied', (resource, buttonName, requestPermission) => {
  beforeEach(async () => {
    requestPermission.mockResolvedValue(DENIED_PERMISSION)
    await openUploadSheet()
    await pressButton(buttonName)
  })

  test('the sheet explains why and links to Settings', async () => {
    await pressButton('Open Settings')

    expect(screen.getByText(`needs access to your ${resource}`, { exact: false })).toBeOnTheScreen()
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  test('the file picker still works', async () => {
    getDocumentAsync.mockResolvedValue(createPickerResult(PDF_BYTES))

    await pressButton('Choose a file')

    expect(await readAttachedFile()).toMatchObject({
      mimeType: 'application/pdf',
      bytes: PDF_BYTES,
    })
  })
})

describe('opening a file', () => {
  test('a local file opens in the share sheet', async () => {
    const fileKey = await fileStore.put('larkspur', {
      bytes: PDF_BYTES,
      mimeType: 'application/pdf',
    })
    writeWithoutSnapshot('closings/larkspur/documents/survey', { fileKey })
    await launchApp(RECEIVED_DOCUMENT_PATH)

    await pressButton('Open')

    expect(shareAsync).toHaveBeenCalledWith(await fileStore.getUrl(fileKey), {
      mimeType: 'application/pdf',
    })
  })

  test('a hosted file opens in the in-app browser', async () => {
    const url = 'https://files.example/survey.pdf'
    await launchApp(RECEIVED_DOCUMENT_PATH, {
      fileStore: { ...fileStore, getUrl: async () => url },
    })

    await pressButton('Open')

    expect(openBrowserAsync.mock.lastCall[0]).toBe(url)
  })

  test('a file that another device stored is reported as unavailable', async () => {
    await launchApp(RECEIVED_DOCUMENT_PATH)

    await pressButton('Open')

    expect(screen.getByText(/isn't available on this device/)).toBeOnTheScreen()
  })
})

describe('with no FileStore', () => {
  test('the upload sheet says that storage is not set up', async () => {
    await openUploadSheet({ fileStore: null })

    expect(screen.getByText(/File storage is not set up/)).toBeOnTheScreen()
    expect(screen.queryByText('Take a photo')).toBeNull()
  })

  test('a received document says that storage is not set up', async () => {
    await launchApp(RECEIVED_DOCUMENT_PATH, { fileStore: null })

    expect(screen.getByText(/File storage is not set up/)).toBeOnTheScreen()
    expect(screen.queryByText('Open')).toBeNull()
  })
})
