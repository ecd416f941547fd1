import {
  type ClosingDocument,
  describeAnchor,
  formatTimeOrDate,
  getDocumentPath,
  isOverdue,
  joinDetails,
  type Party,
  PARTY_ROLE_LABELS,
  WAITING_ON_DATE_LABEL,
} from '@keyday/shared'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useUserLabel } from '../../shell'
import { Icon, IconTile, Pill, Row, useToday } from '../../ui'
import { ChaseButton } from '../chase/ChaseButton'
import { UploadRow } from '../uploads/UploadRow'
import { useDocumentUpload } from '../uploads/uploads-context'
import { describeFile, describeOwingParty } from './describe-document'
import { RequestDetail } from './RequestDetail'

interface DocumentRowProps {
  document: ClosingDocument
  parties: Party[]
  showsAnchor?: boolean
  isHighlighted?: boolean
  onChase: (document: ClosingDocument) => void
}

export function DocumentRow({
  document,
  parties,
  showsAnchor,
  isHighlighted,
  onChase,
}: DocumentRowProps): ReactNode {
  const today = useToday()
  const getUserLabel = useUserLabel()
  const upload = useDocumentUpload(document)
  const openDocument = (): void => router.push(getDocumentPath(document.closingId, document.id))
  if (upload) return <UploadRow upload={upload} onPress={openDocument} />

  const { status, anchorDate, requestedFromRole, uploadedBy, uploadedAt } = document
  const rowProps = { title: document.name, isHighlighted, onPress: openDocument }
  if (status === 'requested') {
    const dueDate = document.closingActive ? document.dueDate : null
    const source = showsAnchor
      ? joinDetails(describeOwingParty(document, parties), describeAnchor(document))
      : requestedFromRole && PARTY_ROLE_LABELS[requestedFromRole]
    return (
      <Row
        {...rowProps}
        detail={
          <RequestDetail
            text={joinDetails(source, anchorDate && !document.dueDate && WAITING_ON_DATE_LABEL)}
            dueDate={dueDate}
          />
        }
        leading={<IconTile name="document" tone={isOverdue(dueDate, today) ? 'late' : 'neutral'} />}
        trailingControl={<ChaseButton document={document} onPress={() => onChase(document)} />}
      />
    )
  }
  const isApproved = status === 'approved'
  return (
    <Row
      {...rowProps}
      detail={joinDetails(
        describeFile(document),
        uploadedBy &&
          uploadedAt !== null &&
          `${getUserLabel(uploadedBy)}, ${formatTimeOrDate(uploadedAt, today)}`,
      )}
      leading={
        <IconTile
          name={isApproved ? 'documentApproved' : 'document'}
          tone={isApproved ? 'accent' : 'info'}
        />
      }
      trailing={
        isApproved ? (
          <Icon name="forward" color="secondary" size={18} />
        ) : (
          <Pill label="Review" tone="info" icon="forward" />
        )
      }
    />
  )
}
