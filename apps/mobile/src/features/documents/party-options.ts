import {
  type DocumentFields,
  formatPartyRole,
  type Party,
  PARTY_ROLE_LABELS,
  PARTY_ROLES,
  partyRoleSchema,
} from '@keyday/shared'
import type { Option } from '../../ui'

export function listPartyOptions(parties: Party[]): Option<string>[] {
  return PARTY_ROLES.flatMap((role) => parties.filter((party) => party.role === role)).map(
    ({ id, name, role }) => ({ value: id, label: `${name}, ${formatPartyRole(role)}` }),
  )
}

/** A source is a party's ID, or a role that has no party yet. */
export function listSourceOptions(
  parties: Party[],
  initialSource: string | null,
): Option<string>[] {
  const roles = PARTY_ROLES.filter(
    (role) => role === initialSource || !parties.some((party) => party.role === role),
  )
  return [
    ...listPartyOptions(parties),
    ...roles.map((role) => ({ value: role, label: PARTY_ROLE_LABELS[role] })),
  ]
}

export function resolveSource(
  source: string | null,
  parties: Party[],
): Pick<DocumentFields, 'requestedFromPartyId' | 'requestedFromRole'> {
  const party = parties.find(({ id }) => id === source)
  return {
    requestedFromPartyId: party?.id ?? null,
    requestedFromRole: party?.role ?? partyRoleSchema.safeParse(source).data ?? null,
  }
}
