import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** A resolver for a form whose schema depends on its current values. */
export function createDynamicResolver<Values extends FieldValues, Output>(
  createSchema: (values: Values) => z.ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values, context, options) => zodResolver(createSchema(values))(values, context, options);
}
