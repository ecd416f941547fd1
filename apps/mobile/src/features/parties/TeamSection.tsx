import {
  canManageClosing,
  describeManagers,
  getStreet,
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
import { useExitClosing } from '../closings/use-exit-closing'
import { describeMemberRemoval } from './describe-member-removal'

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
  const { user } = useActiveSession()
  const callServer = useCallServer()
  const exitClosing = useExitClosing()
  const { id: closingId, address } = record.closing
  const street = getStreet(address)
  const isSelf = member.id === user.id

  function removeMember(): Promise<void> {
    return callServer('updateTeam', { closingId, addUserIds: [], removeUserIds: [member.id] })
  }

  function leaveClosing(): Promise<void> {
    return exitClosing({
      run: removeMember,
      pendingMessage: `Leaving ${street}…`,
      successMessage: `You left ${street}`,
      failureMessage: `Couldn't leave ${street}.`,
    })
  }

  return (
    <ConfirmSheet
      title={isSelf ? 'Leave the team?' : `Remove ${member.name}?`}
      message={describeMemberRemoval(member, record.tasks, isSelf)}
      submitLabel={isSelf ? 'Leave team' : 'Remove from team'}
      isDestructive
      onConfirm={isSelf && user.role !== 'owner' ? leaveClosing : removeMember}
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
