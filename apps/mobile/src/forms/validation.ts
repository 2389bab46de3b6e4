import { type BaseIssue, type GenericSchema, getDotPath } from 'valibot';

import type { FieldError } from '@/api/generated';
import { formatNumber } from '@/format/number';
import { getLanguage, i18n, translateCode } from '@/i18n';

const codesByIssueType: Record<string, string> = {
  min_code_points: 'too_short',
  max_code_points: 'too_long',
  min_length: 'too_few',
  max_length: 'too_many',
  min_value: 'too_small',
  max_value: 'too_large',
};

/** Converts a schema violation to the error that the server would return for it. */
export function convertIssue(issue: BaseIssue<unknown>): FieldError {
  const isMissing = issue.input === undefined || issue.input === null || issue.input === '';
  return {
    field: getDotPath(issue) ?? '',
    code: isMissing ? 'required' : (codesByIssueType[issue.type] ?? 'invalid'),
    limit: typeof issue.requirement === 'number' ? issue.requirement : undefined,
  };
}

/** Each feature translates its own codes under `fieldErrors` in its namespace. */
export function describeFieldError({ code, limit = 0 }: FieldError): string {
  return translateCode(`fieldErrors.${code}`, i18n.t('fieldErrors.invalid'), {
    limit: formatNumber(limit, getLanguage()),
  });
}

interface SchemaNode extends GenericSchema {
  wrapped?: SchemaNode;
  pipe?: readonly { type: string; requirement?: unknown }[];
}

/** Reads the contract's `maxLength` from a generated string schema. */
export function getMaxLength(schema: SchemaNode): number | undefined {
  if (schema.wrapped) {
    return getMaxLength(schema.wrapped);
  }
  return schema.pipe?.find((action) => action.type === 'max_code_points')?.requirement as
    number | undefined;
}
