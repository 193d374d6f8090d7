import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Svg from 'react-native-svg';
import {comfortPoints, tallyWindow} from '../../models/advice/comfort-chart';
import type {DiveGroup} from '../../models/advice/question';
import {ratedDives, WINDOW_C} from '../../models/advice/suit';
import {COMFORTS} from '../../models/dives/dive';
import {joinFacts} from '../../translation/formatter';
import {useFormat} from '../generic/hooks/use-format';
import {Column, Panel, Row} from '../generic/Layout';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import {ComfortChart} from './ComfortChart';
import {ComfortMarks} from './ComfortMarks';

function Legend(): ReactElement {
  const {t} = useTranslation();
  return (
    <Row wrap gap="lg" aria-hidden>
      {COMFORTS.map(comfort => (
        <Row key={comfort} gap="xs">
          <Svg width={14} height={14}>
            <ComfortMarks comfort={comfort} centres={[{x: 7, y: 7}]} />
          </Svg>
          <Text variant="secondary" color="quiet">
            {t(`dive.comforts.${comfort}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

interface Props {
  waterTempC: number;
  dives: readonly DiveGroup[];
  onPick: (waterTempC: number) => void;
}

/** The chart, and its shaded window again in words. */
export function ComfortSection({
  waterTempC,
  dives,
  onPick,
}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const rated = useMemo(() => ratedDives(dives), [dives]);
  const points = useMemo(
    () => comfortPoints(rated, format.units),
    [rated, format.units],
  );
  const tallies = tallyWindow(waterTempC, rated);
  const window = {
    from: format.quantity('temperature', waterTempC - WINDOW_C),
    to: format.quantity('temperature', waterTempC + WINDOW_C),
  };
  return (
    <Section title={t('advice.comfort')} gap="sm">
      <Legend />
      <ComfortChart points={points} waterTempC={waterTempC} onPick={onPick} />
      <Text variant="secondary" color="quiet">
        {t('advice.chartHint')}
      </Text>
      <Panel>
        <Text variant="secondary" color="quiet">
          {t(
            tallies.length > 0 ? 'advice.window' : 'advice.emptyWindow',
            window,
          )}
        </Text>
        {tallies.map(tally => (
          <Row key={tally.step} gap="md">
            <Text variant="label" color="action">
              {format.suitStep(tally.step)}
            </Text>
            <Column fill>
              <Text variant="label" align="right">
                {joinFacts(
                  ...COMFORTS.map(
                    comfort =>
                      tally[comfort] > 0 &&
                      t(`advice.times.${comfort}`, {times: tally[comfort]}),
                  ),
                )}
              </Text>
            </Column>
          </Row>
        ))}
      </Panel>
    </Section>
  );
}
