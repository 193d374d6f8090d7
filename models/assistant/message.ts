import {z} from 'zod';
import {instant, MAX_NOTES_LENGTH, optional, text} from '../fields';

export const messageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: text(MAX_NOTES_LENGTH),
  destinationIds: z.array(text()).max(50).default([]),
  /** The month of travel that an answer is about. */
  month: optional(z.int().min(1).max(12)),
  createdAt: instant,
});
export type MessageData = z.output<typeof messageSchema>;
export type Message = MessageData & {id: string};

/** Each question with the answer that follows it. A message without its other half is left out. */
export function exchangesOf<Said extends Pick<Message, 'role'>>(
  messages: readonly Said[],
): Array<[question: Said, answer: Said]> {
  return messages.flatMap((question, index): Array<[Said, Said]> => {
    const answer = messages[index + 1];
    return question.role === 'user' && answer?.role === 'assistant'
      ? [[question, answer]]
      : [];
  });
}
