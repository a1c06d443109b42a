import * as z from 'zod/mini';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const DELETION_KEYWORD = 'DELETE';
const MAX_PASSWORD_LENGTH = 256;

/** Loose on purpose: the server has the exact rule, and accepts international addresses. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const maxPasswordLength = z.maxLength(
  MAX_PASSWORD_LENGTH,
  `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
);

export const accountFields = {
  email: z
    .string()
    .check(
      z.trim(),
      z.toLowerCase(),
      z.regex(EMAIL_PATTERN, 'Enter a valid email address.'),
    ),

  password: z
    .string()
    .check(z.minLength(1, 'Enter your password.'), maxPasswordLength),

  newPassword: z.string().check(
    // The server counts code points, and `length` counts UTF-16 units.
    z.refine(
      text => [...text].length >= MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
    maxPasswordLength,
  ),

  code: z.string().check(
    z.overwrite(text => text.replace(/\s/g, '')),
    z.regex(
      new RegExp(`^\\d{${CODE_LENGTH}}$`),
      `Enter the ${CODE_LENGTH}-digit code.`,
    ),
  ),
};

const FIELD_NAMES_BY_ERROR_CODE = {
  email_taken: 'email',
  invalid_code: 'code',
  invalid_credentials: 'password',
};

/** Returns the name of the field that a failed request concerns, if any. */
export function getErrorFieldName(error) {
  return (
    FIELD_NAMES_BY_ERROR_CODE[error.code] ?? Object.keys(error.fields ?? {})[0]
  );
}
