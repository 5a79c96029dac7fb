// A test keeps these limits equal to the server's OpenAPI file.
export const QUESTION_LENGTH = { min: 10, max: 2000 };
export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const RESET_CODE_LENGTH = 8;

/** Counts code points, as the server does. An emoji is one, but two in `length`. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Removes what the server rejects and nobody can see: NUL and half an emoji. */
export function cleanQuestionText(text: string): string {
  return [...text]
    .filter(
      character => character !== '\0' && !/^[\ud800-\udfff]$/.test(character),
    )
    .join('')
    .trim();
}

// Each validator returns the Spanish error, or undefined for a valid value.

export function validateQuestionText(text: string): string | undefined {
  const length = countCharacters(cleanQuestionText(text));
  if (length < QUESTION_LENGTH.min) {
    return `Escribe al menos ${QUESTION_LENGTH.min} caracteres.`;
  }
  return length > QUESTION_LENGTH.max
    ? `Acorta el texto: el máximo son ${QUESTION_LENGTH.max} caracteres.`
    : undefined;
}

export const INVALID_EMAIL_MESSAGE = 'Revisa el correo: no parece válido.';

export function validateEmail(email: string): string | undefined {
  if (!email.trim()) {
    return 'Escribe tu correo.';
  }
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim())
    ? undefined
    : INVALID_EMAIL_MESSAGE;
}

export function validateCurrentPassword(password: string): string | undefined {
  return password ? undefined : 'Escribe tu contraseña.';
}

export function validateNewPassword(password: string): string | undefined {
  const length = countCharacters(password);
  if (length < PASSWORD_LENGTH.min) {
    return `Usa al menos ${PASSWORD_LENGTH.min} caracteres.`;
  }
  return length > PASSWORD_LENGTH.max
    ? `Usa como máximo ${PASSWORD_LENGTH.max} caracteres.`
    : undefined;
}

export function validateResetCode(code: string): string | undefined {
  const digits = code.replace(/\s/g, '');
  return /^\d+$/.test(digits) && digits.length === RESET_CODE_LENGTH
    ? undefined
    : `El código tiene ${RESET_CODE_LENGTH} cifras.`;
}
