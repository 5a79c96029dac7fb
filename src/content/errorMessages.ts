import { ApiError, type ApiErrorCode } from '../api/errors';
import { formatCount } from '../utils/credits';

export const OFFLINE_TITLE = 'Sin conexión';

const GENERAL_MESSAGE = 'Algo ha fallado. Inténtalo de nuevo.';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: `${OFFLINE_TITLE}. Comprueba tu red e inténtalo de nuevo.`,
  service_unavailable:
    'El servicio no está disponible ahora. Inténtalo en unos minutos.',
  invalid_credentials: 'El correo o la contraseña no son correctos.',
  email_taken: 'Ya hay una cuenta con este correo. Inicia sesión.',
  invalid_reset_code: 'El código no es correcto o ha caducado.',
  insufficient_credits: 'No tienes créditos suficientes.',
  invalid_photo: 'No podemos leer esta foto. Prueba con otra.',
  payload_too_large: 'La foto pesa demasiado. Prueba con otra.',
};

export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return GENERAL_MESSAGE;
  }
  if (error.code === 'rate_limited') {
    const minutes = Math.max(
      1,
      Math.ceil((error.details.retryAfterSeconds || 0) / 60),
    );
    return `Demasiados intentos. Vuelve a probar en ${formatCount(
      minutes,
      'minuto',
      'minutos',
    )}.`;
  }
  return MESSAGES[error.code] ?? GENERAL_MESSAGE;
}
