import { accountFieldsSchema, type CallableInput, type User } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useCallServer } from '../../shell'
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
  const form = useSchemaForm(formSchema, { role: member.role })
  const [isConfirming, setIsConfirming] = useState(false)
  const updateAccount = (changes: CallableInput<'updateAccount'>['changes']): Promise<void> =>
    callServer('updateAccount', { userId: member.id, changes })
  const toggleLabel = member.active ? 'Deactivate' : 'Reactivate'

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={`${toggleLabel} ${member.name}?`}
        message={
          member.active
            ? 'They lose access at once, on every device. Their work stays.'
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
          label={toggleLabel}
          needsConnection
          onPress={() => setIsConfirming(true)}
        />
      </HStack>
    </FormSheet>
  )
}
