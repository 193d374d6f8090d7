import {type Answer, answerSchema} from '../../models/assistant/ask';
import {simplifyMarkdown} from './markdown';
import {destinationsNamedIn} from './mentions';

const TAG = / ?\[\[[^[\]\n]*\]\]/g;
const MONTH_TAG = /\[\[month: ?0?([1-9]|1[0-2])\]\]/i;
/** Destination names that are common nouns in lower case: Spanish "socorro" is emergency aid. */
const COMMON_NOUN = /(?<![\p{L}[])(socorro|brothers|кокос|коне)(?!\p{L})/gu;

/** Turns a model's reply into an answer. Throws if no text that can be stored is left. */
export function readReply(reply: string): Answer {
  const month = reply.match(MONTH_TAG)?.[1];
  return answerSchema.parse({
    text: simplifyMarkdown(reply.replace(TAG, '')),
    destinationIds: destinationsNamedIn(reply.replace(COMMON_NOUN, '')),
    month: month ? Number(month) : null,
  });
}
