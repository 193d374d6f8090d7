import type {Destination} from '../../models/assistant/guide';
import {
  dateInMonth,
  isInSeason,
  monthOf,
  MONTHS,
  shiftMonth,
  waterTempIn,
} from '../../models/assistant/seasons';
import type {CalendarDate} from '../../models/calendar';
import {spacedWords} from '../../server/assistant/mentions';
import type {Formatter} from '../../translation/formatter';

const MEDICAL =
  / (doctor|medic|medik|asth?ma|pregnan|diabet|heart|ears? |pain|dizz|numb |sick|arzt|lekarz|врач|астм)/;
const WARM = / (warm|calid|calient|chaud|ciepl|тепл)/;
const OTHERS = / (else|other|more|andere|otro|autre|inne|друг|еще)/;
const MAY = / (in may|mai|mayo|mei|maju?|ма[еия]) /;
const WARM_WATER_C = 27;

/** Wider than the guide's areas, and in English only. */
const REGIONS: Record<string, Array<Destination['area']>> = {
  'red sea': ['egypt'],
  europe: ['mediterranean', 'spain', 'portugal', 'scotland', 'iceland'],
  asia: ['indonesia', 'thailand', 'philippines', 'malaysia'],
  africa: ['egypt', 'tanzania', 'mozambique'],
};

export interface Wishes {
  isMedical: boolean;
  wantsOthers: boolean;
  month: number | null;
  /** How well a destination meets them in a month. */
  score(destination: Destination, month: number): number;
}

/** Asking for whale sharks is not asking for sharks. */
function keywordsOf(text: string): string {
  return spacedWords(text).replace('whale shark', 'whaleshark');
}

/** Picks keywords out of a question. */
export function readWishes(
  question: string,
  format: Formatter,
  today: CalendarDate,
): Wishes {
  const {t} = format;
  const words = keywordsOf(question);

  /** Leaves off the ending, which most of the languages inflect. */
  function mentions(label: string): boolean {
    const name = keywordsOf(label).trim();
    const stem = name.slice(0, Math.max(4, name.length - 3));
    return new RegExp(` ${stem}\\S{0,4} `).test(words);
  }

  const namedMonth = MONTHS.find(month =>
    month === 5
      ? MAY.test(words)
      : mentions(format.date(dateInMonth(month), 'month')),
  );

  return {
    isMedical: MEDICAL.test(words),
    wantsOthers: OTHERS.test(words),
    month:
      namedMonth ??
      (words.includes(' next month ') ? shiftMonth(monthOf(today), 1) : null),
    score(destination, month) {
      const {area, highlights} = destination;
      const isThere =
        mentions(t(`assistant.areas.${area}`)) ||
        Object.entries(REGIONS).some(
          ([region, areas]) =>
            words.includes(` ${region}`) && areas.includes(area),
        );
      const sights = highlights.filter(
        sight =>
          mentions(t(`assistant.highlights.${sight}`)) || mentions(sight),
      );
      const isWarm =
        WARM.test(words) && waterTempIn(destination, month) >= WARM_WATER_C;
      return (
        8 * Number(isThere) +
        4 * sights.length +
        Number(isWarm) +
        Number(isInSeason(destination, month))
      );
    },
  };
}
