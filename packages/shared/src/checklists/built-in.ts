import type { HolidayCalendar } from '../calendar/holidays'
import type { Checklist, ChecklistItem } from '../records/checklist'
import { KEY_DATE_NAMES, type Side } from '../records/closing'
import { defineDeadline, defineTask } from './define-item'
import { CASH_BUYER_ITEMS, FINANCED_BUYER_ITEMS, LISTING_ITEMS } from './office-items'

export const BUILT_IN_CHECKLIST_IDS = ['financed', 'cash', 'listing'] as const
export type BuiltInChecklistId = (typeof BUILT_IN_CHECKLIST_IDS)[number]

export const BUILT_IN_CHECKLISTS: Record<BuiltInChecklistId, Checklist & { side: Side }> = {
  financed: { name: 'Financed buyer', side: 'buyer', items: FINANCED_BUYER_ITEMS },
  cash: { name: 'Cash buyer', side: 'buyer', items: CASH_BUYER_ITEMS },
  listing: { name: 'Listing side', side: 'seller', items: LISTING_ITEMS },
}

export const CONTRACT_FORM_IDS = ['texas', 'florida', 'other'] as const
export type ContractFormId = (typeof CONTRACT_FORM_IDS)[number]

interface ContractForm {
  label: string
  holidays: HolidayCalendar
  items: ChecklistItem[]
  loanItems: ChecklistItem[]
}

export const CONTRACT_FORMS: Record<ContractFormId, ContractForm> = {
  texas: {
    label: 'Texas',
    holidays: 'texas',
    items: [
      defineDeadline('Earnest money due', 'effective', 3, 'rolling'),
      defineDeadline('Option fee due', 'effective', 3, 'rolling'),
      // The contract leaves the survey period blank, so a task prompts the user to correct it.
      defineDeadline('Survey due', 'effective', 10),
      defineTask('Match the survey deadline to the contract', 'effective', 0),
      // Runs from title's receipt of the contract. The effective date is the earliest possible start.
      defineDeadline('Title commitment due', 'effective', 20),
    ],
    loanItems: [
      defineDeadline("Buyer's loan approval due", 'financing', 0),
      defineDeadline("Lender's property approval due", 'signing', -3),
    ],
  },
  florida: {
    label: 'Florida FR/BAR',
    holidays: 'federal',
    items: [
      defineDeadline('Initial deposit due', 'effective', 3, 'rolling'),
      defineDeadline('Second deposit due', 'effective', 10, 'rolling'),
      defineDeadline('Inspection period ends', 'effective', 15, 'rolling'),
      defineDeadline('Title evidence due', 'signing', -15, 'rolling'),
      defineDeadline('Survey due', 'signing', -5, 'rolling'),
    ],
    loanItems: [
      defineDeadline('Loan application due', 'effective', 5, 'rolling'),
      defineDeadline('Loan approval period ends', 'effective', 30, 'rolling'),
    ],
  },
  other: { label: 'Neither', holidays: 'federal', items: [], loanItems: [] },
}

function getAnchorIndex({ anchorDate }: ChecklistItem): number {
  return anchorDate === null ? KEY_DATE_NAMES.length : KEY_DATE_NAMES.indexOf(anchorDate)
}

export function compareChecklistItems(left: ChecklistItem, right: ChecklistItem): number {
  return (
    getAnchorIndex(left) - getAnchorIndex(right) || (left.offsetDays ?? 0) - (right.offsetDays ?? 0)
  )
}

export function buildChecklist(
  checklistId: BuiltInChecklistId,
  contractFormId: ContractFormId,
): Checklist {
  const { name, items } = BUILT_IN_CHECKLISTS[checklistId]
  const contractForm = CONTRACT_FORMS[contractFormId]
  const loanItems = checklistId === 'financed' ? contractForm.loanItems : []
  return {
    name,
    items: [...items, ...contractForm.items, ...loanItems].sort(compareChecklistItems),
  }
}
