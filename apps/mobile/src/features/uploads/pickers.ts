import { KeydayError } from '@keyday/shared'
import { getDocumentAsync } from 'expo-document-picker'
import * as ImagePicker from 'expo-image-picker'
import { throwUnreadablePhoto } from './resize-photo'

export interface PickedFile {
  uri: string
  name: string
  size?: number
}

function assertGranted({ granted }: ImagePicker.PermissionResponse, resource: string): void {
  if (granted) return
  throw new KeydayError(
    'permission-denied',
    `Keyday needs access to your ${resource} to add documents this way. Allow it in Settings, or choose a file instead.`,
  )
}

/** Resolves to the photo's URI, or to no URIs if the user cancels. */
export async function takePhoto(): Promise<string[]> {
  assertGranted(await ImagePicker.requestCameraPermissionsAsync(), 'camera')
  const { assets } = await ImagePicker.launchCameraAsync({
    cameraType: ImagePicker.CameraType.back,
  }).catch(throwUnreadablePhoto)
  return assets?.map(({ uri }) => uri) ?? []
}

export async function pickPhotos(): Promise<string[]> {
  assertGranted(await ImagePicker.requestMediaLibraryPermissionsAsync(), 'photos')
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
  }).catch(throwUnreadablePhoto)
  return assets?.map(({ uri }) => uri) ?? []
}

/** Offers every file type, because a valid file can have a wrong extension or none. */
export async function pickFiles(): Promise<PickedFile[]> {
  return (await getDocumentAsync({ base64: false })).assets ?? []
}
