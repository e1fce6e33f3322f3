import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

interface CrossFieldFormOptions<Values extends FieldValues, Output> extends Omit<
  UseFormProps<Values, unknown, Output>,
  'resolver'
> {
  createSchema: (values: Values) => z.ZodType<Output, Values>;
}

/** The dotted path of each FieldError in the nested `errors`. */
function listErrorPaths(errors: object): string[] {
  return Object.entries(errors).flatMap(([key, error]) =>
    'message' in error ? key : listErrorPaths(error).map((path) => `${key}.${path}`),
  );
}

/** useForm for a form in which one field's rule depends on another field's value. */
export function useCrossFieldForm<Values extends FieldValues, Output>({
  createSchema,
  ...formOptions
}: CrossFieldFormOptions<Values, Output>): UseFormReturn<Values, unknown, Output> {
  const form = useForm<Values, unknown, Output>({
    ...formOptions,
    resolver: (values, context, options) =>
      zodResolver(createSchema(values))(values, context, options),
  });
  const { subscribe, trigger } = form;

  // useForm revalidates only the edited field, which would leave another field's error stale.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ errors, isSubmitted }) {
          const errorPaths = listErrorPaths(errors ?? {}) as FieldPath<Values>[];
          if (isSubmitted) void trigger();
          else if (errorPaths.length > 0) void trigger(errorPaths);
        },
      }),
    [subscribe, trigger],
  );

  return form;
}
