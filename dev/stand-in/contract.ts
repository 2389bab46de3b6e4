import path from 'node:path';

import { OpenAPIBackend } from 'openapi-backend';

import { repositoryDirectory } from '../server/paths';

/** The parts of a dereferenced OpenAPI schema that the server reads. */
export interface Schema {
  type?: string;
  nullable?: boolean;
  required?: string[];
  properties?: Record<string, Schema>;
  items?: Schema;
  allOf?: Schema[];
  anyOf?: Schema[];
}

const ZERO_VALUES: Record<string, unknown> = { string: '', integer: 0, boolean: false, array: [] };

export const contract = new OpenAPIBackend({
  definition: path.join(repositoryDirectory, 'apps/server/openapi.yaml'),
  apiRoot: '/v1',
  coerceTypes: true,
  // Compiles each validator on first use.
  quick: true,
  strict: true,
  ajvOpts: {
    formats: {
      uuid: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
      'date-time': (text: string) => !Number.isNaN(Date.parse(text)),
    },
  },
});

/** Ajv refuses `nullable` without `type`, which is how OpenAPI 3.0 spells a nullable reference. */
function rewriteNullableReferences(node: unknown): void {
  if (typeof node !== 'object' || node === null) return;
  const schema: Schema = node;
  if (schema.nullable && schema.allOf) {
    schema.type = schema.allOf[0]?.type;
    schema.anyOf = [...schema.allOf, { type: 'null' }];
    delete schema.allOf;
  }
  Object.values(node).forEach(rewriteNullableReferences);
}

export async function loadContract(): Promise<void> {
  await contract.init();
  rewriteNullableReferences(contract.definition.components);
}

export function getSchema(name: string): Schema {
  return contract.definition.components?.schemas?.[name] as Schema;
}

/** Drops the fields that `schema` lacks, and gives each absent required field its zero value. */
export function applySchema(value: unknown, schema: Schema): unknown {
  const { items, properties, required = [] } = schema;
  if (value === undefined || value === null) {
    return schema.nullable ? null : ZERO_VALUES[schema.type ?? ''];
  }
  if (items && Array.isArray(value)) return value.map((item) => applySchema(item, items));
  if (!properties) return value;
  const fields = value as Record<string, unknown>;
  return Object.fromEntries(
    Object.entries(properties)
      .filter(([name]) => required.includes(name) || (fields[name] ?? null) !== null)
      .map(([name, property]) => [name, applySchema(fields[name], property)]),
  );
}
