import {
  accountFieldsSchema,
  getSetPasswordPath,
  USER_ROLE_LABELS,
  type UserRole,
} from '@keyday/shared'
import * as Clipboard from 'expo-clipboard'
import { type ReactNode, useState } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { useCallServer, useNewRecordId, useRuntime } from '../../shell'
import {
  Button,
  createOptions,
  FormChoiceField,
  FormEmailField,
  FormSheet,
  FormTextField,
  HStack,
  Sheet,
  Text,
  TextField,
  useSchemaForm,
} from '../../ui'

const ROLE_HINTS: Record<UserRole, string> = {
  owner: 'Sees every closing, edits every date and manages accounts.',
  coordinator: 'Edits every date and the team on their closings.',
  agent: 'Edits every date except funding on their closings.',
  title_escrow: 'Edits and confirms only the funding date on their closings.',
}

export function RoleField(): ReactNode {
  const role = useWatch<{ role: UserRole }, 'role'>({ name: 'role' })
  return (
    <FormChoiceField
      name="role"
      label="Role"
      options={createOptions(USER_ROLE_LABELS)}
      hint={ROLE_HINTS[role]}
    />
  )
}

function PasswordLinkSheet({
  name,
  link,
  onClose,
}: {
  name: string
  link: string
  onClose: () => void
}): ReactNode {
  const [isCopied, setIsCopied] = useState(false)
  const footer = (
    <HStack>
      <Button grow variant="outline" label="Done" onPress={onClose} />
      <Button
        grow
        icon={isCopied ? 'check' : 'copy'}
        label={isCopied ? 'Copied' : 'Copy link'}
        onPress={() => Clipboard.setStringAsync(link).then(setIsCopied)}
      />
    </HStack>
  )
  return (
    <Sheet title={`${name} is added`} onClose={onClose} footer={footer}>
      <Text>
        Send them this link to set their password. It works once and expires in an hour. After that
        they can use Forgot password.
      </Text>
      <TextField label="Password link" value={link} readOnly selectTextOnFocus />
    </Sheet>
  )
}

export function AddMemberSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { webOrigin } = useRuntime()
  const callServer = useCallServer()
  const userId = useNewRecordId()
  const form = useSchemaForm(accountFieldsSchema, { name: '', email: '', role: 'agent' })
  const [invitation, setInvitation] = useState<{ name: string; link: string } | null>(null)
  const addMember = form.handleSubmit(async (fields) => {
    const { passwordCode } = await callServer('createAccount', { userId, ...fields })
    setInvitation({ name: fields.name, link: webOrigin + getSetPasswordPath(passwordCode) })
  })

  if (invitation) return <PasswordLinkSheet {...invitation} onClose={onClose} />
  return (
    <FormSheet
      title="New member"
      submitLabel="Add member"
      isDirty={form.formState.isDirty}
      onSubmit={addMember}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormTextField name="name" label="Name" autoComplete="off" autoFocus />
        <FormEmailField />
        <RoleField />
      </FormProvider>
    </FormSheet>
  )
}
