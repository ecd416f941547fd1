import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { buildCallUrl, buildOutgoingUrl, WIRE_FRAUD_WARNING } from './outgoing'

const toRecipients = (...addresses) => addresses.map((address) => ({ address }))

describe('email', () => {
  function buildUrl(fields) {
    const draft = {
      draftChannel: 'email',
      draftSubject: 'Survey',
      body: 'Hi',
      draftRecipients: toRecipients('dana@example.com'),
      ...fields,
    }
    return new URL(buildOutgoingUrl(draft, 'ios'))
  }

  it('preserves reserved characters, accents and emoji', () => {
    const text = 'Q&A #4: 100% + José? a=b 🏠'
    const { searchParams } = buildUrl({ draftSubject: text, body: text })
    expect(Object.fromEntries(searchParams)).toEqual({
      subject: text,
      body: `${text}\r\n\r\n${WIRE_FRAUD_WARNING}`,
    })
  })

  it('encodes every line break as CRLF', () => {
    expect(buildUrl({ body: 'a\nb\r\nc\rd' }).search).toContain('body=a%0D%0Ab%0D%0Ac%0D%0Ad')
  })

  it('encodes each recipient', () => {
    const draftRecipients = toRecipients('dana+home@example.com', 'sam?cc=x@example.com')
    expect(buildUrl({ draftRecipients }).pathname).toBe(
      'dana%2Bhome@example.com,sam%3Fcc%3Dx@example.com',
    )
  })

  it('replaces lone surrogates', () => {
    expect(buildUrl({ draftSubject: 'a\uD83Cb\uDFE0' }).searchParams.get('subject')).toBe(
      'a\uFFFDb\uFFFD',
    )
  })

  it('allows no subject or body to add a header', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(
        '&bcc=x@example.com',
        '\r',
        '\n',
        '\u2028',
        '%0A',
        'Bcc:',
        '?',
        '#',
        '\uD83C',
        '\uDFE0',
      ),
    })
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (draftSubject, body) => {
        const { searchParams, hash } = buildUrl({ draftSubject, body })
        expect([...searchParams.keys()]).toEqual(['subject', 'body'])
        expect(searchParams.get('subject')).not.toMatch(/[\r\n\u2028]/)
        expect(hash).toBe('')
      }),
      { seed: 6068 },
    )
  })
})

describe('text message', () => {
  const draft = {
    draftChannel: 'sms',
    draftSubject: 'Survey',
    body: 'A&B\n#4',
    draftRecipients: toRecipients('(512) 555-0142 ext. 7'),
  }

  it.each([
    ['ios', 'sms:5125550142&body=A%26B%0A%234'],
    ['android', 'sms:5125550142?body=A%26B%0A%234'],
  ])('addresses one recipient on %s', (platform, expected) => {
    expect(buildOutgoingUrl(draft, platform)).toBe(expected)
  })

  it.each([
    ['ios', 'sms://open?addresses=5125550142,+525512345678&body=Hi'],
    ['android', 'sms:5125550142,+525512345678?body=Hi'],
  ])('addresses two recipients on %s', (platform, expected) => {
    const draftRecipients = toRecipients('(512) 555-0142', '+52 55 1234 5678')
    expect(buildOutgoingUrl({ ...draft, body: 'Hi', draftRecipients }, platform)).toBe(expected)
  })

  it('replaces lone surrogates', () => {
    expect(buildOutgoingUrl({ ...draft, body: '\uD83C' }, 'android')).toBe(
      'sms:5125550142?body=%EF%BF%BD',
    )
  })
})

it('dials an extension after a pause', () => {
  expect(buildCallUrl('(512) 555-0142 ext. 7')).toBe('tel:5125550142,7')
})
