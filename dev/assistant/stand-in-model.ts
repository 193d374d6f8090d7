import {type DiverContext, suitAt} from '../../models/assistant/context';
import type {RankedDestination} from '../../models/assistant/ranking';
import {
  dateInMonth,
  nextGoodMonth,
  waterTempIn,
} from '../../models/assistant/seasons';
import {destinationsNamedIn} from '../../server/assistant/mentions';
import type {Briefing, TravelModel} from '../../server/assistant/ports';
import {type Formatter, formatterFor} from '../../translation/formatter';
import {PHRASES} from './phrases';
import {readWishes} from './wishes';

const PICK_COUNT = 3;
/** Outweighs season and warmth, but not a place or a sight that was asked for. */
const FIT_SCORE = 3;

function describe(
  {destination, fit, month}: RankedDestination & {month: number},
  diver: DiverContext,
  format: Formatter,
): string {
  const {t} = format;
  const {id, highlights, minDives} = destination;
  const celsius = waterTempIn(destination, month);
  const sentences = [
    highlights.map(sight => t(`assistant.highlights.${sight}`)).join(', '),
    `${format.roughly('temperature', [celsius])} (${format.date(dateInMonth(month), 'month')}), ${format.suggestedSuit(suitAt(diver, celsius))}`,
    t(`assistant.fit.${fit}`, {dives: minDives}),
  ];
  return `- **${t(`assistant.destinations.${id}`)}** [[${id}]]: ${sentences.join('. ')}.`;
}

function standInReply({
  question,
  history,
  language,
  units,
  context,
  guide,
  today,
}: Briefing): string {
  const format = formatterFor(language, units);
  const phrases = PHRASES[language];
  const wishes = readWishes(question, format, today);
  if (wishes.isMedical) {
    return `${phrases.doctor}\n\n${phrases.standIn}`;
  }

  const named = destinationsNamedIn(question);
  const seen = wishes.wantsOthers
    ? destinationsNamedIn(history.map(({text}) => text).join(' '))
    : [];
  const picks = guide
    .filter(({destination: {id}}) =>
      named.length > 0 ? named.includes(id) : !seen.includes(id),
    )
    .map(entry => {
      const month = wishes.month ?? nextGoodMonth(entry.destination, today);
      const score =
        wishes.score(entry.destination, month) +
        (entry.fit === 'fits' ? FIT_SCORE : 0);
      return {...entry, month, score};
    })
    .sort((a, b) => b.score - a.score)
    .slice(0, PICK_COUNT);

  return [
    named.length > 0 ? phrases.named : phrases.picks,
    picks.map(pick => describe(pick, context, format)).join('\n'),
    phrases.standIn,
    wishes.month ? `[[month:${wishes.month}]]` : '',
  ].join('\n\n');
}

/** Answers from the ranked guide by keywords, without a model. */
export const standInModel: TravelModel = {
  reply: async briefing => standInReply(briefing),
};
