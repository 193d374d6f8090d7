import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {countDue} from '../../models/gear/servicing';
import {useToday} from '../generic/hooks/use-today';
import {TabBadge} from '../generic/TabBadge';
import {useGearStatuses} from './use-gear-statuses';

export function GearTabBadge(): ReactElement | null {
  const {t} = useTranslation();
  const count = countDue(useGearStatuses() ?? [], useToday());
  return count > 0 ? (
    <TabBadge
      tone="red"
      mark={String(count)}
      label={t('gear.dueCount', {count})}
    />
  ) : null;
}
