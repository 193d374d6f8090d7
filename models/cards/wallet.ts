import type {CalendarDate} from '../calendar';
import {isPresent} from '../collections';
import type {Photo, PhotoOwner} from '../photo';
import type {Edit} from '../sync/edits';
import {type Certification, highestFirst} from './certification';
import {latestEndFirst, type PolicyState, policyStateOn} from './cover';
import type {Insurance} from './insurance';
import {expiryStateOn} from './validity';

/** Width over height of a bank card, which dive cards share. */
export const CARD_ASPECT = 85.6 / 54;

export const CARD_SIDES = ['frontPhotoId', 'backPhotoId'] as const;
export type CardSide = (typeof CARD_SIDES)[number];
export type CardSides = Partial<Record<CardSide, string | null>>;

export type CertificationCard = Certification & {type: 'certification'};
export type InsuranceCard = Insurance & {type: 'insurance'};
export type Card = CertificationCard | InsuranceCard;

export interface Wallet {
  certifications: CertificationCard[];
  policies: InsuranceCard[];
}

export function cardStateOn(card: Card, day: CalendarDate): PolicyState {
  return card.type === 'insurance'
    ? policyStateOn(card, day)
    : expiryStateOn(card.expiresOn, day);
}

export function photoIdsOf(card: CardSides): string[] {
  return CARD_SIDES.map(side => card[side]).filter(isPresent);
}

const STATE_ORDER: Record<PolicyState, number> = {
  valid: 0,
  expiring: 0,
  notStarted: 1,
  expired: 2,
};

/** What a shop asks for comes first: the highest certification and the policy in force. */
export function arrangeWallet(
  certifications: readonly Certification[],
  policies: readonly Insurance[],
  today: CalendarDate,
): Wallet {
  const inForceFirst = (a: Card, b: Card): number =>
    STATE_ORDER[cardStateOn(a, today)] - STATE_ORDER[cardStateOn(b, today)];
  return {
    certifications: highestFirst(certifications)
      .map((card): CertificationCard => ({...card, type: 'certification'}))
      .sort(inForceFirst),
    policies: policies
      .map((card): InsuranceCard => ({...card, type: 'insurance'}))
      .sort((a, b) => inForceFirst(a, b) || latestEndFirst(a, b)),
  };
}

/** For the counter. An expired card is left out, unless it was asked for or there is no other. */
export function cardsToShow(
  {certifications, policies}: Wallet,
  today: CalendarDate,
  askedId?: string,
): Card[] {
  const cards = [...certifications, ...policies];
  const current = cards.filter(
    card => card.id === askedId || cardStateOn(card, today) !== 'expired',
  );
  return current.length > 0 ? current : cards;
}

interface PhotoChange {
  owner: PhotoOwner;
  before: CardSides;
  after: CardSides;
  /** Every photo that was picked meanwhile. Those that are not on the card are left out. */
  picked: ReadonlyArray<Pick<Photo, 'id' | 'width' | 'height'>>;
  createdAt: string;
}

/** Creates the photo records that a card gained, and removes those that it lost. */
export function cardPhotoEdits({
  owner,
  before,
  after,
  picked,
  createdAt,
}: PhotoChange): Edit[] {
  const shown = photoIdsOf(after);
  return [
    ...picked
      .filter(({id}) => shown.includes(id))
      .map(({id, ...size}): Edit => ({
        type: 'photo',
        id,
        create: {...owner, ...size, createdAt},
      })),
    ...photoIdsOf(before)
      .filter(id => !shown.includes(id))
      .map((id): Edit => ({type: 'photo', id, remove: true})),
  ];
}
