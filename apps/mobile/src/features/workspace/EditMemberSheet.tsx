import { accountFieldsSchema, type CallableInput, type User } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useActiveSession, useCallServer } from '../../shell'
import { Button, ConfirmSheet, FormSheet, HStack, useSchemaForm } from '../../ui'
import { RoleField } from './AddMemberSheet'

const formSchema = accountFieldsSchema.pick({ role: true })

export function EditMemberSheet({
  member,
  onClose,
}: {
  member: User
  onClose: () => void
}): ReactNode {
  const callServer = useCallServer()
  const isSelf = useActiveSession().user.id === member.id
  const form = useSchemaForm(formSchema, { role: member.role })
  const [isConfirming, setIsConfirming] = useState(false)
  const updateAccount = (changes: CallableInput<'updateAccount'>['changes']): Promise<void> =>
    callServer('updateAccount', { userId: member.id, changes })
  const toggleLabel = member.active ? 'Deactivate' : 'Reactivate'

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={`${toggleLabel} ${isSelf ? 'your own account' : member.name}?`}
        message={
          member.active
            ? 'Access ends at once, on every device. Past work stays on each closing.'
            : 'They can sign in again and see the closings they are on.'
        }
        submitLabel={toggleLabel}
        isDestructive={member.active}
        onConfirm={() => updateAccount({ active: !member.active })}
        onClose={onClose}
      />
    )
  }
  return (
    <FormSheet
      title={member.name}
      subtitle={member.email}
      submitLabel="Save"
      onSubmit={form.handleSubmit((changes) => updateAccount(changes).then(onClose))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <RoleField />
      </FormProvider>
      <HStack>
        <Button
          variant={member.active ? 'plainDanger' : 'plain'}
          label={`${toggleLabel} account`}
          needsConnection
          onPress={() => setIsConfirming(true)}
        />
      </HStack>
    </FormSheet>
  )
}
