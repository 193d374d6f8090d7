import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {histogram, type Tally} from '../../models/dives/histogram';
import {shownValue, unitOf} from '../../models/units';
import {readLogbookFigures} from '../../services/logbook/statistics-service';
import type {Formatter} from '../../translation/formatter';
import {Absent} from '../generic/Absent';
import {type Bar, BarChart} from '../generic/BarChart';
import {DeepFigure} from '../generic/DeepFigure';
import {DeepPanel} from '../generic/DeepPanel';
import {EmptyState} from '../generic/EmptyState';
import {Facts} from '../generic/Facts';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {SideBySide} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {Records} from './Records';

/** Round figures in each system's own units. */
const BAND_WIDTHS = {
  depth: {metric: 5, imperial: 20},
  temperature: {metric: 3, imperial: 5},
};

function bandsOf(
  format: Formatter,
  quantity: keyof typeof BAND_WIDTHS,
  tallies: Tally[],
): Bar[] {
  const width = BAND_WIDTHS[quantity][format.units];
  const shown = tallies.map(({value, count}) => ({
    value: shownValue(quantity, value, format.units),
    count,
  }));
  return histogram(shown, width).map(({value, count}) => ({
    label: `${format.number(value)}–${format.inUnit(value + width, unitOf(quantity, format.units))}`,
    count,
  }));
}

export function FiguresScreen(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const figures = useLiveQuery({
    key: ['logbookFigures'],
    topics: ['dive', 'profile'],
    read: readLogbookFigures,
  });
  if (!figures) {
    return <Absent />;
  }

  const {logged, career, records} = figures;
  if (logged.lastDiveOn === null) {
    return (
      <Screen>
        <PageTitle title={t('log.statistics.title')} />
        <EmptyState
          icon={ChartColumn}
          title={t('log.emptyTitle')}
          body={t('log.statistics.emptyBody')}
          actions={[
            {
              label: t('log.logDive'),
              onPress: () => navigation.navigate('DayEntry'),
            },
          ]}
        />
      </Screen>
    );
  }

  const priorCount = career.diveCount - logged.diveCount;
  const charts = [
    [
      'perYear',
      histogram(figures.years, 1)
        .map(({value, count}) => ({label: String(value), count}))
        .reverse(),
    ],
    ['byDepth', bandsOf(format, 'depth', figures.depthsM)],
    [
      'byTemperature',
      bandsOf(format, 'temperature', figures.temperaturesC).reverse(),
    ],
  ] as const;

  return (
    <Screen>
      <PageTitle title={t('log.statistics.title')} />
      <DeepPanel>
        <SideBySide>
          <DeepFigure
            label={t('log.statistics.dives')}
            value={format.number(career.diveCount)}
          />
          <DeepFigure
            label={t('log.statistics.underWater')}
            value={format.totalTime(logged.bottomTimeMin)}
          />
        </SideBySide>
        {priorCount > 0 && (
          <Text variant="secondary" color="mist">
            {t('log.statistics.priorDives', {count: priorCount})}
          </Text>
        )}
      </DeepPanel>
      <Facts
        columns={3}
        facts={[
          {
            label: t('log.groupings.site'),
            value: format.number(figures.siteCount),
          },
          {
            label: t('log.statistics.averageDive'),
            value: format.quantity(
              'duration',
              Math.round(logged.bottomTimeMin / logged.diveCount),
            ),
          },
          {
            label: t('log.statistics.lastDive'),
            value: format.date(logged.lastDiveOn),
          },
        ]}
      />
      <Records records={records} career={career} />
      {charts.map(
        ([name, bars]) =>
          bars.length > 0 && (
            <Section key={name} title={t(`log.statistics.${name}`)}>
              <BarChart bars={bars} />
            </Section>
          ),
      )}
    </Screen>
  );
}
