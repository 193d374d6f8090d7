import {z} from 'zod';
import {SECOND_MS} from '../calendar';
import {text} from '../fields';
import {LANGUAGES} from '../language';
import {clip} from '../text';
import {UNIT_SYSTEMS} from '../units';
import {contextSchema} from './context';
import {type Message, messageSchema} from './message';

export const ASK_LIMITS = {
  textLength: 2000,
  history: 10,
  answerMs: 30 * SECOND_MS,
};

/** `POST /assistant/ask` */
export const askSchema = z.strictObject({
  question: text(ASK_LIMITS.textLength),
  history: z
    .array(
      z.strictObject({
        role: messageSchema.shape.role,
        text: text(ASK_LIMITS.textLength),
      }),
    )
    .max(ASK_LIMITS.history),
  language: z.enum(LANGUAGES),
  units: z.enum(UNIT_SYSTEMS).default('metric'),
  context: contextSchema,
});
export type Ask = z.output<typeof askSchema>;

export const answerSchema = messageSchema.pick({
  text: true,
  destinationIds: true,
  month: true,
});
export type Answer = z.output<typeof answerSchema>;

export function historyOf(messages: readonly Message[]): Ask['history'] {
  return messages.slice(-ASK_LIMITS.history).map(message => ({
    role: message.role,
    text: clip(message.text, ASK_LIMITS.textLength),
  }));
}
