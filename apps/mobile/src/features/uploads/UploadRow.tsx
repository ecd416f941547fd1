import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, DetailText, IconButton, IconTile, ProgressBar, Row, VStack } from '../../ui'
import { formatProgress } from '../documents/describe-document'
import type { Upload } from './upload-store'
import { useUploadStore } from './uploads-context'

export function UploadRow({
  upload,
  onPress,
}: {
  upload: Upload
  onPress?: () => void
}): ReactNode {
  const uploadStore = useUploadStore()
  const { target, file, status, sentBytes, error } = upload
  return (
    <Row
      title={target.name}
      onPress={status === 'refused' ? onPress : undefined}
      leading={<IconTile name={error ? 'warning' : 'upload'} tone={error ? 'late' : 'accent'} />}
      trailingControl={
        <>
          {status === 'failed' && (
            <Button
              variant="tinted"
              label="Retry"
              needsConnection
              onPress={() => uploadStore?.runUpload(upload)}
            />
          )}
          <IconButton
            icon="close"
            label={`${status === 'refused' ? 'Dismiss' : 'Cancel upload'}: ${target.name}`}
            disabled={status === 'attaching'}
            onPress={() => uploadStore?.cancelUpload(upload)}
          />
        </>
      }
    >
      {error ? (
        <DetailText role="alert" color="late">
          {error}
        </DetailText>
      ) : (
        <VStack gap={3} style={styles.progress}>
          <ProgressBar label="Upload progress" value={sentBytes} total={file.bytes.length} />
          <DetailText>{formatProgress(sentBytes, file.bytes.length)}</DetailText>
        </VStack>
      )}
    </Row>
  )
}

const styles = StyleSheet.create({ progress: { paddingTop: 4 } })
