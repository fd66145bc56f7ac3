import {
  formatIncompletePhoneNumber,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'US';

/** Returns `text` in E.164 form, or undefined if it cannot be a phone number. */
export function parsePhone(text: string): string | undefined {
  const number = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  return number?.isPossible() ? number.number : undefined;
}

/** Formats an E.164 number: "(303) 555-0142", or with its country code outside +1. */
export function formatPhone(phone: string): string {
  const number = parsePhoneNumberFromString(phone);
  return number?.countryCallingCode === '1'
    ? number.formatNational()
    : (number?.formatInternational() ?? phone);
}

/** Formats typed or pasted text. A deletion is left alone, or punctuation could not be erased. */
export function formatTypedPhone(text: string, previousText: string): string {
  if (text.length === previousText.length - 1) {
    return text;
  }
  return formatIncompletePhoneNumber(
    parseIncompletePhoneNumber(text),
    DEFAULT_COUNTRY,
  );
}
