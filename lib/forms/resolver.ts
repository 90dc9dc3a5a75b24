import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Reports the first issue of each field of a flat form. `@hookform/resolvers` does the same, but
 * Metro then bundles React Hook Form twice: once as an ES module and once as CommonJS.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };

    const entries = Object.entries(v.flatten(result.issues).nested ?? {}).map(([name, messages]) => [
      name,
      { type: 'validate', message: messages?.[0] },
    ]);
    return { values: {}, errors: Object.fromEntries(entries) as FieldErrors<Input> };
  };
}
