import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A typed number in E.164, read as Turkish unless it names another country. */
export function readTypedPhone(typed: string): string | undefined {
  const phone = parsePhoneNumberFromString(typed, 'TR');
  return phone?.isValid() ? phone.number : undefined;
}

/** `+905320000012` → `0532 000 00 12`. Text that is no number, such as an e-mail, stays as it is. */
export function formatPhone(stored: string): string {
  const phone = parsePhoneNumberFromString(stored, { extract: false });
  if (!phone) return stored;
  return phone.country === 'TR' ? phone.formatNational() : phone.formatInternational();
}
