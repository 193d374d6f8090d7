import {z} from 'zod';
import type {DiveGroup} from '../advice/question';
import {stepOfSuit, SUIT_STEPS, type SuitStep} from '../advice/steps';
import {adviseSuit, baseStepAt} from '../advice/suit';
import type {CalendarDate} from '../calendar';
import {type Certification, highestFirst} from '../cards/certification';
import {isPresent} from '../collections';
import {COMFORTS, type Dive} from '../dives/dive';
import type {Totals} from '../dives/totals';
import {isInOrder, measure, optional, text} from '../fields';
import {clip} from '../text';

const CONTEXT_LIMITS = {certifications: 10, sites: 8, nameLength: 60};

/** Every whole degree that the guide's water can have. */
const GUIDE_TEMPS_C = Array.from({length: 29}, (_, index) => index + 2);

const name = text(CONTEXT_LIMITS.nameLength);
const suitRange = z.strictObject({
  suit: z.enum(SUIT_STEPS),
  fromC: measure('temperature'),
  toC: measure('temperature'),
});
export type SuitRange = z.output<typeof suitRange>;

/** All that a model may learn about a diver. Any other key is refused. */
export const contextSchema = z.strictObject({
  certifications: z
    .array(
      z.strictObject({
        agency: name,
        level: name,
        aboveEntryLevel: z.boolean(),
        depthLimitM: optional(measure('depth')),
      }),
    )
    .max(CONTEXT_LIMITS.certifications),
  totalDives: z.int().min(0),
  deepestM: optional(measure('depth')),
  suitHistory: z
    .array(
      suitRange.extend({
        comfort: optional(z.enum(COMFORTS)),
        dives: z.int().min(1),
      }),
    )
    .max(SUIT_STEPS.length * (COMFORTS.length + 1)),
  suitAdvice: z.array(suitRange).max(GUIDE_TEMPS_C.length),
  recentSites: z
    .array(z.strictObject({site: name, location: optional(name)}))
    .max(CONTEXT_LIMITS.sites),
});
export type DiverContext = z.output<typeof contextSchema>;

export type RecentSite = Pick<Dive, 'location'> & {site: string};

interface Sources {
  certifications: readonly Certification[];
  career: Totals;
  groups: readonly DiveGroup[];
  /** Newest first. */
  sites: readonly RecentSite[];
  today: CalendarDate;
}

function suitHistoryOf(
  groups: readonly DiveGroup[],
): DiverContext['suitHistory'] {
  return SUIT_STEPS.flatMap(suit => {
    const inSuit = groups.filter(group => stepOfSuit(group) === suit);
    return [...COMFORTS, null].flatMap(comfort => {
      const alike = inSuit.filter(group => group.comfort === comfort);
      const tempsC = alike.map(group => group.waterTempC).filter(isPresent);
      const dives = alike.reduce((sum, {count = 1}) => sum + count, 0);
      return dives > 0
        ? [
            {
              suit,
              comfort,
              fromC: Math.min(...tempsC),
              toC: Math.max(...tempsC),
              dives,
            },
          ]
        : [];
    });
  });
}

/** The calculator's answers, so that the model and the cards never disagree with it. */
function suitAdviceOf(groups: readonly DiveGroup[]): SuitRange[] {
  const ranges: SuitRange[] = [];
  for (const celsius of GUIDE_TEMPS_C) {
    const suit = adviseSuit(celsius, groups).suggestedStep;
    const last = ranges.at(-1);
    if (last?.suit === suit) {
      last.toC = celsius;
    } else {
      ranges.push({suit, fromC: celsius, toC: celsius});
    }
  }
  return ranges;
}

function shorten(typed: string): string {
  return clip(typed, CONTEXT_LIMITS.nameLength);
}

/** Copies field by field, so that nothing added to a record later can slip in. */
export function buildContext({
  certifications,
  career,
  groups,
  sites,
  today,
}: Sources): DiverContext {
  return {
    certifications: highestFirst(certifications)
      .filter(card => isInOrder(today, card.expiresOn))
      .slice(0, CONTEXT_LIMITS.certifications)
      .map(card => ({
        agency: shorten(card.agency),
        level: shorten(card.level),
        aboveEntryLevel: card.aboveEntryLevel,
        depthLimitM: card.depthLimitM,
      })),
    totalDives: career.diveCount,
    deepestM: career.deepestM,
    suitHistory: suitHistoryOf(groups),
    suitAdvice: suitAdviceOf(groups),
    recentSites: sites
      .slice(0, CONTEXT_LIMITS.sites)
      .map(({site, location}) => ({
        site: shorten(site),
        location: location && shorten(location),
      })),
  };
}

/** The diver's own suit for a whole degree. */
export function suitAt({suitAdvice}: DiverContext, celsius: number): SuitStep {
  return (
    suitAdvice.find(({fromC, toC}) => fromC <= celsius && celsius <= toC)
      ?.suit ?? baseStepAt(celsius)
  );
}
