import {
  collection,
  collectionGroup,
  type Firestore,
  limit,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  where,
  type WhereFilterOp,
} from 'firebase/firestore'

export type QueryFilter = [field: string, operator: WhereFilterOp, value: unknown]

/** A query as plain data, so that it can be a cache key and be checked against the index file. */
export interface QuerySpec<Result> {
  scope: 'document' | 'collection' | 'group'
  path: string
  filters?: QueryFilter[]
  descendingBy?: string
  limit?: number
  /** Never set. It carries the record type. */
  resultType?: Result
}

export function buildQuery(firestore: Firestore, spec: QuerySpec<unknown>): Query {
  const constraints: QueryConstraint[] = (spec.filters ?? []).map((filter) => where(...filter))
  if (spec.descendingBy) constraints.push(orderBy(spec.descendingBy, 'desc'))
  if (spec.limit) constraints.push(limit(spec.limit))
  const source =
    spec.scope === 'group'
      ? collectionGroup(firestore, spec.path)
      : collection(firestore, spec.path)
  return query(source, ...constraints)
}
