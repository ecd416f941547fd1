import { describe, expect, it } from 'vitest'
import { buildClosing, buildDocument, buildTask } from '../../../../dev/sample/build-records'
import { getDateMoveError, planDateMove, suggestRelatedMoves } from './date-move'

const closing = buildClosing({
  optionPeriodEnd: '2027-03-08',
  appraisalDate: '2027-03-12',
  walkthroughDate: '2027-03-18',
  signingDate: '2027-03-19',
  fundingDate: '2027-03-20',
})
const task = buildTask(closing, { anchorDate: 'funding', offsetDays: -2 })
const FUNDING_CHANGE = { fundingDate: '2027-03-25' }

const planMove = (changes, records = {}) =>
  planDateMove({ closing, tasks: [task], documents: [], ...records }, changes)
const listShifts = (move) => move.items.map(({ from, schedule }) => [from, schedule.dueDate])

describe('planDateMove', () => {
  it('shifts the tasks and documents anchored to the moved date', () => {
    const documents = [buildDocument(closing, { anchorDate: 'funding', offsetDays: 0 })]
    expect(listShifts(planMove(FUNDING_CHANGE, { documents }))).toEqual([
      ['2027-03-18', '2027-03-23'],
      ['2027-03-20', '2027-03-25'],
    ])
  })

  it('ignores fixed dates and other anchors', () => {
    const tasks = [
      buildTask(closing, { dueDate: '2027-03-20' }),
      buildTask(closing, { anchorDate: 'signing' }),
    ]
    expect(planMove(FUNDING_CHANGE, { tasks }).items).toEqual([])
  })

  it('dates a waiting task when its anchor is set', () => {
    const tasks = [buildTask(closing, { anchorDate: 'financing', offsetDays: -2 })]
    expect(listShifts(planMove({ financingDeadline: '2027-03-17' }, { tasks }))).toEqual([
      [null, '2027-03-15'],
    ])
  })

  it('returns a task to waiting when its anchor is cleared', () => {
    expect(planMove({ fundingDate: null }).items[0].schedule).toMatchObject({
      dueDate: null,
      anchorDate: 'funding',
      offsetDays: -2,
    })
  })

  it('recounts when the holiday calendar changes', () => {
    const november = buildClosing({ effectiveDate: '2027-11-23' })
    const tasks = [
      buildTask(november, { anchorDate: 'effective', offsetDays: 3, counting: 'rolling' }),
    ]
    expect(listShifts(planMove({ holidays: 'texas' }, { closing: november, tasks }))).toEqual([
      ['2027-11-26', '2027-11-29'],
    ])
  })

  it.each([
    [FUNDING_CHANGE, ['option'], null, 1],
    [{ optionPeriodEnd: '2027-03-09' }, ['funding'], 'elena', 1],
    [{ fundingDate: closing.fundingDate }, ['option', 'funding'], 'elena', 0],
  ])(
    'resets only the state of the date that %j moves',
    (changes, metDates, fundingConfirmedBy, datesRevision) => {
      const confirmed = { ...closing, metDates: ['option', 'funding'], fundingConfirmedBy: 'elena' }
      expect(planMove(changes, { closing: confirmed }).closingUpdate).toMatchObject({
        metDates,
        fundingConfirmedBy,
        datesRevision,
      })
    },
  )
})

describe('fingerprint', () => {
  const otherTask = buildTask(closing, { anchorDate: 'funding', offsetDays: -2 })

  it.each([
    ['the dates changed', { closing: { ...closing, datesRevision: 1 } }],
    ['an item was added', { tasks: [task, otherTask] }],
    ['an item was deleted', { tasks: [] }],
    ['an offset changed', { tasks: [buildTask(closing, { ...task, offsetDays: -3 })] }],
  ])('differs if %s', (_description, records) => {
    expect(planMove(FUNDING_CHANGE, records).fingerprint).not.toBe(
      planMove(FUNDING_CHANGE).fingerprint,
    )
  })

  it('is independent of record order', () => {
    expect(planMove(FUNDING_CHANGE, { tasks: [task, otherTask] }).fingerprint).toBe(
      planMove(FUNDING_CHANGE, { tasks: [otherTask, task] }).fingerprint,
    )
  })
})

describe('getDateMoveError', () => {
  it.each([
    ['agent', FUNDING_CHANGE],
    ['title_escrow', { ...FUNDING_CHANGE, appraisalDate: null }],
    ['title_escrow', { holidays: 'texas' }],
  ])('refuses role %s the change %j', (role, changes) => {
    expect(getDateMoveError(role, planMove(changes))).toMatch(/^Only /)
  })

  it('ignores a read-only date that is sent unchanged', () => {
    expect(
      getDateMoveError(
        'title_escrow',
        planMove({ ...FUNDING_CHANGE, appraisalDate: closing.appraisalDate }),
      ),
    ).toBeNull()
  })
})

describe('suggestRelatedMoves', () => {
  const listNames = (...parameters) => suggestRelatedMoves(...parameters).map(({ name }) => name)

  it('shifts signing and the walkthrough by as many days as funding', () => {
    expect(suggestRelatedMoves(closing, FUNDING_CHANGE, 'coordinator')).toEqual([
      { name: 'signing', from: '2027-03-19', to: '2027-03-24' },
      { name: 'walkthrough', from: '2027-03-18', to: '2027-03-23' },
    ])
  })

  it('omits dates that the role cannot edit', () => {
    expect(listNames(closing, { signingDate: '2027-03-22' }, 'agent')).toEqual(['walkthrough'])
    expect(listNames(closing, FUNDING_CHANGE, 'title_escrow')).toEqual([])
  })

  it('omits dates that are already met', () => {
    expect(listNames({ ...closing, metDates: ['walkthrough'] }, FUNDING_CHANGE, 'owner')).toEqual([
      'signing',
    ])
  })

  it('follows funding if signing is first set in the same move', () => {
    expect(
      listNames(
        { ...closing, signingDate: null },
        { ...FUNDING_CHANGE, signingDate: '2027-03-24' },
        'owner',
      ),
    ).toEqual(['walkthrough'])
  })

  it.each([{ fundingDate: null }, { appraisalDate: '2027-03-15' }])(
    'suggests nothing for %j',
    (changes) => {
      expect(listNames(closing, changes, 'owner')).toEqual([])
    },
  )
})
