import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import type { ModelOutcome, StoreCommand } from '../../dev/devApi';
import type { Question, Topic } from '../../src/api/types';
import { TOPICS } from '../../src/content/topics';

export const PASSWORD = 'contraseña larga';

export function createEmail() {
  return `prueba${randomUUID().slice(0, 6)}@example.com`;
}

/** Arranges and inspects one user's state on the server. */
export class ApiUser {
  constructor(
    private readonly request: APIRequestContext,
    readonly session: { userId: string; token: string },
    readonly email = '',
  ) {}

  static async signUp(request: APIRequestContext, email = createEmail()) {
    const response = await request.post('/api/auth/signup', {
      data: { email, password: PASSWORD },
      failOnStatusCode: true,
    });
    const { sessionToken, account } = await response.json();
    return new ApiUser(
      request,
      { userId: account.id, token: sessionToken },
      email,
    );
  }

  async send(method: string, path: string, data?: object) {
    const headers = { Authorization: `Bearer ${this.session.token}` };
    const response = await this.request.fetch(`/api${path}`, {
      method,
      data,
      headers,
      failOnStatusCode: true,
    });
    return response.status() === 204 ? undefined : response.json();
  }

  getAccount() {
    return this.send('GET', '/account');
  }

  async getBalance(): Promise<number> {
    return (await this.getAccount()).balance;
  }

  /** Resolves the [reason, delta] pairs, oldest first. */
  async getLedger() {
    const { items } = await this.send('GET', '/credits/ledger?limit=100');
    return items.map(({ reason, delta }) => [reason, delta]).reverse();
  }

  async listQuestions(): Promise<Question[]> {
    return (await this.send('GET', '/questions?limit=100')).items;
  }

  listPhotoFiles(): Promise<string[]> {
    return this.send('GET', '/dev/photo-files');
  }

  setModelOutcome(outcome: ModelOutcome) {
    return this.send('PUT', '/dev/model-outcome', { outcome });
  }

  startQuestion(
    topic: Topic = 'car',
    text = TOPICS[topic].placeholder,
  ): Promise<Question> {
    return this.send('POST', '/questions', {
      topic,
      text,
      idempotencyKey: randomUUID(),
    });
  }

  async waitUntilSettled() {
    await expect
      .poll(
        async () => (await this.send('GET', '/credits/ledger')).reservedCredits,
        { intervals: [100] },
      )
      .toBe(0);
  }

  async ask(topic?: Topic, text?: string) {
    const question = await this.startQuestion(topic, text);
    await this.waitUntilSettled();
    return question;
  }

  async spendCredits(count: number) {
    for (let index = 0; index < count; index++) {
      await this.startQuestion(
        'car',
        `Pregunta número ${index + 1} sobre un chirrido`,
      );
    }
    await this.waitUntilSettled();
  }

  async runStoreCommand(
    command: StoreCommand,
    storeAccountId = this.session.userId,
  ): Promise<string> {
    return (
      await this.send('POST', `/dev/store/${command}`, { storeAccountId })
    ).signedResult;
  }

  async subscribe(storeAccountId?: string) {
    const signedResult = await this.runStoreCommand('purchase', storeAccountId);
    await this.send('POST', '/subscription/verify', { signedResult });
  }
}
