import {
  hasFields,
  joinDetails,
  type Party,
  PARTY_ROLE_LABELS,
  type PartyRole,
  pickChangedFields,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import { FormProvider, useFormContext, useWatch } from 'react-hook-form'
import { createParty } from '../../data/create-records'
import { queryRecentParties } from '../../data/queries'
import { useActiveSession, useCallServer, useNewRecordId, useQuery, useWriter } from '../../shell'
import {
  createOptions,
  DeleteButton,
  FormChoiceField,
  FormEmailField,
  FormSheet,
  FormTextField,
  IconTile,
  Row,
  Section,
  useNow,
  useSchemaForm,
} from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import {
  partyFormSchema,
  type PartyFormValues,
  reachablePartyFormSchema,
  toPartyFormValues,
} from './party-form-schema'
import { suggestParties } from './party-suggestions'

function PartySuggestions({ existingParties }: { existingParties: Party[] }): ReactNode {
  const { user } = useActiveSession()
  const now = useNow()
  const { control, reset } = useFormContext<PartyFormValues>()
  const [name, role, email, phone] = useWatch({ control, name: ['name', 'role', 'email', 'phone'] })
  const { records } = useQuery(queryRecentParties(user, role))
  // Buyers and sellers rarely recur, so they are suggested only once a name is typed.
  const isHidden =
    email !== '' || phone !== '' || (name === '' && (role === 'buyer' || role === 'seller'))
  const suggestions = isHidden ? [] : suggestParties(records ?? [], existingParties, name, now)
  if (suggestions.length === 0) return null
  return (
    <Section title="From your other closings">
      {suggestions.map((party) => (
        <Row
          key={party.id}
          title={party.name}
          detail={joinDetails(party.email, party.phone)}
          leading={<IconTile name="history" />}
          onPress={() => reset(toPartyFormValues(party, role), { keepDefaultValues: true })}
        />
      ))}
    </Section>
  )
}

interface PartySheetProps extends RecordSheetProps {
  /** The party as it was when the sheet opened. Without it, the sheet creates a party. */
  party?: Party
  defaultRole?: PartyRole
  /** If given, an email or phone number is required, and this runs in place of `onClose` after a save. */
  onReachable?: (partyId: string) => void
}

export function PartySheet({
  record,
  party,
  defaultRole = 'buyer',
  onReachable,
  onClose,
}: PartySheetProps): ReactNode {
  const writer = useWriter()
  const callServer = useCallServer()
  const newPartyId = useNewRecordId()
  const form = useSchemaForm(
    onReachable ? reachablePartyFormSchema : partyFormSchema,
    toPartyFormValues(party, defaultRole),
  )
  const isDeleted = party !== undefined && !record.parties.some(({ id }) => id === party.id)
  const ids = { closingId: record.closing.id, partyId: party?.id ?? newPartyId }

  const saveParty = form.handleSubmit(async (fields) => {
    const changes = party && pickChangedFields(party, fields)
    if (!changes) await createParty(writer, record.closing, newPartyId, fields)
    else if (hasFields(changes)) await callServer('updateParty', { ...ids, changes })

    if (onReachable) onReachable(ids.partyId)
    else onClose()
  })

  return (
    <FormSheet
      title={party ? 'Edit party' : 'New party'}
      isSubmitDisabled={isDeleted}
      subtitle={
        isDeleted
          ? 'This party was just removed.'
          : onReachable && 'The draft needs an email or a phone number.'
      }
      submitLabel={party ? 'Save' : 'Add party'}
      isDirty={form.formState.isDirty}
      onSubmit={saveParty}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormChoiceField name="role" label="Role" options={createOptions(PARTY_ROLE_LABELS)} />
        <FormTextField name="name" label="Name" autoCapitalize="words" autoComplete="off" />
        {!party && <PartySuggestions existingParties={record.parties} />}
        <FormEmailField />
        <FormTextField name="phone" label="Phone" inputMode="tel" autoComplete="off" />
      </FormProvider>
      {party && !onReachable && (
        <DeleteButton
          label="Remove party"
          message={`${party.name} will be removed from this closing. Documents they owe stay requested from their role.`}
          onDelete={() => callServer('deleteParty', ids).then(onClose)}
        />
      )}
    </FormSheet>
  )
}
