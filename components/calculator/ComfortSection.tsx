import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Svg from 'react-native-svg';
import {comfortPoints, tallyWindow} from '../../models/advice/comfort-chart';
import type {LoggedDive} from '../../models/advice/question';
import {ratedDives, WINDOW_C} from '../../models/advice/suit';
import {COMFORTS} from '../../models/dives/dive';
import {joinFacts} from '../../translation/formatter';
import {Facts} from '../generic/Facts';
import {useFormat} from '../generic/hooks/use-format';
import {Panel, Row} from '../generic/Layout';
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
  dives: readonly LoggedDive[];
}

/** The chart, and its shaded window again in words. */
export function ComfortSection({waterTempC, dives}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const rated = useMemo(() => ratedDives(dives), [dives]);
  const points = useMemo(() => comfortPoints(rated), [rated]);
  const tallies = tallyWindow(waterTempC, rated);
  const window = {
    from: format.quantity('temperature', waterTempC - WINDOW_C),
    to: format.quantity('temperature', waterTempC + WINDOW_C),
  };
  return (
    <Section title={t('advice.comfort')} gap="sm">
      <Legend />
      <ComfortChart points={points} waterTempC={waterTempC} />
      <Panel>
        <Text variant="secondary" color="quiet">
          {t(
            tallies.length > 0 ? 'advice.window' : 'advice.emptyWindow',
            window,
          )}
        </Text>
        <Facts
          facts={tallies.map(tally => ({
            label: format.suitStep(tally.step),
            value: joinFacts(
              ...COMFORTS.map(
                comfort =>
                  tally[comfort] > 0 &&
                  t(`advice.times.${comfort}`, {times: tally[comfort]}),
              ),
            ),
          }))}
        />
      </Panel>
    </Section>
  );
}
