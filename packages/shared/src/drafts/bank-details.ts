/** Digits in groups separated by one space, dot or hyphen. */
const NUMBER_PATTERN = /\d+(?:[ .-]\d+)*/g
const DATE_OR_PRICE_PATTERN =
  /\b(?:20\d\d-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]20\d\d)\b|\$ ?\d[\d,]*(?:\.\d\d)?/g
const PHONE_OR_ZIP_PATTERN = /^(?:(?:1[ .-])?\d{3}[ .-]\d{3}[ .-]\d{4}|\d{3}[.-]\d{4}|\d{5}-\d{4})$/
const SSN_PATTERN = /(?<![\d-])\d{3}([ .-])\d{2}\1\d{4}(?![\d-])/
const IBAN_PATTERN = /\biban\b\W*(?:is\W*)?[a-z]{2}\d{2}/

// Each label pattern is tested against the text that precedes a number.
const LABEL_SUFFIX = String.raw`(?:\W|\b(?:number|num|no|id|is|was|now|to|be|will|has|changed|new|es)\b)*$`
const REFERENCE_LABEL_PATTERN = new RegExp(
  String.raw`(?:\+|\b(?:loan|mls|file|gf|order|policy|parcel|apn|case|escrow|invoice|license|nmls|tracking|confirmation|zip|phone|call|text|cell|mobile|tel|fax)(?![a-z])${LABEL_SUFFIX})$`,
)
const SENSITIVE_LABEL_PATTERN = new RegExp(
  String.raw`\b(?:routing|aba|rtn|transit|account|acct|acc|a/c|checking|savings|card|visa|mastercard|amex|ssn|ss|itin|social|social security|cuenta|ruta|tarjeta)(?![a-z])${LABEL_SUFFIX}`,
)
const TRANSFER_CONTEXT_PATTERN =
  /\b(?:wire|wiring|ach|routing|account|acct|bank|deposit|transfer|funds)\b/
const CONTEXT_LENGTH = 60

function hasRoutingChecksum(digits: string): boolean {
  if (!/^(?:0\d|1[0-2]|2[1-9]|3[0-2]|6[1-9]|7[0-2]|80)\d{7}$/.test(digits)) return false
  const weights = [3, 7, 1]
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (weights[index % 3] ?? 0),
    0,
  )
  return sum % 10 === 0
}

function hasCardChecksum(digits: string): boolean {
  if (!/^[2-6]\d{12,18}$/.test(digits)) return false
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2)
    return total + (value > 9 ? value - 9 : value)
  }, 0)
  return sum % 10 === 0
}

/** Tests each prefix of `groups`, because an expiry date or an account number often follows. */
function hasBankChecksum(groups: string[]): boolean {
  const prefixes = groups.slice(0, 19).map((_, index) => groups.slice(0, index + 1).join(''))
  return [...groups, ...prefixes].some(
    (digits) => hasRoutingChecksum(digits) || hasCardChecksum(digits),
  )
}

function isSensitiveNumber(number: string, precedingText: string): boolean {
  const groups = number.split(/\D/)
  const digitCount = groups.join('').length
  if (digitCount < 6) return false
  if (SENSITIVE_LABEL_PATTERN.test(precedingText)) return true
  if (REFERENCE_LABEL_PATTERN.test(precedingText) || PHONE_OR_ZIP_PATTERN.test(number)) return false
  if (SSN_PATTERN.test(number) || hasBankChecksum(groups)) return true
  return digitCount >= 8 && TRANSFER_CONTEXT_PATTERN.test(precedingText)
}

/**
 * Detects routing, account, card and Social Security numbers. Phone numbers, ZIP+4 codes, dates,
 * prices and labeled reference numbers (loan, MLS, file) do not match.
 */
export function containsBankDetails(text: string): boolean {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00AD\u200B-\u200F\u2060]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(DATE_OR_PRICE_PATTERN, 'value')
  if (IBAN_PATTERN.test(normalizedText)) return true
  return [...normalizedText.matchAll(NUMBER_PATTERN)].some((match) =>
    isSensitiveNumber(
      match[0],
      normalizedText.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index),
    ),
  )
}

export const BANK_DETAILS_MESSAGE =
  'This message looks like it has a routing, account, card or Social Security number. Remove it, and share it by phone instead.'
