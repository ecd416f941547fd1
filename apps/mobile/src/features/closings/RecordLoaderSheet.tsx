import type { ReactNode } from 'react'
import { ViewPlaceholder } from '../../shell'
import { Sheet } from '../../ui'
import { type ClosingRecord, selectChildView, useClosingRecord } from './use-closing-record'

interface RecordLoaderSheetProps<Child> {
  title: string
  closingId: string
  findChild: (record: ClosingRecord) => Child | undefined
  onClose: () => void
  children: (record: ClosingRecord, child: Child) => ReactNode
}

/** Shows a placeholder sheet until the live record has loaded, then renders `children`. */
export function RecordLoaderSheet<Child>({
  title,
  closingId,
  findChild,
  onClose,
  children,
}: RecordLoaderSheetProps<Child>): ReactNode {
  const view = selectChildView(useClosingRecord(closingId), findChild)
  if (view.data && view.savedAt === undefined) return children(view.data.record, view.data.child)
  return (
    <Sheet title={title} onClose={onClose}>
      <ViewPlaceholder view={view} />
    </Sheet>
  )
}
