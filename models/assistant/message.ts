import {z} from 'zod';
import {instant, MAX_NOTES_LENGTH, text} from '../fields';

export const messageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: text(MAX_NOTES_LENGTH),
  destinationIds: z.array(text()).max(50).default([]),
  createdAt: instant,
});
export type MessageData = z.output<typeof messageSchema>;
export type Message = MessageData & {id: string};
