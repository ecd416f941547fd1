import {
  formatCountdown,
  formatDate,
  formatLongDate,
  getKeyDate,
  joinDetails,
  KEY_DATES,
  type KeyDateName,
  type MessageLink,
  type Party,
  PARTY_ROLE_LABELS,
} from '@keyday/shared'
import { type AssistantContext, createTextReply, type TextReply } from '../context'

export const CAPABILITIES_REPLY = createTextReply(
  [
    "I can't answer that from this closing's record, and I don't change the record. I can:",
    "• tell you what's left, what's late or what's due this week",
    '• look up a date, a party or a document',
    '• draft a client update, or chase a document',
  ].join('\n'),
)

export function answerKeyDates(
  names: KeyDateName[],
  { closing, today }: AssistantContext,
): TextReply {
  const answers = names.map((name) => {
    const { label } = KEY_DATES[name]
    const date = getKeyDate(closing, name)
    const link: MessageLink = {
      kind: 'keyDate',
      targetId: name,
      label,
      detail: date ? formatDate(date, today) : 'Not set',
      isLate: false,
    }
    if (date === null) return { line: `${label}: no date is set yet.`, link }
    const line = `${label}: ${formatLongDate(date, today)}`
    if (name === 'effective') return { line: `${line}.`, link }
    if (closing.metDates.includes(name)) return { line: `${line} (met).`, link }
    return {
      line: `${line} (${formatCountdown(date, today).toLowerCase()}).`,
      link: { ...link, isLate: date < today },
    }
  })
  return createTextReply(
    answers.map(({ line }) => line).join('\n'),
    answers.map(({ link }) => link),
  )
}

export function answerParties(parties: Party[]): TextReply {
  if (parties.length === 0) return createTextReply('This closing has no parties yet.')
  const lines = parties.map(
    ({ name, role, phone, email }) =>
      `${PARTY_ROLE_LABELS[role]}: ${name}, ${joinDetails(phone, email) || 'no contact details yet'}`,
  )
  return createTextReply(
    lines.join('\n'),
    parties.map(({ id, name, role }) => ({
      kind: 'party',
      targetId: id,
      label: name,
      detail: PARTY_ROLE_LABELS[role],
      isLate: false,
    })),
  )
}
