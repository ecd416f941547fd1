import { type ClosingDocument, formatInstant, KeydayError } from '@keyday/shared'
import type { ReactNode } from 'react'
import { useRuntime, useUserLabel } from '../../shell'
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
import { FilePreview } from './FilePreview'
import { openFile } from './open-file'

export function FileCard({
  document,
  fileKey,
}: {
  document: ClosingDocument
  fileKey: string
}): ReactNode {
  const { fileStore } = useRuntime()
  const today = useToday()
  const getUserLabel = useUserLabel()
  const opening = useAsyncAction()
  const { name, mimeType, uploadedBy, uploadedAt } = document
  const isImage = mimeType !== 'application/pdf'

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
        {fileStore && (
          <FilePreview
            fileStore={fileStore}
            fileKey={fileKey}
            name={name}
            isImage={isImage}
            onOpen={() => opening.run(openDocument)}
          />
        )}
      </Card>
      <ErrorNotice message={opening.error} />
      {!fileStore && <Notice message={NO_FILE_STORE_MESSAGE} />}
    </>
  )
}
