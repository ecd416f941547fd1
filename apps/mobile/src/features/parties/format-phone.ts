import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

/** Returns the display form of the one phone number in `text`, or `null`. The default country is the US. */
export function formatPhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'US')
  if (!phone?.isPossible()) return null
  const number =
    parsePhoneNumberFromString(phone.number)?.format(
      phone.countryCallingCode === '1' ? 'NATIONAL' : 'INTERNATIONAL',
    ) ?? null
  // The library's extension prefix varies by country.
  return phone.ext ? `${number} ext. ${phone.ext}` : number
}
