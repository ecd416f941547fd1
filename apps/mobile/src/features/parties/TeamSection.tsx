import {
  canManageClosing,
  describeManagers,
  formatCount,
  joinDetails,
  type User,
  USER_ROLE_LABELS,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useActiveSession, useCallServer, useWorkspaceUsers } from '../../shell'
import {
  Avatar,
  Button,
  Card,
  CardBody,
  CheckRow,
  ConfirmSheet,
  DetailText,
  FormSheet,
  IconButton,
  Row,
  Section,
  Text,
  toggleValue,
} from '../../ui'
import type { ClosingRecord, RecordSheetProps } from '../closings/use-closing-record'

function AddMembersSheet({ record: { closing }, onClose }: RecordSheetProps): ReactNode {
  const callServer = useCallServer()
  const candidates = useWorkspaceUsers().filter(
    ({ id, active }) => active && !closing.memberIds.includes(id),
  )
  const [addUserIds, setAddUserIds] = useState<string[]>([])
  return (
    <FormSheet
      title="Add to the team"
      submitLabel="Add to team"
      isSubmitDisabled={addUserIds.length === 0}
      onSubmit={() =>
        callServer('updateTeam', { closingId: closing.id, addUserIds, removeUserIds: [] }).then(
          onClose,
        )
      }
      onClose={onClose}
    >
      {candidates.length === 0 && (
        <Text>Everyone in the workspace is already on this closing.</Text>
      )}
      <Card>
        {candidates.map(({ id, name, role }) => (
          <CheckRow
            key={id}
            title={name}
            detail={USER_ROLE_LABELS[role]}
            isChecked={addUserIds.includes(id)}
            onChange={(isChecked) => setAddUserIds(toggleValue(addUserIds, id, isChecked))}
          />
        ))}
      </Card>
    </FormSheet>
  )
}

function RemoveMemberSheet({
  record,
  member,
  onClose,
}: RecordSheetProps & { member: User }): ReactNode {
  const callServer = useCallServer()
  const openTaskCount = record.tasks.filter(
    ({ done, assigneeId }) => !done && assigneeId === member.id,
  ).length
  const access =
    member.role === 'owner'
      ? 'As the workspace owner, they can still see this closing.'
      : 'They lose access to this closing at once.'
  return (
    <ConfirmSheet
      title={`Remove ${member.name}?`}
      message={
        openTaskCount > 0
          ? `${access} Their ${formatCount(openTaskCount, 'open task')} will become unassigned.`
          : access
      }
      submitLabel="Remove from team"
      isDestructive
      onConfirm={() =>
        callServer('updateTeam', {
          closingId: record.closing.id,
          addUserIds: [],
          removeUserIds: [member.id],
        })
      }
      onClose={onClose}
    />
  )
}

export function TeamSection({ record }: { record: ClosingRecord }): ReactNode {
  const { user } = useActiveSession()
  const members = useWorkspaceUsers().filter(({ id }) => record.closing.memberIds.includes(id))
  const [isAdding, setIsAdding] = useState(false)
  const [removedMember, setRemovedMember] = useState<User | null>(null)
  const canManage = canManageClosing(user, record.closing)
  return (
    <>
      <Section
        title="Team"
        count={record.closing.memberIds.length}
        action={
          canManage && (
            <Button
              variant="plain"
              label="Add teammate"
              needsConnection
              onPress={() => setIsAdding(true)}
            />
          )
        }
      >
        {members.map((member) => (
          <Row
            key={member.id}
            title={member.name}
            detail={joinDetails(
              USER_ROLE_LABELS[member.role],
              member.id === user.id && 'You',
              !member.active && 'Deactivated',
            )}
            leading={<Avatar name={member.name} />}
            trailingControl={
              canManage &&
              members.length > 1 && (
                <IconButton
                  icon="close"
                  label={`Remove ${member.name} from the team`}
                  needsConnection
                  onPress={() => setRemovedMember(member)}
                />
              )
            }
          />
        ))}
        {!canManage && (
          <CardBody>
            <DetailText>{describeManagers('change its team')}</DetailText>
          </CardBody>
        )}
      </Section>
      {isAdding && <AddMembersSheet record={record} onClose={() => setIsAdding(false)} />}
      {removedMember && (
        <RemoveMemberSheet
          record={record}
          member={removedMember}
          onClose={() => setRemovedMember(null)}
        />
      )}
    </>
  )
}
