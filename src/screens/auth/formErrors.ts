import { ApiError, type ApiErrorCode } from '../../api/errors';
import { describeError } from '../../content/errorMessages';
import { INVALID_EMAIL_MESSAGE } from '../../utils/validation';

/** Messages by the field that they appear under. `form` belongs to no field. */
export type FormErrors = Partial<
  Record<'email' | 'password' | 'code' | 'form', string>
>;

const FIELD_BY_CODE: Partial<Record<ApiErrorCode, keyof FormErrors>> = {
  email_taken: 'email',
  invalid_credentials: 'password',
  invalid_reset_code: 'code',
};

export function hasErrors(errors: FormErrors): boolean {
  return Object.values(errors).some(Boolean);
}

export function toFormErrors(error: Error): FormErrors {
  if (!(error instanceof ApiError)) {
    return { form: describeError(error) };
  }
  // The email is the only field that the server checks more strictly than the form.
  if (error.code === 'invalid_request') {
    return { email: INVALID_EMAIL_MESSAGE };
  }
  return { [FIELD_BY_CODE[error.code] ?? 'form']: describeError(error) };
}
