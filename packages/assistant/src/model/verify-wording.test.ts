import { expect, it } from 'vitest'
import { TODAY } from '../../test/build-context'
import { hasOnlySourceFacts } from './verify-wording'

const SOURCE = `4108 Larkspur Bend: loan approval letter
Hi Marcus,

Could you send the loan approval letter for 4108 Larkspur Bend by Friday, March 12? We first asked on Monday, March 1.

Signing is Thursday, April 8, and we need this to stay on schedule.

Thank you,
Jordan Reyes, Reyes Realty`

it.each([
  SOURCE,
  'Hi Marcus, please send the approval letter for 4108 Larkspur Bend by Friday. Thanks, Jordan',
  'Marcus, we need the letter by Fri, Mar 12. Signing is Apr 8.',
  'Could we have it by March 12th? You may reply here.',
  'We need it by 3/12 for signing on 4/8.',
  'We need it by March 12, 2027.',
  'Good morning Marcus, we now need the letter by March 12 on the way to signing.',
  'Letter by March 12\nThanks, Jordan',
  '4108 Larkspur Bend: carta de aprobación\n\nHola Marcus:\n\n¿Podría enviar la carta de aprobación del préstamo de 4108 Larkspur Bend antes del viernes 12 de marzo? La pedimos por primera vez el lunes 1 de marzo.\n\nLa firma es el jueves, 8 de abril.\n\nGracias,\nJordan Reyes, Reyes Realty',
  'Buenos días, Marcus. Necesitamos la carta a más tardar el viernes. Mil gracias.',
  'Buenas tardes. La firma es el 8 de abril de 2027.',
])('accepts the faithful wording %j', (text) => {
  expect(hasOnlySourceFacts(text, SOURCE, TODAY)).toBe(true)
})

it.each([
  ['date', 'Please send it by March 15.'],
  ['date', 'Please send it by April 12.'],
  ['date', 'Please send it by 4/12.'],
  ['date', 'Please send it by March 12, 2028.'],
  ['date', 'Please send it by tomorrow.'],
  ['date', 'Please send it today.'],
  ['date', 'Please send it within two weeks.'],
  ['date', 'Signing is in June.'],
  ['date', 'Envíela antes del 12 de abril.'],
  ['date', 'Envíela antes del quince de marzo.'],
  ['date', 'Envíela mañana.'],
  ['date', 'La firma es en junio.'],
  ['weekday', 'Please send it by Tuesday.'],
  ['weekday', 'Please send it by Wednesday.'],
  ['weekday', 'Please send it by Thursday, March 12.'],
  ['weekday', 'Envíela el sábado.'],
  ['weekday', 'Envíela el jueves 12 de marzo.'],
  ['time', 'Signing is April 8 at 1 pm.'],
  ['time', 'Please send it by noon on Friday.'],
  ['amount', 'The fee is $4108.'],
  ['amount', 'The fee is 500.'],
  ['amount', 'Bring five thousand dollars.'],
  ['amount', 'The rate is 8%.'],
  ['amount', 'The rate is eight percent.'],
  ['amount', 'Traiga cinco mil dólares.'],
  ['address', 'Bring it to 12 Oak Street.'],
  ['address', 'The letter is for 4108 Heron Pass.'],
  ['address', 'The letter is for 4108 Larkspur Ridge.'],
  ['address', 'Bring it to our office on Congress Avenue.'],
  ['address', 'Mail it to P.O. Box 12.'],
  ['link', 'Upload it at https://files.example/upload'],
  ['link', 'Upload it at files.example'],
  ['link', 'Send it to jordan@other.example'],
  ['phone number', 'Call (512) 555-0199.'],
])('rejects an invented %s in %j', (_kind, text) => {
  expect(hasOnlySourceFacts(text, SOURCE, TODAY)).toBe(false)
})

it('accepts a translated list of dates', () => {
  const source =
    'We asked earlier today.\n• Tuesday, March 9: Appraisal\n• Wednesday, March 17: Title commitment due\n• Saturday, April 3: Signing'
  const text =
    'Lo pedimos hoy.\n• Martes, 9 de marzo: Tasación\n• Miércoles 17 de marzo: Compromiso de título\n• Sábado, 3 de abril: Firma'
  expect(hasOnlySourceFacts(text, source, TODAY)).toBe(true)
})
