import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {type DiverContext, suitAt} from '../../models/assistant/context';
import type {Destination} from '../../models/assistant/guide';
import {fitOf} from '../../models/assistant/ranking';
import {nextGoodMonth, waterTempIn} from '../../models/assistant/seasons';
import {planTrip} from '../../models/assistant/trip-plan';
import {quotedDepthM} from '../../models/units';
import {space} from '../../stylesheets/tokens';
import {joinFacts} from '../../translation/formatter';
import {Badge} from '../generic/Badge';
import {Button} from '../generic/Button';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {Divider, Panel, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {YearStrip} from './YearStrip';

interface Props {
  destination: Destination;
  diver: DiverContext;
  askedMonth: number | null;
}

export function DestinationCard({
  destination,
  diver,
  askedMonth,
}: Props): ReactElement {
  const format = useFormat();
  const {t, units} = format;
  const navigation = useAppNavigation();
  const today = useToday();
  const [month, setMonth] = useState(
    askedMonth ?? nextGoodMonth(destination, today),
  );
  const {id, area, current, highlights, depthsM, minDives} = destination;
  const name = t(`assistant.destinations.${id}`);
  const fit = fitOf(destination, diver);
  const celsius = waterTempIn(destination, month);
  const figures = [
    ['water', format.roughly('temperature', [celsius])],
    [
      'depths',
      format.roughly(
        'depth',
        depthsM.map(depthM => quotedDepthM(depthM, units)),
      ),
    ],
    ['suit', format.suggestedSuit(suitAt(diver, celsius))],
  ] as const;

  function plan(): void {
    navigation.navigate('TripForm', {
      plan: {
        ...planTrip(destination, diver, month, today, units),
        destination: name,
      },
    });
  }

  return (
    <View role="group" aria-label={name}>
      <DeepPanel style={styles.top}>
        <View>
          <Row wrap style={styles.headline}>
            <Text
              role="heading"
              aria-level={2}
              variant="subtitle"
              color="white"
              style={styles.bounded}>
              {name}
            </Text>
            <Badge
              tone={fit === 'fits' ? 'green' : 'amber'}
              label={t(`assistant.fit.${fit}`, {dives: minDives})}
            />
          </Row>
          <Text variant="label" color="white">
            {joinFacts(
              t(`assistant.areas.${area}`),
              t(`assistant.currents.${current}`),
            )}
          </Text>
          <Text variant="secondary" color="white">
            {joinFacts(
              ...highlights.map(sight => t(`assistant.highlights.${sight}`)),
            )}
          </Text>
        </View>
        <Row wrap gap="md">
          {figures.map(([key, value]) => (
            <View key={key} style={styles.figure}>
              <Text variant="secondary" color="mist">
                {t(`assistant.card.${key}`)}
              </Text>
              <Text variant="heading" weight="bold" color="white">
                {value}
              </Text>
            </View>
          ))}
        </Row>
      </DeepPanel>
      <Panel gap="xs" style={styles.bottom}>
        <YearStrip
          destination={destination}
          month={month}
          onChange={setMonth}
        />
        <Divider />
        <Button
          kind="plain"
          icon={CalendarPlus}
          label={t('assistant.card.plan')}
          onPress={plan}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: space.md,
    paddingTop: space.md,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  headline: {justifyContent: 'space-between', marginBottom: space.xs},
  figure: {flexGrow: 1, maxWidth: '100%'},
  bounded: {maxWidth: '100%'},
  bottom: {padding: space.md, borderTopLeftRadius: 0, borderTopRightRadius: 0},
});
