import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {unratedDiveIds} from '../../models/advice/comfort-chart';
import type {LoggedDive} from '../../models/advice/question';
import {joinFacts} from '../../translation/formatter';
import {comfortOptions} from '../generic/dive/comfort';
import {useFormat} from '../generic/hooks/use-format';
import {useSave} from '../generic/hooks/use-save';
import {Column} from '../generic/Layout';
import {Section} from '../generic/Section';
import {Segments} from '../generic/Segments';
import {Text} from '../generic/Text';
import {circumstancesOf} from './circumstances';
import {useDiveSummaries} from './use-dive-summaries';

const SHOWN_AT_ONCE = 2;

interface Props {
  waterTempC: number;
  dives: readonly LoggedDive[];
}

/** Lets an imported logbook start teaching: each tap rates one dive and brings up the next. */
export function RateDives({waterTempC, dives}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const save = useSave();
  const unratedIds = unratedDiveIds(waterTempC, dives);
  const shown = useDiveSummaries(unratedIds.slice(0, SHOWN_AT_ONCE));
  if (unratedIds.length === 0) {
    return null;
  }
  return (
    <Section title={t('advice.rateTitle')} gap="md">
      <Text variant="secondary" color="quiet">
        {t('advice.unrated', {count: unratedIds.length})}
      </Text>
      {shown.map(({id, number, site, date}) => {
        const name = joinFacts(t('dive.numbered', {number}), site);
        const {suit, temperature} = circumstancesOf(
          format,
          dives.find(dive => dive.id === id),
        );
        return (
          <Column key={id} gap="xs">
            <Text weight="semibold">{name}</Text>
            <Text variant="secondary" color="quiet">
              {joinFacts(format.date(date), temperature, suit)}
            </Text>
            <Segments
              label={name}
              options={comfortOptions(t)}
              value={null}
              onChange={comfort =>
                save([{type: 'dive', id, update: {comfort}}])
              }
            />
          </Column>
        );
      })}
    </Section>
  );
}
