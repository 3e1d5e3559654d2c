const PASSWORD_LENGTH = { min: 10, max: 128 };

export const PASSWORD_HINT = `At least ${PASSWORD_LENGTH.min} characters. A few words work well.`;

/** Returns the message for a malformed address, or undefined. */
export function validateEmail(text) {
  if (text.trim() === '') {
    return 'Enter your company e-mail';
  }
  return /^[^\s@]+@[^\s@]+$/.test(text.trim())
    ? undefined
    : 'Enter an e-mail like name@company.com';
}

/** Returns the message for a password of the wrong length, or undefined. Spaces count. */
export function validateNewPassword(password) {
  const length = Array.from(password).length;
  if (length > PASSWORD_LENGTH.max) {
    return `Use at most ${PASSWORD_LENGTH.max} characters`;
  }
  return length < PASSWORD_LENGTH.min
    ? `Use at least ${PASSWORD_LENGTH.min} characters`
    : undefined;
}
