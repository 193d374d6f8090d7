import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {v4 as randomId} from 'uuid';
import type {DiverContext} from '../../models/assistant/context';
import type {Message} from '../../models/assistant/message';
import {askAssistant} from '../../services/assistant/chat-service';
import {ApiError} from '../../services/backend/api-error';
import {useAccount} from '../../store/hooks';
import {useFormat} from '../generic/hooks/use-format';
import {STATUS_QUERY} from './use-status';

export const MESSAGES_KEY = ['assistantMessages'] as const;
const ATTEMPT_KEY = ['assistantAttempt'];

/** A question that has no answer yet. */
export interface Attempt {
  /** The id of its message, once it is answered. */
  id: string;
  question: string;
  /** Null while the answer is awaited. */
  problem:
    | 'assistant.failed'
    | 'assistant.tooFast'
    | 'common.saveFailed'
    | 'locked'
    | null;
}

interface Asking {
  attempt: Attempt | null;
  ask(question: string): Promise<void>;
  withdraw(): void;
}

function classifyError(error: unknown): Attempt['problem'] {
  if (!(error instanceof ApiError)) {
    return 'common.saveFailed';
  }
  if (error.code === 'assistant_locked') {
    return 'locked';
  }
  return error.code === 'rate_limited'
    ? 'assistant.tooFast'
    : 'assistant.failed';
}

/** The attempt lives in the account's query cache, so it goes on while the screen is closed. */
export function useAsking(
  context: DiverContext,
  messages: readonly Message[],
): Asking {
  const account = useAccount();
  const client = useQueryClient();
  const {language, units} = useFormat();
  const {data: attempt = null} = useQuery<Attempt | null>({
    queryKey: ATTEMPT_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
  });

  function setAttempt(next: Attempt | null): void {
    client.setQueryData(ATTEMPT_KEY, next);
  }

  async function ask(question: string): Promise<void> {
    if (client.getQueryData<Attempt | null>(ATTEMPT_KEY)?.problem === null) {
      return;
    }
    const id = randomId();
    setAttempt({id, question, problem: null});
    try {
      await askAssistant(
        account,
        id,
        {question, language, units, context},
        Date.now,
      );
      await client.invalidateQueries({queryKey: MESSAGES_KEY});
      client.setQueryData<Attempt | null>(ATTEMPT_KEY, latest =>
        latest?.id === id ? null : latest,
      );
    } catch (error) {
      setAttempt({id, question, problem: classifyError(error)});
    }
    await client.invalidateQueries(STATUS_QUERY);
  }

  const isAnswered = messages.some(({id}) => id === attempt?.id);
  return {
    attempt: isAnswered ? null : attempt,
    ask,
    withdraw: () => setAttempt(null),
  };
}
