import type {Answer, Ask} from '../../models/assistant/ask';
import {rankGuide} from '../../models/assistant/ranking';
import {localDateAt} from '../../models/calendar';
import type {ServerContext} from '../context';
import {ApiError} from '../errors';
import type {TravelModel} from './ports';
import {readReply} from './reply';

/** Puts a question to the model, with the guide ranked for the diver. */
export async function consult(
  model: TravelModel,
  ask: Ask,
  {limits, now}: Pick<ServerContext, 'limits' | 'now'>,
): Promise<Answer> {
  const briefing = {
    ...ask,
    guide: rankGuide(ask.context),
    today: localDateAt(now()),
  };
  try {
    return readReply(
      await model.reply(briefing, AbortSignal.timeout(limits.answerMs)),
    );
  } catch (cause) {
    throw new ApiError('model_failed', 'The model gave no answer.', {cause});
  }
}
