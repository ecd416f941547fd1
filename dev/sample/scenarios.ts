import type { BuiltInChecklistId, ClosingStatus } from '@keyday/shared'

export interface Scenario {
  address: string
  priceDollars: number
  checklistId: BuiltInChecklistId
  /** Days since the contract's effective date. */
  ageDays: number
  buyers: string[]
  seller: string
  status?: ClosingStatus
  /** Titles of past-due items that are left open. Every other past-due item is complete. */
  lateTitles?: string[]
  thread?: 'whatsLeft' | 'clientUpdate' | 'sentChase'
}

export const SCENARIOS: Scenario[] = [
  {
    address: '4108 Larkspur Bend, Austin, TX 78745',
    priceDollars: 615_000,
    checklistId: 'financed',
    ageDays: 13,
    buyers: ['Dana Whitlock'],
    seller: 'Russell Amadi',
    lateTitles: ['Survey', 'Have the buyer get insurance quotes'],
    thread: 'clientUpdate',
  },
  {
    address: '77 Tern Hollow, Round Rock, TX 78664',
    priceDollars: 438_500,
    checklistId: 'financed',
    ageDays: 7,
    lateTitles: ['Repair amendment'],
    buyers: ['Sam Okafor', 'Lena Okafor'],
    seller: 'Gail Brandt',
    thread: 'whatsLeft',
  },
  {
    address: '902 Quarry Oak Ln, Cedar Park, TX 78613',
    priceDollars: 529_000,
    checklistId: 'listing',
    ageDays: 34,
    buyers: ['Victor Huang'],
    seller: 'Noreen Castillo',
    lateTitles: ['Settlement statement'],
    thread: 'sentChase',
  },
  {
    address: '15 Alder Ct, Unit 4, Austin, TX 78712',
    priceDollars: 352_000,
    checklistId: 'cash',
    ageDays: 26,
    buyers: ['Imani Brooks'],
    seller: 'Peter Salk',
  },
  {
    address: '2260 Mill Pond Rd, Georgetown, TX 78626',
    priceDollars: 780_000,
    checklistId: 'financed',
    ageDays: 18,
    buyers: ['Carla Mendes', 'Owen Mendes'],
    seller: 'Judith Pell',
  },
  {
    address: '12 Juniper Draw, Dripping Springs, TX 78620',
    priceDollars: 945_000,
    checklistId: 'listing',
    ageDays: 20,
    buyers: ['Anders Voss'],
    seller: 'Rosa Tremblay',
  },
  {
    address: '631 Heron Pass, Pflugerville, TX 78660',
    priceDollars: 399_900,
    checklistId: 'financed',
    ageDays: 1,
    buyers: ['Tasha Greer'],
    seller: 'Milo Novak',
  },
  {
    address: '8804 Copper Creek Dr, Leander, TX 78641',
    priceDollars: 472_000,
    checklistId: 'listing',
    ageDays: 22,
    buyers: ['Hannah Ruiz'],
    seller: 'Walter Kim',
  },
  {
    address: '310 Sable Ridge, Kyle, TX 78640',
    priceDollars: 318_000,
    checklistId: 'cash',
    ageDays: 15,
    buyers: ['Dev Malhotra'],
    seller: 'Bea Thornton',
  },
  {
    address: '5521 Wren Valley Cv, Buda, TX 78610',
    priceDollars: 456_000,
    checklistId: 'financed',
    ageDays: 52,
    buyers: ['Felix Arnett'],
    seller: 'Yolanda Price',
    status: 'closed',
  },
  {
    address: '1907 Persimmon Way, Austin, TX 78704',
    priceDollars: 1_150_000,
    checklistId: 'listing',
    ageDays: 70,
    buyers: ['Grace Idowu'],
    seller: 'Hugh Delacroix',
    status: 'closed',
  },
  {
    address: '48 Lantern Row, Hutto, TX 78634',
    priceDollars: 289_000,
    checklistId: 'financed',
    ageDays: 6,
    buyers: ['Nico Farrow'],
    seller: 'Edith Lam',
    status: 'cancelled',
  },
]
