// The emulator enforces no indexes, so a missing one would first fail in production.
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import type { User } from '@keyday/shared'
import { expect, test } from 'vitest'
import * as appQueries from '../../apps/mobile/src/data/queries'
import type { QueryFilter, QuerySpec } from '../../apps/mobile/src/data/query-spec'
import { buildUser } from '../../dev/sample/build-records'
import { fieldOverrides, indexes } from '../../firebase/firestore.indexes.json'
import { resolveFromRoot } from '../../scripts/paths'

type Spec = QuerySpec<unknown>
type Index = (typeof indexes)[number]

/** Has one entry for each export of `queries.ts`. */
function getQueryArguments(user: User): Record<keyof typeof appQueries, unknown[]> {
  return {
    queryActiveClosings: [user],
    queryDueTasks: [user, '2025-03-10'],
    queryRequestedDocuments: [user],
    queryThreadsWithDrafts: [user],
    queryUnreadThreads: [user],
    queryInactiveClosings: [user, 'closed'],
    queryAllThreads: [user],
    queryRecentParties: [user, 'lender'],
    queryClosing: ['closing'],
    queryChildren: ['closing', 'tasks'],
    queryMessage: ['closing', 'message'],
    queryMessages: ['closing', 'thread'],
    queryHistory: ['closing'],
    querySubjectHistory: ['closing', 'subject'],
    queryWorkspace: [user],
    queryWorkspaceUsers: [user],
    querySavedChecklists: [user],
    queryDiscardedFiles: [user],
  }
}

function listAppQueries(role: User['role']) {
  return Object.entries(getQueryArguments(buildUser({ role }))).map(([name, queryArguments]) => ({
    name: `${name} as ${role}`,
    spec: Reflect.apply(appQueries[name as keyof typeof appQueries], null, queryArguments) as Spec,
  }))
}

const MEMBER_FILTERS: QueryFilter[] = [
  ['workspaceId', '==', 'workspace'],
  ['memberIds', 'array-contains', 'user'],
]

/** Has one entry for each server file that does more than filter one collection by equality. */
const SERVER_QUERIES: Record<string, Spec[]> = {
  reminders: [
    {
      scope: 'collection',
      path: 'closings',
      filters: [...MEMBER_FILTERS, ['status', '==', 'active']],
    },
    {
      scope: 'group',
      path: 'tasks',
      filters: [
        ...MEMBER_FILTERS,
        ['closingActive', '==', true],
        ['done', '==', false],
        ['dueDate', '==', '2025-03-11'],
      ],
    },
  ],
  assistant: [appQueries.queryMessages('closing', 'thread')],
}

const ALL_QUERIES = [
  ...listAppQueries('owner'),
  ...listAppQueries('agent'),
  ...Object.entries(SERVER_QUERIES).flatMap(([subject, specs]) =>
    specs.map((spec) => ({ name: `${subject} on ${spec.path}`, spec })),
  ),
]

/** An index lists `equalityFields` in any order, then `sortFields`. */
function getIndexFields({ filters = [], descendingBy }: Spec) {
  const equalityFields: string[] = []
  const sortFields = descendingBy ? [`${descendingBy} DESCENDING`] : []
  for (const [field, operator] of filters) {
    if (operator === '==' || operator === 'in') equalityFields.push(`${field} ASCENDING`)
    else if (operator.startsWith('array-contains')) equalityFields.push(`${field} CONTAINS`)
    else if (field !== descendingBy) sortFields.push(`${field} ASCENDING`)
  }
  return { equalityFields: equalityFields.sort(), sortFields }
}

function matchesIndex(spec: Spec, { collectionGroup, queryScope, fields }: Index) {
  const { equalityFields, sortFields } = getIndexFields(spec)
  const indexFields = fields.map((field) => `${field.fieldPath} ${field.order ?? 'CONTAINS'}`)
  return (
    collectionGroup === path.posix.basename(spec.path) &&
    queryScope === (spec.scope === 'group' ? 'COLLECTION_GROUP' : 'COLLECTION') &&
    isDeepStrictEqual(indexFields.slice(0, equalityFields.length).sort(), equalityFields) &&
    isDeepStrictEqual(indexFields.slice(equalityFields.length), sortFields)
  )
}

/** Automatic indexes serve a single collection: any number of equalities, or one sort field. */
function hasAutomaticIndex(spec: Spec) {
  const { equalityFields, sortFields } = getIndexFields(spec)
  const fields = [...equalityFields, ...sortFields]
  const usesExemptField = fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === path.posix.basename(spec.path) &&
      fields.some((field) => field.startsWith(`${fieldPath} `)),
  )
  return (
    spec.scope !== 'group' && !usesExemptField && (sortFields.length === 0 || fields.length === 1)
  )
}

const CLAUSE_PATTERN = /(?:collectionGroup|orderBy)\([^)]*|where\([^,]+, '[^']+'/g

/** Returns the text that `CLAUSE_PATTERN` finds in the Admin SDK calls for `spec`. */
function listClauses(spec: Spec) {
  const clauses = (spec.filters ?? []).map(([field, operator]) => `where('${field}', '${operator}'`)
  if (spec.scope === 'group') clauses.push(`collectionGroup('${spec.path}'`)
  if (spec.descendingBy) clauses.push(`orderBy('${spec.descendingBy}', 'desc'`)
  return clauses
}

/** Returns the clauses of each server file that needs an entry in `SERVER_QUERIES`. */
function scanServerClauses() {
  const sourceDirectory = resolveFromRoot('apps/functions/src')
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .map((source): string[] => source.match(CLAUSE_PATTERN) ?? [])
    .filter((clauses) => clauses.some((clause) => !clause.endsWith("'=='")))
}

function normalizeClauses(clauses: string[]) {
  return [...new Set(clauses)].sort().join(' ')
}

test('getQueryArguments covers every export of queries.ts', () => {
  expect(Object.keys(getQueryArguments(buildUser())).sort()).toEqual(Object.keys(appQueries).sort())
})

test("SERVER_QUERIES matches the server's source", () => {
  const listedClauses = Object.values(SERVER_QUERIES).map((specs) => specs.flatMap(listClauses))
  expect(new Set(listedClauses.map(normalizeClauses))).toEqual(
    new Set(scanServerClauses().map(normalizeClauses)),
  )
})

test.each(ALL_QUERIES)('$name has an index', ({ spec }) => {
  const hasIndex = hasAutomaticIndex(spec) || indexes.some((index) => matchesIndex(spec, index))
  expect(hasIndex, JSON.stringify(getIndexFields(spec))).toBe(true)
})

test('no composite index is unused', () => {
  const unusedIndexes = indexes.filter(
    (index) => !ALL_QUERIES.some(({ spec }) => matchesIndex(spec, index)),
  )
  expect(unusedIndexes).toEqual([])
})
