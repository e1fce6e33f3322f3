import fc from 'fast-check';
import { z } from 'zod';

export interface ArbitraryOptions {
  /** Gives every optional and nullable field a value, and every list and text some content. */
  isComplete?: boolean;
}

const MAX_LIST_LENGTH = 3;
const DEFAULT_NUMBER_BOUND = 1e9;

function createNumberArbitrary(schema) {
  const json = z.toJSONSchema(schema);
  const min = json.minimum ?? json.exclusiveMinimum ?? -DEFAULT_NUMBER_BOUND;
  const max = json.maximum ?? json.exclusiveMaximum ?? DEFAULT_NUMBER_BOUND;
  if (json.type === 'integer') return fc.bigInt(BigInt(min), BigInt(max)).map(Number);
  const uniform = fc.nat(1_000).map((step) => min + ((max - min) * step) / 1_000);
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return fc.oneof(uniform, fc.double({ min, max, noNaN: true })).map((value) => value + 0);
}

function createStringArbitrary(schema, { isComplete }: ArbitraryOptions) {
  const { pattern, minLength = isComplete ? 1 : 0, maxLength } = z.toJSONSchema(schema);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  const unit = fc.oneof(
    fc.string({ minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('\n', '\r', '"', '\\', '\0', '\u2028', '\ud83c', 'é'),
  );
  return fc.string({ unit, minLength, maxLength });
}

function createUncheckedArbitrary(schema, options: ArbitraryOptions) {
  const createChild = (child) => createArbitrary(child, options);
  const minLength = options.isComplete ? 1 : 0;
  switch (schema.type) {
    case 'number':
      return createNumberArbitrary(schema);
    case 'string':
      return createStringArbitrary(schema, options);
    case 'boolean':
      return fc.boolean();
    case 'enum':
      return fc.constantFrom(...schema.options);
    case 'literal':
      return fc.constantFrom(...schema.values);
    case 'union':
      return fc.oneof(...schema.options.map(createChild));
    case 'default':
    case 'prefault':
    case 'lazy':
      return createChild(schema.unwrap());
    case 'optional':
    case 'nullable': {
      const value = createChild(schema.unwrap());
      const nil = schema.type === 'nullable' ? null : undefined;
      return options.isComplete ? value : fc.option(value, { nil, freq: 2 });
    }
    case 'array':
      return fc.array(createChild(schema.element), { minLength, maxLength: MAX_LIST_LENGTH });
    case 'record':
      return fc.dictionary(createChild(schema.keyType), createChild(schema.valueType), {
        minKeys: minLength,
        maxKeys: MAX_LIST_LENGTH,
      });
    case 'object': {
      const fields = Object.entries(schema.shape).map(([key, child]) => [key, createChild(child)]);
      return fc.record(Object.fromEntries(fields));
    }
    default:
      throw new TypeError(`No arbitrary for schema.type ${schema.type}`);
  }
}

/** Values of a zod schema. It follows the schema, so a new field is covered without a change here. */
export function createArbitrary<T>(
  schema: z.ZodType<T>,
  options: ArbitraryOptions,
): fc.Arbitrary<T> {
  return createUncheckedArbitrary(schema, options)
    .map((value) => schema.safeParse(value))
    .filter((result) => result.success)
    .map((result) => result.data);
}
