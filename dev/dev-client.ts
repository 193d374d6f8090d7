import type {Edit} from '../models/sync/edits';
import {API_PATH} from './addresses';
import type {InboxMail} from './inbox';

/** The routes that only the dev site has. */
export interface DevClient {
  /** Newest first. */
  inbox(email?: string): Promise<InboxMail[]>;
  latestCode(email: string): Promise<string>;
  seed(email: string, edits: readonly Edit[]): Promise<void>;
  seedDemo(email: string): Promise<void>;
  ageFreeDay(email: string): Promise<void>;
}

export function createDevClient(siteUrl: string): DevClient {
  async function call(route: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(`${siteUrl}${API_PATH}/dev/${route}`, init);
    if (!response.ok) {
      throw new Error(`/dev/${route} failed: ${await response.text()}`);
    }
    return response;
  }

  async function post(route: string, body: object): Promise<void> {
    await call(route, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
  }

  async function inbox(email = ''): Promise<InboxMail[]> {
    return (await call(`inbox?${new URLSearchParams({email})}`)).json();
  }

  return {
    inbox,
    async latestCode(email) {
      const [mail] = await inbox(email);
      if (!mail) {
        throw new Error(`No code was sent to ${email}.`);
      }
      return mail.code;
    },
    seed: (email, edits) => post('seed', {email, edits}),
    seedDemo: email => post('demo', {email}),
    ageFreeDay: email => post('age-free-day', {email}),
  };
}
