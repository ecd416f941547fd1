import { hasBankChecksum } from './bank-checksums'

/** Digits in groups separated by a space, dot or hyphen. */
const NUMBER_PATTERN = /\d+(?:(?: - |[ .-])\d+)*/g
const DATE_OR_PRICE_PATTERN =
  /\b(?:20\d\d-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]20\d\d)\b|\$ ?\d[\d,]*(?:\.\d\d)?|\b\d+\.\d\d(?!\.?\d)/g
const PHONE_OR_ZIP_PATTERN =
  /(?<!\d[.-]?)(?:(?:1[ .-])?\d{3}[ .-]\d{3}[ .-]?\d{4}|\d{3}[.-]\d{4}|\d{5}-\d{4})(?![.-]?\d)/g
const SSN_PATTERN = /(?<!\d-?)\d{3}([ .-])\d{2}\1\d{4}(?!-?\d)/
const IBAN_PATTERN = /\biban\b\W*(?:is\W*)?[a-z]{2}\d{2}/
/** Words that separate a label from its number, as in "the account number for Dana is". */
const LABEL_QUALIFIER_PATTERN =
  /(?<=account|card|number|ssn|social) on file\b|(?<=number|ssn|#) (?:for|of|on|at) [a-z'’ ]{1,30}?(?= is\b|:)/g

const LABEL_SUFFIX = String.raw`(?![a-z])(?:\W|\b(?:number|num|no|id|s|is|was|now|to|be|will|has|changed|new|es)\b)*`
const ACCOUNT_LABEL = String.raw`\b(?:routing|aba|rtn|account|acct|accnt|acc|a/c|dda|ssn|cuenta)`
const LABELED_ACCOUNT_PATTERN = new RegExp(
  String.raw`${ACCOUNT_LABEL}${LABEL_SUFFIX}\d(?:[ .-]{0,3}\d){5}`,
)

// Tested against the text that precedes a number.
const SENSITIVE_LABEL_PATTERN = new RegExp(
  String.raw`\b(?:transit|checking|savings|card|visa|mastercard|amex|ss|itin|tax id|social|social security|ruta|tarjeta)${LABEL_SUFFIX}$`,
)
const REFERENCE_LABEL_PATTERN = new RegExp(
  String.raw`(?:://\S*|\b(?:loan|mls|file|gf|order|policy|parcel|apn|case|escrow ?(?:#|no|number)|invoice|license|nmls|tracking|confirmation|zip)${LABEL_SUFFIX}(?:\d?[a-z][a-z\d]{0,5}-?)?)$`,
)
const PHONE_LABEL_PATTERN = new RegExp(
  String.raw`(?:\+|\b(?:phone|call|text|reach|cell|mobile|tel|fax)(?: [a-z ]{1,30} (?:at|on))?${LABEL_SUFFIX})$`,
)
const TRANSFER_CONTEXT_PATTERN =
  /\b(?:wire|wiring|ach|routing|account|acct|bank|deposit|transfer|funds|money|payment)\b/

// Tested against the text that follows a number.
const TRAILING_LABEL_PATTERN =
  /^ ?(?:\(|is (?:[a-z'’]+ ){1,2})(?:routing|account|acct|checking|savings|ssn|social)\b/

const CONTEXT_LENGTH = 60

function isSensitiveNumber(number: string, precedingText: string, followingText: string): boolean {
  const groups = number.split(/\D+/)
  const digitCount = groups.join('').length
  if (digitCount < 6) return false
  if (SENSITIVE_LABEL_PATTERN.test(precedingText) || TRAILING_LABEL_PATTERN.test(followingText)) {
    return true
  }
  const isPhoneNumber =
    digitCount >= 10 && digitCount <= 13 && PHONE_LABEL_PATTERN.test(precedingText)
  if (isPhoneNumber || REFERENCE_LABEL_PATTERN.test(precedingText)) return false
  if (SSN_PATTERN.test(number) || hasBankChecksum(groups)) return true
  return digitCount >= 8 && TRANSFER_CONTEXT_PATTERN.test(precedingText)
}

function normalizeMessage(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[ \t_]+/g, ' ')
    .replace(LABEL_QUALIFIER_PATTERN, '')
    .replace(DATE_OR_PRICE_PATTERN, 'value ')
}

/**
 * Detects routing, account, card and Social Security numbers. Phone numbers, ZIP+4 codes, dates,
 * prices and labeled reference numbers (loan, MLS, file) do not match.
 */
export function containsBankDetails(text: string): boolean {
  const normalizedText = normalizeMessage(text)
  // Checked before masking, because an account number can have the format of a phone number.
  if (IBAN_PATTERN.test(normalizedText) || LABELED_ACCOUNT_PATTERN.test(normalizedText)) return true

  const maskedText = normalizedText.replace(PHONE_OR_ZIP_PATTERN, 'value ')
  return [...maskedText.matchAll(NUMBER_PATTERN)].some((match) => {
    const endIndex = match.index + match[0].length
    return isSensitiveNumber(
      match[0],
      maskedText.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index),
      maskedText.slice(endIndex, endIndex + CONTEXT_LENGTH),
    )
  })
}

export const BANK_DETAILS_MESSAGE =
  'This message looks like it has a routing, account, card or Social Security number. Remove it, and share it by phone instead.'
