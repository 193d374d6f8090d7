import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addMonths, type CalendarDate} from '../../../models/calendar';
import {Button} from '../Button';
import {useFormat} from '../hooks/use-format';
import {useToday} from '../hooks/use-today';
import {IconButton} from '../IconButton';
import {Column, Row} from '../Layout';
import {type DateChoice, MonthGrid} from './MonthGrid';
import {countTo, NumberGrid} from './NumberGrid';

export interface CalendarProps extends DateChoice {
  /** The month to show while there is no value. Today's, unless given. */
  opensAt?: CalendarDate | null;
  /** For dates that lie years away, such as a birthday. */
  startsWithYear?: boolean;
}

const YEARS_PER_PAGE = 20;
const MONTHS_PER_PAGE = {day: 1, month: 12, year: 12 * YEARS_PER_PAGE};

/** The picker's own header has English-only labels and small targets, so this one replaces it. */
export function Calendar({
  opensAt,
  startsWithYear,
  ...choice
}: CalendarProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [view, setView] = useState<keyof typeof MONTHS_PER_PAGE>(
    startsWithYear && !choice.value ? 'year' : 'day',
  );
  const [shown, setShown] = useState(choice.value ?? opensAt ?? today);
  const [year = 0, month = 0] = shown.split('-').map(Number);

  function move(months: number, nextView = view): void {
    setShown(addMonths(shown, months));
    setView(nextView);
  }

  return (
    <Column gap="sm">
      <Row>
        <IconButton
          filled
          icon={ChevronLeft}
          label={t('actions.previous')}
          onPress={() => move(-MONTHS_PER_PAGE[view])}
        />
        <Column fill>
          <Button
            kind="plain"
            icon={ChevronDown}
            label={
              view === 'day' ? format.date(shown, 'monthAndYear') : String(year)
            }
            onPress={() => setView(view === 'year' ? 'day' : 'year')}
          />
        </Column>
        <IconButton
          filled
          icon={ChevronRight}
          label={t('actions.next')}
          onPress={() => move(MONTHS_PER_PAGE[view])}
        />
      </Row>
      {view === 'year' && (
        <NumberGrid
          label={t('common.year')}
          columns={4}
          values={countTo(YEARS_PER_PAGE).map(
            index => year - (year % YEARS_PER_PAGE) + index,
          )}
          chosen={year}
          onPick={picked => move((picked - year) * 12, 'month')}
        />
      )}
      {view === 'month' && (
        <NumberGrid
          label={t('common.month')}
          columns={3}
          values={countTo(12).map(index => index + 1 - month)}
          chosen={0}
          show={offset => format.date(addMonths(shown, offset), 'month')}
          onPick={offset => move(offset, 'day')}
        />
      )}
      {view === 'day' && <MonthGrid {...choice} month={shown} />}
    </Column>
  );
}
