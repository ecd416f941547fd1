import { type ClosingDocument, compareByDueDate } from '@keyday/shared'

export function sortDocuments(documents: ClosingDocument[]): ClosingDocument[] {
  return [...documents].sort(
    (left, right) => compareByDueDate(left, right) || left.name.localeCompare(right.name),
  )
}
