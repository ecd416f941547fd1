// An expo-image-manipulator that tracks only dimensions, and stores them in a JPEG header.
import { File } from 'expo-file-system'
import { createJpeg, readJpegSize, writeCacheFile } from '../support/files'

export const SaveFormat = { JPEG: 'jpeg' }

function createImage(size) {
  return {
    ...size,
    saveAsync: async () => ({ ...size, uri: writeCacheFile(createJpeg(size)) }),
    release() {},
  }
}

function manipulate(uri) {
  let size = readJpegSize(new File(uri).bytesSync())
  const context = {
    resize({ width, height }) {
      const aspectRatio = size.width / size.height
      size = {
        width: width ?? Math.round(height * aspectRatio),
        height: height ?? Math.round(width / aspectRatio),
      }
      return context
    },
    renderAsync: async () => createImage(size),
    release() {},
  }
  return context
}

export const ImageManipulator = { manipulate }
