import { type ReactNode, useEffect, useState } from 'react'
import { Image } from 'react-native'
import type { FileStore } from '../../services/file-store'
import { createThemedStyles } from '../../theme/theme'
import { DetailText, Icon, type PressHandler, Touchable } from '../../ui'
import { PdfPreview } from './PdfPreview'

interface FilePreviewProps {
  fileStore: FileStore
  fileKey: string
  name: string
  isImage: boolean
  onOpen: PressHandler
}

export function FilePreview({
  fileStore,
  fileKey,
  name,
  isImage,
  onOpen,
}: FilePreviewProps): ReactNode {
  const styles = useStyles()
  const [url, setUrl] = useState<string | null>(null)
  useEffect(() => {
    // The inline preview is optional. `onOpen` reports any failure.
    fileStore.getUrl(fileKey).then(setUrl, () => {})
  }, [fileStore, fileKey])

  const title = `Preview of ${name}`
  const placeholder = (
    <Touchable onPress={onOpen} style={styles.placeholder}>
      <Icon name={isImage ? 'photo' : 'document'} color="outline" size={44} />
      <DetailText>View the file</DetailText>
    </Touchable>
  )
  if (url === null) return placeholder
  if (!isImage) return <PdfPreview url={url} title={title} fallback={placeholder} />
  return (
    <Image
      aria-label={title}
      source={{ uri: url }}
      resizeMode="contain"
      onError={() => setUrl(null)}
      style={styles.image}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    height: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: colors.field,
    outlineOffset: -2,
  },
  image: { height: 320, backgroundColor: colors.field },
}))
