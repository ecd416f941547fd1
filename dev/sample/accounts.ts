import type { AccountFields } from '@keyday/shared'

export const SAMPLE_WORKSPACE = { id: 'bluestem', name: 'Bluestem Realty' }
export const SAMPLE_PASSWORD = 'keyday-sample'

export const SAMPLE_ACCOUNTS: (AccountFields & { id: string; note?: string })[] = [
  {
    id: 'jordan',
    name: 'Jordan Reyes',
    email: 'coordinator@bluestem.example',
    role: 'coordinator',
  },
  { id: 'priya', name: 'Priya Raman', email: 'agent@bluestem.example', role: 'agent' },
  { id: 'elena', name: 'Elena Vasquez', email: 'title@bluestem.example', role: 'title_escrow' },
  { id: 'morgan', name: 'Morgan Hale', email: 'owner@bluestem.example', role: 'owner' },
  {
    id: 'theo',
    name: 'Theo Lindqvist',
    email: 'new@bluestem.example',
    role: 'coordinator',
    note: 'with no closings',
  },
]
