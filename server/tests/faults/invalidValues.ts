import fc from 'fast-check';
import { committedDocument, type JsonSchema } from '../helpers/openApiOperations.js';

const VALID_FORMAT_VALUES: Record<string, string> = {
  uuid: '3f2b8c1e-6a4d-4e0b-9c57-1d2e3f4a5b6c',
  date: '2027-01-09',
  'date-time': '2027-01-09T08:00:00.000Z',
};

export const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '\ud800', "' or 1=1 --", '__proto__', '2027-13-45', '9'.repeat(300)),
);

const VALUES_BY_TYPE: Record<string, fc.Arbitrary<unknown>> = {
  null: fc.constant(null),
  boolean: fc.boolean(),
  number: fc.integer().map((value) => value + 0.5),
  string: textArbitrary,
  array: fc.array(fc.jsonValue({ maxDepth: 2 })),
  object: fc.dictionary(textArbitrary, fc.jsonValue({ maxDepth: 2 })),
};

/** Follows a reference, and flattens the document's only kind of union: a reference or null. */
function resolveSchema(schema: JsonSchema): JsonSchema {
  if (schema.anyOf?.[0]) return { ...resolveSchema(schema.anyOf[0]), type: ['object', 'null'] };
  return committedDocument.components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}

function buildValidObject({ properties = {} }: JsonSchema): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(properties).map(([name, property]) => [name, buildValidValue(property)]),
  );
}

export function buildValidValue(reference: JsonSchema): unknown {
  const schema = resolveSchema(reference);
  const [type] = [schema.type].flat();
  if (schema.enum) return schema.enum[0];
  if (type === 'object') return buildValidObject(schema);
  if (type === 'array') return [buildValidValue(schema.items ?? {})];
  return type === 'string' ? (VALID_FORMAT_VALUES[schema.format ?? ''] ?? 'text') : 1;
}

function listInvalidObjects(schema: JsonSchema): fc.Arbitrary<unknown>[] {
  const setProperty = (name: string, value: unknown) => ({
    ...buildValidObject(schema),
    [name]: value,
  });
  return [
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listInvalidValues(property).map((values) => values.map((value) => setProperty(name, value))),
    ),
    ...(schema.required ?? []).map((name) => fc.constant(setProperty(name, undefined))),
    ...(schema.additionalProperties === false
      ? [textArbitrary.map((name) => setProperty(`?${name}`, 1))]
      : []),
  ];
}

/** Returns one arbitrary for each rule of the schema, whose values break only that rule. */
export function listInvalidValues(reference: JsonSchema): fc.Arbitrary<unknown>[] {
  const schema = resolveSchema(reference);
  if (!schema.type) return [];
  const allowedTypes = [schema.type].flat();
  const wrongTypes = Object.entries(VALUES_BY_TYPE).filter(
    ([type]) => !allowedTypes.includes(type),
  );

  const arbitraries = [
    fc.oneof(...wrongTypes.map(([, values]) => values)),
    ...listInvalidObjects(schema),
  ];
  if (schema.enum ?? schema.format ?? schema.pattern) {
    arbitraries.push(textArbitrary.map((text) => `${text} ?`));
  }
  if (schema.maxLength) arbitraries.push(fc.constant('ọ'.repeat(schema.maxLength + 1)));
  if (schema.minimum !== undefined) arbitraries.push(fc.constantFrom(schema.minimum - 1, -1e300));
  if (schema.maximum !== undefined) arbitraries.push(fc.constantFrom(schema.maximum + 1, 1e300));
  for (const items of listInvalidValues(schema.items ?? {})) {
    arbitraries.push(items.map((item) => [item]));
  }
  return arbitraries;
}
