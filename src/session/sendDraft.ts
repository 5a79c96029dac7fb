import { ApiError, hasErrorCode } from '../api/errors';
import type { Question, Topic } from '../api/types';
import type { PhotoPicker } from '../services/photoPicker';
import { createIdempotencyKey, type Draft } from '../storage/DraftStore';
import { cleanQuestionText } from '../utils/validation';
import type { UserScope } from './userScope';

export interface SendRequest {
  draftId: string;
  draft: Draft;
  topic: Topic;
}

export interface SendResult {
  questionId: string;
  /** True when an earlier version of the draft had already been accepted. */
  wasAlreadySent: boolean;
}

/** The question was not sent, because its photo did not reach the server. */
export class PhotoUploadError extends Error {
  readonly reason: unknown;

  constructor(reason: unknown) {
    super('The photo upload failed');
    this.reason = reason;
  }
}

async function uploadPhoto(
  { api }: UserScope,
  picker: PhotoPicker,
  uri: string,
): Promise<string> {
  try {
    return (await api.uploadPhoto(await picker.createUploadBody(uri))).id;
  } catch (error) {
    throw new PhotoUploadError(error);
  }
}

async function postDraft(
  user: UserScope,
  picker: PhotoPicker,
  { draftId, draft, topic }: SendRequest,
): Promise<Question> {
  const photo = draft.photo && {
    ...draft.photo,
    id: draft.photo.id ?? (await uploadPhoto(user, picker, draft.photo.uri)),
  };
  // The key and the photo id reach the disk first, so that a send repeated
  // after a lost response or a restart is the same request.
  await user.drafts.save(draftId, { ...draft, photo, isUnconfirmed: true });
  try {
    return await user.api.createQuestion({
      topic,
      text: cleanQuestionText(draft.text),
      photoId: photo?.id,
      idempotencyKey: draft.idempotencyKey,
    });
  } catch (error) {
    // The server looks up the key first, so these refusals prove that no send was accepted.
    if (
      hasErrorCode(error, 'insufficient_credits') ||
      hasErrorCode(error, 'rate_limited')
    ) {
      await user.drafts.save(draftId, {
        ...draft,
        photo,
        isUnconfirmed: false,
      });
    }
    // The server removes a photo that stays unattached for an hour.
    if (draft.photo?.id && hasErrorCode(error, 'photo_not_found')) {
      return postDraft(user, picker, {
        draftId,
        topic,
        draft: detachUpload(draft),
      });
    }
    throw error;
  }
}

function detachUpload(draft: Draft): Draft {
  return { ...draft, photo: draft.photo && { ...draft.photo, id: null } };
}

/** Sends a draft. However often it is called for one draft, the user is charged once. */
export async function sendDraft(
  user: UserScope,
  picker: PhotoPicker,
  request: SendRequest,
): Promise<SendResult> {
  try {
    const question = await postDraft(user, picker, request);
    user.questions.save(question);
    await user.drafts.remove(request.draftId);
    return { questionId: question.id, wasAlreadySent: false };
  } catch (error) {
    if (!(error instanceof ApiError && error.details.questionId)) {
      throw error;
    }
    // `idempotency_conflict`: the edits stay as a new draft, which only the user may send.
    await user.drafts.save(request.draftId, {
      ...detachUpload(request.draft),
      idempotencyKey: createIdempotencyKey(),
      isUnconfirmed: false,
    });
    return { questionId: error.details.questionId, wasAlreadySent: true };
  }
}
