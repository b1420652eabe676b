/**
 * An expected failure whose `message` is written for the user and shown as it is.
 * Every other error is shown as a generic message.
 */
export class UserFacingError extends Error {
  name = 'UserFacingError';
}

/** Returns `input` parsed by the zod `schema`, or throws its first issue as a UserFacingError. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new UserFacingError(result.error.issues[0].message);
  }
  return result.data;
}
