import { describe, expect, it } from 'vitest'
import { buildClosing, buildUser } from '../../../../dev/sample/build-records'
import { KEY_DATE_NAMES } from '../records/closing'
import { USER_ROLES } from '../records/user'
import {
  canEditKeyDate,
  canManageClosing,
  canViewClosing,
  getStatusChangeError,
} from './permissions'

const TODAY = '2027-03-10'

it.each([
  ['owner', KEY_DATE_NAMES],
  ['coordinator', KEY_DATE_NAMES],
  ['agent', ['effective', 'option', 'appraisal', 'financing', 'walkthrough', 'signing']],
  ['title_escrow', ['funding']],
])('limits the key dates that role %s can edit', (role, expected) => {
  expect(KEY_DATE_NAMES.filter((name) => canEditKeyDate(role, name))).toEqual(expected)
})

describe('closing access', () => {
  const closing = buildClosing({ memberIds: ['creator', 'member'] })

  it.each([
    ['the workspace owner', { role: 'owner' }, true, true],
    ['a member coordinator', { id: 'member' }, true, true],
    ['the creator', { id: 'creator', role: 'agent' }, true, true],
    ['a member agent', { id: 'member', role: 'agent' }, true, false],
    ['a title member', { id: 'member', role: 'title_escrow' }, true, false],
    ['a non-member coordinator', {}, false, false],
    ['a deactivated member', { id: 'member', active: false }, false, false],
    ['the owner of another workspace', { role: 'owner', workspaceId: 'other' }, false, false],
  ])('is decided for %s', (_description, fields, canView, canManage) => {
    expect(canViewClosing(buildUser(fields), closing)).toBe(canView)
    expect(canManageClosing(buildUser(fields), closing)).toBe(canManage)
  })

  it('ends for a creator who left the team', () => {
    expect(
      canManageClosing(buildUser({ id: 'creator' }), { ...closing, memberIds: ['member'] }),
    ).toBe(false)
  })
})

describe('getStatusChangeError', () => {
  it.each([TODAY, '2027-03-09'])('allows closing with funding on %s', (fundingDate) => {
    expect(
      getStatusChangeError('agent', { status: 'active', fundingDate }, 'closed', TODAY),
    ).toBeNull()
  })

  it.each([null, '2027-03-11'])('refuses closing with funding on %s', (fundingDate) => {
    expect(
      getStatusChangeError('owner', { status: 'active', fundingDate }, 'closed', TODAY),
    ).toContain('funding date on or before today')
  })

  it.each(USER_ROLES)('allows role %s to cancel', (role) => {
    expect(getStatusChangeError(role, buildClosing(), 'cancelled', TODAY)).toBeNull()
  })

  it.each(['closed', 'cancelled'])(
    'allows only the owner and coordinators to reopen from %s',
    (status) => {
      const closing = buildClosing({ status })
      expect(
        USER_ROLES.filter((role) => getStatusChangeError(role, closing, 'active', TODAY) === null),
      ).toEqual(['owner', 'coordinator'])
    },
  )

  it.each([
    ['closed', 'cancelled'],
    ['cancelled', 'closed'],
  ])('refuses %s to %s', (status, nextStatus) => {
    expect(
      getStatusChangeError('owner', { status, fundingDate: TODAY }, nextStatus, TODAY),
    ).toContain('Reopen it first')
  })

  it('accepts a repeated change', () => {
    expect(
      getStatusChangeError('agent', buildClosing({ status: 'closed' }), 'closed', TODAY),
    ).toBeNull()
  })
})
