import type { ChecklistItem } from '../records/checklist'
import { defineDeadline, defineRequest, defineTask } from './define-item'

const COMMON_ITEMS: ChecklistItem[] = [
  defineTask('Check the contract for missing signatures', 'effective', 0),
  defineTask('Welcome the client and share the key dates', 'effective', 0),
  defineTask('Introduce yourself to the other agent', 'effective', 0),
  defineTask('Open the file with title', 'effective', 0),
  defineTask('Confirm title has the earnest money', 'effective', 3, 'rolling'),
  defineTask('Confirm disclosures reached the buyer', 'effective', 5),
  defineTask('Get the repair agreement signed', 'option', -1),
  defineTask('Check that the survey and HOA papers are in', 'effective', 10),
  defineTask('Read and forward the title commitment', 'effective', 14),
  defineTask('Schedule the signing', 'signing', -14),
  defineTask('Schedule the walkthrough', 'signing', -14),
  defineTask('Remind the client to transfer utilities', 'signing', -12),
  defineTask('Order the home warranty', 'signing', -12),
  defineTask('Send signing details and the wire fraud warning', 'signing', -10),
  defineTask('Send commission instructions to title', 'signing', -5),
  defineTask('Review the settlement statement', 'funding', -2),
  defineTask('Confirm funding and recording', 'funding', 0),
  defineTask('Hand over the keys', 'funding', 0),
  defineTask('Submit the file to the broker', 'funding', 2, 'business'),
  defineRequest('title', 'Earnest money receipt', 'effective', 3, 'rolling'),
  defineRequest('seller', "Seller's disclosure", 'effective', 5),
  defineRequest('seller', 'Survey', 'effective', 10),
  defineRequest('hoa', 'HOA resale certificate', 'effective', 10),
  defineRequest('title', 'Title commitment', 'effective', 14),
  defineRequest('title', 'Settlement statement', 'funding', -2),
  defineRequest('title', 'Final signed statement', 'funding', 0),
]

const BUYER_ITEMS: ChecklistItem[] = [
  ...COMMON_ITEMS,
  defineTask('Book the inspection', 'effective', 1),
  defineTask('Go over the inspection with the buyer', 'option', -2),
  defineTask('Have the buyer get insurance quotes', 'effective', 10),
  defineTask('Confirm agreed repairs are finished', 'walkthrough', -2),
  defineTask('Walk the property with the buyer', 'walkthrough', 0),
  defineRequest('buyer_agent', 'Executed contract', 'effective', 0),
  defineRequest('inspector', 'Inspection report', 'option', -2),
  defineRequest('listing_agent', 'Repair amendment', 'option', -1),
  defineRequest('buyer', 'Insurance binder', 'effective', 10),
  defineRequest('buyer', 'Walkthrough form', 'walkthrough', 0),
]

export const FINANCED_BUYER_ITEMS: ChecklistItem[] = [
  ...BUYER_ITEMS,
  defineTask('Send the contract to the lender', 'effective', 0),
  defineTask('Confirm the appraisal is ordered', 'effective', 3),
  defineTask('Review the appraised value', 'appraisal', 0),
  defineTask('Confirm loan approval with the lender', 'financing', -2),
  defineTask('Confirm clear to close', 'signing', -8),
  defineDeadline('Closing Disclosure received', 'signing', -3, 'disclosure'),
  defineRequest('lender', 'Pre-approval letter', 'effective', 0),
  defineRequest('lender', 'Appraisal report', 'appraisal', 0),
  defineRequest('lender', 'Loan approval letter', 'financing', -2),
  defineRequest('lender', 'Signed Closing Disclosure', 'signing', -3, 'disclosure'),
]

export const CASH_BUYER_ITEMS: ChecklistItem[] = [
  ...BUYER_ITEMS,
  defineTask('Send proof of funds to the listing agent', 'effective', 1),
  defineTask("Confirm the buyer's funds are ready", 'signing', -5),
  defineRequest('buyer', 'Proof of funds', 'effective', 0),
]

export const LISTING_ITEMS: ChecklistItem[] = [
  ...COMMON_ITEMS,
  defineTask('Arrange access for the inspection', 'effective', 2),
  defineTask('Mark the listing pending', 'effective', 3),
  defineTask('Have the seller authorize the payoff', 'effective', 5),
  defineTask("Confirm the seller's move-out date", 'signing', -7),
  defineTask('Collect receipts for agreed repairs', 'walkthrough', -2),
  defineTask('Mark the listing sold', 'funding', 1),
  defineTask('Pick up the sign and lockbox', 'funding', 1),
  defineRequest('listing_agent', 'Executed contract', 'effective', 0),
  defineRequest('seller', 'Payoff authorization', 'effective', 5),
  defineRequest('buyer_agent', 'Repair amendment', 'option', -1),
]
