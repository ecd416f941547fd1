import { KeydayError, LIMITS } from '@keyday/shared'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const JPEG_QUALITY = 0.75

export function throwUnreadablePhoto(): never {
  throw new KeydayError(
    'invalid-argument',
    "That photo can't be opened here. Add it on its own with Choose a file.",
  )
}

async function renderJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  // Rendering applies the EXIF orientation, which the picker's reported size may ignore.
  let image = await context.renderAsync()
  if (Math.max(image.width, image.height) > LIMITS.cameraImagePixels) {
    const longSide = image.width >= image.height ? 'width' : 'height'
    image = await context.resize({ [longSide]: LIMITS.cameraImagePixels }).renderAsync()
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  context.release()
  image.release()
  return result.uri
}

/** Resolves to the URI of an upright JPEG of at most 2,000 px on the long side. Never enlarges. */
export function resizePhoto(uri: string): Promise<string> {
  return renderJpeg(uri).catch(throwUnreadablePhoto)
}
