import { CALLABLES, joinDetails, type User, USER_ROLE_LABELS } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { AppScreen, useActiveSession, useCallServer, useWorkspaceView } from '../../shell'
import {
  Avatar,
  Button,
  CardList,
  FormSheet,
  FormTextField,
  Icon,
  IconButton,
  Row,
  useSchemaForm,
} from '../../ui'
import { NotFoundScreen } from '../navigation/NotFoundScreen'
import { AddMemberSheet } from './AddMemberSheet'
import { EditMemberSheet } from './EditMemberSheet'

function RenameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const callServer = useCallServer()
  const form = useSchemaForm(CALLABLES.renameWorkspace, { name })
  return (
    <FormSheet
      title="Rename workspace"
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit((input) => callServer('renameWorkspace', input).then(onClose))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormTextField
          name="name"
          label="Workspace name"
          hint="Drafts are signed with this name."
          autoFocus
        />
      </FormProvider>
    </FormSheet>
  )
}

export function WorkspaceScreen(): ReactNode {
  const { user } = useActiveSession()
  const view = useWorkspaceView()
  const [sheet, setSheet] = useState<'add' | 'rename' | null>(null)
  const [editedMember, setEditedMember] = useState<User | null>(null)
  if (user.role !== 'owner') return <NotFoundScreen />
  if (!view.data) return <AppScreen title="Workspace" parentPath="/account" view={view} />

  const { workspace, users } = view.data
  return (
    <AppScreen
      title={workspace.name}
      subtitle="Workspace"
      parentPath="/account"
      view={view}
      actions={
        <IconButton
          icon="edit"
          label="Rename workspace"
          needsConnection
          onPress={() => setSheet('rename')}
        />
      }
    >
      <CardList
        sections={[
          { title: 'Members', items: users.filter(({ active }) => active) },
          { title: 'Deactivated', items: users.filter(({ active }) => !active) },
        ]}
        getKey={({ id }) => id}
        renderItem={(member) => (
          <Row
            title={member.id === user.id ? `${member.name} (you)` : member.name}
            detail={joinDetails(USER_ROLE_LABELS[member.role], member.email)}
            leading={<Avatar name={member.name} tone={member.active ? 'info' : 'neutral'} />}
            trailing={<Icon name="forward" color="secondary" size={18} />}
            onPress={() => setEditedMember(member)}
          />
        )}
        ListHeaderComponent={
          <Button
            variant="dashed"
            icon="add"
            label="Add member"
            needsConnection
            onPress={() => setSheet('add')}
          />
        }
      />
      {sheet === 'add' && <AddMemberSheet onClose={() => setSheet(null)} />}
      {sheet === 'rename' && <RenameSheet name={workspace.name} onClose={() => setSheet(null)} />}
      {editedMember && (
        <EditMemberSheet member={editedMember} onClose={() => setEditedMember(null)} />
      )}
    </AppScreen>
  )
}
