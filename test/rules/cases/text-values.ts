// Text fields and document IDs. The shared Zod schemas decide the expected outcome.
import {
  checklistSchema,
  closingFieldsSchema,
  createLineSchema,
  documentFieldsSchema,
  idSchema,
  LIMITS,
  partyFieldsSchema,
  taskFieldsSchema,
} from '@keyday/shared'
import { buildCase, buildFieldCases, partitionBySchema } from '../support/build-cases'
import {
  buildChecklistCreate,
  buildChecklistUpdate,
  buildChildCreate,
  buildClosingCreate,
  overrideId,
} from '../support/requests'

const LINE_INPUTS = [
  'A',
  '<script>alert("x")</script> **bold** & {{name}}',
  'شارع الملك فهد ١٢',
  '\u200Fרחוב הרצל 5',
  '👩‍👩‍👧 Nguyễn family 🇺🇸',
  ' Pasted\ttext\r\nwith\u00A0breaks ',
  ...['x', '界', '🏠'].flatMap((character) => [
    character.repeat(LIMITS.nameLength),
    character.repeat(LIMITS.nameLength + 1),
  ]),
  '',
  '   ',
  null,
  42,
  ['text'],
]
// The schemas normalize these, so the app never sends them.
const UNNORMALIZED_LINES = [' indented', 'two\nlines', 'null\u0000byte', '\u001Bescape']

const EMAIL_DOMAIN = '@example.com'
const EMAIL_INPUTS = [
  null,
  'a@b.co',
  "dana.o'neil+closing_2-b@mail.title-co.example",
  'Dana <DANA@Example.com>',
  EMAIL_DOMAIN.padStart(LIMITS.nameLength, 'a'),
  EMAIL_DOMAIN.padStart(LIMITS.nameLength + 1, 'a'),
  '',
  'dana',
  'dana@',
  'dana@example',
  'dana@.',
  '.dana@example.com',
  'dana..lee@example.com',
  EMAIL_DOMAIN,
  'a@example.com,b@example.com',
  'dana@example.com?bcc=lee',
  'dana@example.com\nBcc: lee',
  '🏠@example.com',
  42,
]

const PHONE_INPUTS = [
  null,
  '(512) 555-0142',
  '(512) 555-0142 ext. 7',
  '+52 55 1234 5678',
  ...[9, 10, 24, 25].map((length) => '5'.repeat(length)),
  ...[0, 10, 11].map((length) => `(512) 555-0142 ext. ${'7'.repeat(length)}`),
  '',
  'call the office',
  '5125550142;body=hello',
  '٥١٢٥٥٥٠١٤٢',
  5125550142,
]

const ID_INPUTS = [
  'a',
  '0b9e6c1a-52d7-4f0e-9a35-7c1d2e8f4b60',
  'A_b',
  ...[119, 120, 128, 129].map((length) => 'a'.repeat(length)),
  '-a',
  'a b',
  'a?b',
]

function buildLineCases(request, field, schema) {
  const { allowed, denied } = partitionBySchema(schema, LINE_INPUTS)
  return buildFieldCases(request, {
    [field]: { allowed, denied: [...denied, ...UNNORMALIZED_LINES] },
  })
}

function isValidId(id) {
  return idSchema.safeParse(id).success
}

/** Callables must also accept the ID of the document's chase thread. */
function isValidDocumentId(id) {
  return isValidId(id) && isValidId(`document-${id}`)
}

function buildIdCases(request, isAllowed) {
  return ID_INPUTS.map((id) => buildCase(overrideId(request, id), isAllowed(id)))
}

export const TEXT_VALUE_CASES = {
  'single lines': [
    ...buildLineCases(buildClosingCreate(), 'address', closingFieldsSchema.shape.address),
    ...buildLineCases(buildChildCreate('parties'), 'name', partyFieldsSchema.shape.name),
    ...buildLineCases(buildChildCreate('tasks'), 'title', taskFieldsSchema.shape.title),
    ...buildLineCases(buildChildCreate('documents'), 'name', documentFieldsSchema.shape.name),
    ...buildLineCases(buildChildCreate('threads'), 'title', createLineSchema('a title')),
    ...buildLineCases(buildChecklistCreate(), 'name', checklistSchema.shape.name),
    ...buildLineCases(buildChecklistUpdate(), 'name', checklistSchema.shape.name),
  ],
  'contact details': buildFieldCases(buildChildCreate('parties'), {
    email: partitionBySchema(partyFieldsSchema.shape.email, EMAIL_INPUTS),
    phone: partitionBySchema(partyFieldsSchema.shape.phone, PHONE_INPUTS),
  }),
  'document IDs': [
    ...buildIdCases(buildClosingCreate(), isValidId),
    ...buildIdCases(buildChildCreate('parties'), isValidId),
    ...buildIdCases(buildChildCreate('tasks'), isValidId),
    ...buildIdCases(buildChildCreate('threads'), isValidId),
    ...buildIdCases(buildChildCreate('documents'), isValidDocumentId),
  ],
}
