import { expect, it } from 'vitest'
import { splitAddress } from './address'

it.each([
  ['12 Oak St', '12 Oak St', ''],
  ['12 Oak St, Austin, TX 78712', '12 Oak St', 'Austin, TX'],
  ['15 Alder Ct, Bldg C, #4, Austin', '15 Alder Ct, Bldg C, #4', 'Austin'],
  ['15 Alder Ct, Ste. 200, Austin', '15 Alder Ct, Ste. 200', 'Austin'],
  ['Unit 4, 15 Alder Ct, Austin', 'Unit 4, 15 Alder Ct', 'Austin'],
  ['Lot 7 Ranch Rd, Blanco, TX', 'Lot 7 Ranch Rd', 'Blanco, TX'],
])('splits %j after the street and unit', (address, street, locality) => {
  expect(splitAddress(address)).toEqual({ street, locality })
})
