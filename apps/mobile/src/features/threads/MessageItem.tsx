import type { AssistantRequest, Message, MessageLink } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { Button, Card, CardBody, ErrorNotice, Icon, type IconName, IconTile, Row } from '../../ui'
import type { ClosingRecord } from '../closings/use-closing-record'
import { DraftCard } from '../drafts/DraftCard'
import { Paragraphs } from '../drafts/Paragraphs'
import { MessageFrame, UserMessage } from './MessageFrame'

const LINK_ICONS: Record<MessageLink['kind'], IconName> = {
  keyDate: 'flag',
  task: 'checklist',
  document: 'document',
  party: 'person',
  side: 'team',
}
const COLLAPSED_LINK_COUNT = 5

export interface MessageHandlers {
  onOpenLink: (link: MessageLink) => void
  onRetry: (request: AssistantRequest, runId: string) => unknown
}

function MessageLinks({
  links,
  startsExpanded,
  onOpenLink,
}: { links: MessageLink[]; startsExpanded: boolean } & Pick<
  MessageHandlers,
  'onOpenLink'
>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(startsExpanded)
  const shownLinks = isExpanded ? links : links.slice(0, COLLAPSED_LINK_COUNT)
  return (
    <Card>
      {shownLinks.map((link) => (
        <Row
          key={`${link.kind}:${link.targetId}`}
          title={link.label}
          titleColor={link.isLate ? 'late' : 'text'}
          detail={link.detail}
          leading={
            <IconTile name={LINK_ICONS[link.kind]} tone={link.isLate ? 'late' : 'neutral'} />
          }
          trailing={<Icon name="forward" color="secondary" size={18} />}
          onPress={() => onOpenLink(link)}
        />
      ))}
      {shownLinks.length < links.length && (
        <Button
          variant="plain"
          label={`Show all ${links.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  )
}

interface MessageItemProps extends MessageHandlers {
  record: ClosingRecord
  message: Message
  isNewest: boolean
}

export function MessageItem({
  record,
  message,
  isNewest,
  onOpenLink,
  onRetry,
}: MessageItemProps): ReactNode {
  const { userId, createdAt, body, links } = message
  if (message.author === 'user')
    return (
      <UserMessage
        userId={userId}
        createdAt={createdAt}
        body={body}
        isNote={message.kind === 'note'}
      />
    )
  return (
    <MessageFrame userId={null} createdAt={createdAt}>
      {message.kind === 'draft' && <DraftCard record={record} draft={message} />}
      {message.kind === 'error' && (
        <ErrorNotice
          message={body}
          action={{ label: 'Retry', onPress: () => onRetry(message.request, message.id) }}
        />
      )}
      {message.kind === 'text' && (
        <Card>
          <CardBody>
            <Paragraphs text={body} />
          </CardBody>
        </Card>
      )}
      {links.length > 0 && (
        <MessageLinks links={links} startsExpanded={isNewest} onOpenLink={onOpenLink} />
      )}
    </MessageFrame>
  )
}
