import type { FieldError } from '@/api/generated';

/** The values of `ContactFields`. */
export interface ContactValues {
  contactPhone: string;
  contactEmail: string;
}

type ContactInput = Record<keyof ContactValues, string | null>;

export function createContactValues(record?: Partial<ContactInput>): ContactValues {
  return { contactPhone: record?.contactPhone ?? '', contactEmail: record?.contactEmail ?? '' };
}

export function buildContactInput(values: ContactValues): ContactInput {
  return {
    contactPhone: values.contactPhone.trim() || null,
    contactEmail: values.contactEmail.trim() || null,
  };
}

export function findContactErrors(values: ContactValues): FieldError[] {
  const { contactPhone, contactEmail } = buildContactInput(values);
  return contactPhone || contactEmail ? [] : [{ field: 'contactPhone', code: 'contact_required' }];
}
