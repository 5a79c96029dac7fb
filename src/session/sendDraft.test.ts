import { createQuestion } from '../../test/fixtures';
import {
  API_URL,
  createErrorResponse,
  createResponse,
  mockServer,
} from '../../test/mockServer';
import { createServices } from '../../test/services';
import type { Draft } from '../storage/DraftStore';
import { sendDraft } from './sendDraft';
import { openUserScope } from './userScope';

const DRAFT: Draft = {
  text: ' Suena un chirrido ',
  photo: { uri: 'photo.jpg', id: null },
  idempotencyKey: 'key-1',
};
const UPLOADED_DRAFT: Draft = {
  ...DRAFT,
  photo: { uri: 'photo.jpg', id: 'old-photo' },
};

const openScope = () => openUserScope('user-1', { apiUrl: API_URL });
const acceptQuestion = () => createResponse(createQuestion(), 202);

async function send(draft: Draft, createQuestionHandler: jest.Mock) {
  mockServer({
    'POST /photos': () => createResponse({ id: 'new-photo' }, 201),
    'POST /questions': createQuestionHandler,
  });
  return sendDraft(await openScope(), createServices().photoPicker, {
    draftId: 'car',
    topic: 'car',
    draft,
  }).catch(error => error);
}

async function readStoredDraft() {
  return (await openScope()).drafts.getValue().car;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('an accepted send clears the draft', async () => {
  await send(DRAFT, jest.fn(acceptQuestion));

  expect(await readStoredDraft()).toBeUndefined();
});

test('a lost response leaves the key and the photo id on disk', async () => {
  await send(DRAFT, jest.fn().mockRejectedValue(new TypeError()));

  expect(await readStoredDraft()).toMatchObject({
    idempotencyKey: 'key-1',
    photo: { id: 'new-photo' },
    isUnconfirmed: true,
  });
});

test('an uploaded photo is not uploaded again', async () => {
  const handler = jest.fn(acceptQuestion);

  await send(UPLOADED_DRAFT, handler);

  expect(handler).toHaveBeenCalledWith({
    topic: 'car',
    text: 'Suena un chirrido',
    photoId: 'old-photo',
    idempotencyKey: 'key-1',
  });
});

test('a photo that the server removed is uploaded again once', async () => {
  const handler = jest.fn((_body: { photoId: string }) =>
    createErrorResponse(404, 'photo_not_found'),
  );

  await send(UPLOADED_DRAFT, handler);

  expect(handler.mock.calls.map(([body]) => body.photoId)).toEqual([
    'old-photo',
    'new-photo',
  ]);
});

test.each([
  [402, 'insufficient_credits'],
  [429, 'rate_limited'],
])('%i %s confirms that nothing was paid', async (status, code) => {
  await send(
    DRAFT,
    jest.fn(() => createErrorResponse(status, code)),
  );

  expect((await readStoredDraft())?.isUnconfirmed).toBe(false);
});

describe('on an idempotency conflict', () => {
  const createHandler = () =>
    jest.fn(() =>
      createErrorResponse(409, 'idempotency_conflict', { questionId: 'first' }),
    );

  test('names the first question without sending again', async () => {
    const handler = createHandler();

    expect(await send(DRAFT, handler)).toEqual({
      questionId: 'first',
      wasAlreadySent: true,
    });
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('keeps the edited text under a new key', async () => {
    await send(DRAFT, createHandler());

    expect(await readStoredDraft()).toMatchObject({
      text: DRAFT.text,
      idempotencyKey: expect.not.stringMatching('key-1'),
    });
  });
});
