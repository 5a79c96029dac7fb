import { ApiError, hasErrorCode } from '../../api/errors';
import { describeError, OFFLINE_TITLE } from '../../content/errorMessages';
import { PhotoUploadError } from '../../session/sendDraft';

export function describeSendError(error: Error): string {
  if (error instanceof PhotoUploadError) {
    const cause =
      error.reason instanceof ApiError
        ? describeError(error.reason)
        : 'Ya no está en el móvil: quítala y añádela de nuevo.';
    return `No se ha podido subir la foto. ${cause}`;
  }
  // The question may have arrived, so this must not say that nothing was spent.
  if (hasErrorCode(error, 'unreachable')) {
    return `${OFFLINE_TITLE}. Tu texto sigue aquí. Envíalo de nuevo: nunca se cobra dos veces.`;
  }
  return describeError(error);
}
