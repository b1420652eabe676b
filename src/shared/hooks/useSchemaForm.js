import { useForm } from 'react-hook-form';

// @hookform/resolvers would add zod 4's core to the bundle.
function createResolver(schema) {
  return (fieldValues) => {
    const result = schema.safeParse(fieldValues);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors = {};
    for (const { path, code, message } of result.error.issues) {
      errors[path[0]] ??= { type: code, message };
    }
    return { values: {}, errors };
  };
}

/** react-hook-form over a flat zod object `schema`. `handleSubmit` receives the parsed values. */
export function useSchemaForm({ schema, defaultValues }) {
  return useForm({ defaultValues, resolver: createResolver(schema) });
}
