import type { ChildCollection, ChildRecords, Closing } from '@keyday/shared'

/** A change that the app shows before the server has confirmed it. */
export interface RecordPatch {
  path: string
  applyTo: (record: object) => object
}

export function createClosingPatch(
  closingId: string,
  getChanges: (closing: Closing) => Partial<Closing>,
): RecordPatch {
  return {
    path: `closings/${closingId}`,
    applyTo: (record) => ({ ...record, ...getChanges(record as Closing) }),
  }
}

export function createChildPatch<Name extends ChildCollection>(
  collection: Name,
  { closingId, id }: { closingId: string; id: string },
  changes: Partial<ChildRecords[Name]>,
): RecordPatch {
  return {
    path: `closings/${closingId}/${collection}/${id}`,
    applyTo: (record) => ({ ...record, ...changes }),
  }
}
