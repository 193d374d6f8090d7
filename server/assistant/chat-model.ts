import {z} from 'zod';
import type {ModelSettings} from '../settings';
import type {TravelModel} from './ports';
import {buildPrompt} from './prompt';

const ANSWER_TOKENS = 700;
/** For the role marks that a chat template adds. */
const TEMPLATE_TOKENS = 100;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({content: z.string().nullish()}),
});
const completionSchema = z.object({choices: z.array(choiceSchema)});

/** Some servers leave a model's reasoning in the content, at times without its opening tag. */
function withoutReasoning(content: string): string {
  return content
    .replace(/^.*<\/think>/s, '')
    .replace(/<think>.*/s, '')
    .trim();
}

async function readCompletion(
  response: Response,
  signal: AbortSignal,
): Promise<string> {
  // A parser's own error would quote the body, which may quote the question.
  const body: unknown = await response
    .json()
    .catch(() => signal.throwIfAborted());
  const choice = completionSchema.safeParse(body).data?.choices[0];
  if (!response.ok || !choice) {
    throw new Error(
      `The model server sent no completion (HTTP ${response.status}).`,
    );
  }
  // The missing end of an answer may be its warning.
  if (choice.finish_reason === 'length') {
    throw new Error('The model was cut off at its token limit.');
  }
  const reply = withoutReasoning(choice.message.content ?? '');
  if (!reply) {
    throw new Error('The model gave an empty reply.');
  }
  return reply;
}

/** The chat-completions server, such as llama.cpp or Ollama, that the settings name, if any. */
export function createChatModel({
  MODEL_URL: url,
  MODEL_NAME: name,
  MODEL_KEY: key,
  MODEL_CONTEXT: contextTokens,
}: ModelSettings): TravelModel | undefined {
  if (!url) {
    return undefined;
  }
  const endpoint = `${url.replace(/\/$/, '')}/chat/completions`;
  return {
    async reply(briefing, signal) {
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(key && {Authorization: `Bearer ${key}`}),
        },
        body: JSON.stringify({
          model: name,
          messages: buildPrompt(
            briefing,
            contextTokens - ANSWER_TOKENS - TEMPLATE_TOKENS,
          ),
          stream: false,
          max_tokens: ANSWER_TOKENS,
          temperature: 0.4,
          // Reasoning would use up the answer's tokens. Ollama reads the first switch, llama.cpp the second.
          reasoning_effort: 'none',
          chat_template_kwargs: {enable_thinking: false},
        }),
        redirect: 'error',
        signal,
      });
      return readCompletion(response, signal);
    },
  };
}
