import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Card, cardStateOn} from '../../models/cards/wallet';
import {Badge} from '../generic/Badge';
import {useToday} from '../generic/hooks/use-today';

const LOOKS = {
  valid: {tone: 'green'},
  expiring: {tone: 'amber', icon: Clock},
  expired: {tone: 'red'},
  notStarted: {tone: 'info', icon: CalendarClock},
} as const;

interface Props {
  card: Card;
}

/** Most certifications last for life, so a valid one gets no badge. */
export function CardBadge({card}: Props): ReactElement | null {
  const {t} = useTranslation();
  const state = cardStateOn(card, useToday());
  return card.type === 'certification' && state === 'valid' ? null : (
    <Badge label={t(`cards.states.${state}`)} {...LOOKS[state]} />
  );
}
