import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {readDayDraft} from '../../services/logbook/day-service';
import {Banner} from '../generic/Banner';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useAppNavigation} from '../routes';

/** Without this, a day left half typed would look lost. */
export function UnsavedDay(): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const date = useLiveQuery({
    key: ['unsavedDay'],
    topics: ['localValue'],
    read: async data => (await readDayDraft(data))?.date ?? null,
  });
  return date ? (
    <Banner
      tone="amber"
      icon={RotateCcw}
      message={t('log.unsavedDay', {date: format.date(date, 'dayAndMonth')})}
      onPress={() => navigation.navigate('DayEntry')}
    />
  ) : null;
}
