import { KeydayError, LIMITS } from '@keyday/shared'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { isPng } from './is-png'
import { readFileBytes } from './read-file-bytes'

const JPEG_QUALITY = 0.75

export function throwUnreadablePhoto(): never {
  throw new KeydayError(
    'invalid-argument',
    "That photo can't be opened here. Add it on its own with Choose a file.",
  )
}

async function renderPhoto(uri: string, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  // Rendering applies the EXIF orientation, which the picker's reported size may ignore.
  let image = await context.renderAsync()
  if (Math.max(image.width, image.height) > LIMITS.cameraImagePixels) {
    const longSide = image.width >= image.height ? 'width' : 'height'
    image.release()
    image = await context.resize({ [longSide]: LIMITS.cameraImagePixels }).renderAsync()
  }
  const result = await image.saveAsync({ format, compress: JPEG_QUALITY })
  context.release()
  image.release()
  return result.uri
}

/** Resolves to the URI of an upright image of at most 2,000 px on the long side. Never enlarges. */
export function resizePhoto(uri: string, format = SaveFormat.JPEG): Promise<string> {
  return renderPhoto(uri, format).catch(throwUnreadablePhoto)
}

/** Like `resizePhoto`, but a PNG stays a PNG, because JPEG turns transparent pixels black. */
export async function resizeSavedPhoto(uri: string): Promise<string> {
  const bytes = await readFileBytes(uri).catch(throwUnreadablePhoto)
  return resizePhoto(uri, isPng(bytes) ? SaveFormat.PNG : SaveFormat.JPEG)
}
