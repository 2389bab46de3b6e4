const URUGUAY_PREFIX = '+598';
/** Eight national digits, after an optional country code and an optional trunk zero. */
const URUGUAYAN_NUMBER_PATTERN = /^(?:(?:\+|00)?598)?0?([24]\d{7}|9[1-9]\d{6})$/;

/**
 * Returns typed text in E.164 if it is a Uruguayan number. This serves the form's preview only:
 * the server validates every number with libphonenumber, whose metadata the bundle leaves out.
 */
export function parseUruguayanPhone(text: string): string | undefined {
  const nationalNumber = URUGUAYAN_NUMBER_PATTERN.exec(text.replace(/[^\d+]/g, ''))?.[1];
  return nationalNumber && URUGUAY_PREFIX + nationalNumber;
}

/** Formats a Uruguayan number as it is dialed locally: "099 123 456" or "2901 2345". */
export function formatPhone(phone: string): string {
  return phone
    .replace(/^\+598(9\d)(\d{3})(\d{3})$/, '0$1 $2 $3')
    .replace(/^(?:\+598)?(\d{4})(\d{4})$/, '$1 $2');
}

/** A foreign number counts as mobile: newcomers give the one that their WhatsApp account has. */
export function isMobilePhone(phone: string): boolean {
  return phone.startsWith(URUGUAY_PREFIX)
    ? phone.startsWith(`${URUGUAY_PREFIX}9`)
    : phone.startsWith('+');
}
