import {type CalendarDate, daysBetween} from '../../models/calendar';
import type {Insurance} from '../../models/cards/insurance';
import type {Card} from '../../models/cards/wallet';
import type {Formatter} from '../../translation/formatter';
import type {Fact} from '../generic/Facts';

interface CardWording {
  issuer: string;
  title: string;
  /** The number and date that are printed on the drawn card. */
  printed: Fact[];
  others: Fact[];
}

export function describeCard(card: Card, format: Formatter): CardWording {
  const {t} = format;
  const date = (day: CalendarDate | null): string | null =>
    day && format.date(day);
  if (card.type === 'insurance') {
    return {
      issuer: t('cards.insurance.title'),
      title: card.insurer,
      printed: [
        {label: t('cards.fields.policyNumber'), value: card.policyNumber},
        {label: t('cards.fields.validTo'), value: date(card.validTo)},
      ],
      others: [
        {label: t('cards.fields.emergencyPhone'), value: card.emergencyPhone},
        {label: t('cards.fields.validFrom'), value: date(card.validFrom)},
      ],
    };
  }
  return {
    issuer: card.agency,
    title: card.level,
    printed: [
      {label: t('cards.fields.cardNumber'), value: card.cardNumber},
      {label: t('cards.fields.issuedOn'), value: date(card.issuedOn)},
    ],
    others: [
      {
        label: t('cards.fields.depthLimitM'),
        value: format.quantity('depth', card.depthLimitM),
      },
      {
        label: t('cards.fields.level'),
        value: card.aboveEntryLevel ? t('cards.fields.aboveEntryLevel') : null,
      },
      {label: t('cards.fields.expiresOn'), value: date(card.expiresOn)},
    ],
  };
}

/** The warning for a policy that has ended or soon will. */
export function describeEnding(
  {validTo}: Insurance,
  today: CalendarDate,
  format: Formatter,
): {tone: 'amber' | 'red'; message: string} {
  const {t} = format;
  const count = daysBetween(today, validTo);
  if (count < 0) {
    return {
      tone: 'red',
      message: t('cards.banner.ended', {date: format.date(validTo)}),
    };
  }
  return {
    tone: 'amber',
    message:
      count === 0
        ? t('cards.banner.endsToday')
        : t('cards.banner.endsIn', {count}),
  };
}
