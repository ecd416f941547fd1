import { type ClosingDocument, formatInstant, KeydayError } from '@keyday/shared'
import { type ReactNode, useEffect, useState } from 'react'
import { Image } from 'react-native'
import { useRuntime, useUserLabel } from '../../shell'
import { createThemedStyles } from '../../theme/theme'
import {
  Button,
  Card,
  ErrorNotice,
  IconTile,
  Notice,
  Row,
  useAsyncAction,
  useToday,
} from '../../ui'
import { NO_FILE_STORE_MESSAGE } from '../uploads/uploads-context'
import { describeFile } from './describe-document'
import { openFile } from './open-file'

export function FileCard({
  document,
  fileKey,
}: {
  document: ClosingDocument
  fileKey: string
}): ReactNode {
  const styles = useStyles()
  const { fileStore } = useRuntime()
  const today = useToday()
  const getUserLabel = useUserLabel()
  const opening = useAsyncAction()
  const [imageUrl, setImageUrl] = useState<string | null>(null)
  const { name, mimeType, uploadedBy, uploadedAt } = document
  const isImage = mimeType !== 'application/pdf'

  useEffect(() => {
    // The inline preview is optional. Open reports any failure.
    if (isImage) fileStore?.getUrl(fileKey).then(setImageUrl, () => {})
  }, [fileStore, fileKey, isImage])

  async function openDocument(): Promise<void> {
    const url = await fileStore?.getUrl(fileKey).catch(() => null)
    if (!url)
      throw new KeydayError('unavailable', "This file isn't available on this device right now.")
    await openFile(url, mimeType)
  }

  return (
    <>
      <Card>
        <Row
          title={describeFile(document)}
          detail={
            uploadedBy &&
            uploadedAt !== null &&
            `${getUserLabel(uploadedBy)} uploaded it, ${formatInstant(uploadedAt, today)}`
          }
          leading={<IconTile name={isImage ? 'photo' : 'document'} tone="info" />}
          trailingControl={
            fileStore && (
              <Button
                variant="tinted"
                icon="open"
                label="Open"
                isBusy={opening.isPending}
                onPress={() => opening.run(openDocument)}
              />
            )
          }
        />
        {imageUrl !== null && (
          <Image
            aria-label={`Preview of ${name}`}
            source={{ uri: imageUrl }}
            resizeMode="contain"
            onError={() => setImageUrl(null)}
            style={styles.preview}
          />
        )}
      </Card>
      <ErrorNotice message={opening.error} />
      {!fileStore && <Notice message={NO_FILE_STORE_MESSAGE} />}
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  preview: { height: 320, backgroundColor: colors.field },
}))
