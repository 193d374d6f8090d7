import {v4 as randomId} from 'uuid';
import {
  answerSchema,
  type Ask,
  ASK_LIMITS,
  historyOf,
} from '../../models/assistant/ask';
import type {Message} from '../../models/assistant/message';
import {SECOND_MS} from '../../models/calendar';
import {compareText} from '../../models/text';
import type {Account} from '../account';
import type {LocalData} from '../database/local-data';
import {readLocalValue, setLocalValues} from '../database/local-values';

const DRAFT_KEY = 'assistantDraft';
/** Outlasts the server's own wait for the model. */
const TIMEOUT_MS = ASK_LIMITS.answerMs + 10 * SECOND_MS;

/** Oldest first. */
export async function readMessages({records}: LocalData): Promise<Message[]> {
  const messages = await records.all('message');
  return messages.sort((a, b) => compareText(a.createdAt, b.createdAt));
}

/** What the diver typed and has had no answer to. */
export async function readDraft({db}: LocalData): Promise<string> {
  return (await readLocalValue<string>(db, DRAFT_KEY)) ?? '';
}

export function saveDraft({db}: LocalData, text: string): Promise<void> {
  return db.write(() => setLocalValues({[DRAFT_KEY]: text.trim() || null}));
}

/** Saves the question, under `id`, together with its answer. A failure saves neither. */
export async function askAssistant(
  account: Account,
  id: string,
  ask: Omit<Ask, 'history'>,
  now: () => number,
): Promise<void> {
  const earlier = await readMessages(account);
  const answer = await account.api.post(
    '/assistant/ask',
    {...ask, history: historyOf(earlier)},
    answerSchema,
    {timeoutMs: TIMEOUT_MS},
  );
  // The conversation keeps its order even if this phone's clock is behind another's.
  const last = earlier.at(-1);
  const time = Math.max(now(), last ? Date.parse(last.createdAt) + 1 : 0);
  const isDraftAnswered = (await readDraft(account)) === ask.question;
  await account.records.save(
    [
      {
        type: 'message',
        id,
        create: {
          role: 'user',
          text: ask.question,
          createdAt: new Date(time).toISOString(),
        },
      },
      {
        type: 'message',
        id: randomId(),
        create: {
          role: 'assistant',
          ...answer,
          createdAt: new Date(time + 1).toISOString(),
        },
      },
    ],
    isDraftAnswered ? {[DRAFT_KEY]: null} : {},
  );
}
