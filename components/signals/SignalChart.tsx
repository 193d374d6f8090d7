import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {SIGNAL_GROUPS} from '../../models/signals';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {Banner} from '../generic/Banner';
import {Column, SideBySide} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {SignalTile} from './SignalTile';

/** Two signals to a row, in a list that draws the first screenful before the rest. */
const ROWS = SIGNAL_GROUPS.flatMap(({id, signals}) =>
  signals
    .map((left, index) => ({
      left,
      right: signals[index + 1],
      opensGroup: index === 0 ? id : null,
    }))
    .filter((_, index) => index % 2 === 0),
);

export function SignalChart(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen scrolls={false}>
      <FlatList
        data={ROWS}
        keyExtractor={row => row.left}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        contentContainerStyle={styles.chart}
        ListHeaderComponent={
          <Column gap="sm">
            <PageTitle title={t('signals.title')} />
            <Banner tone="info" message={t('signals.reminder')} />
          </Column>
        }
        renderItem={({item: {left, right, opensGroup}}) => (
          <Column gap="sm">
            {opensGroup && (
              <Text
                role="heading"
                aria-level={2}
                variant="subtitle"
                style={styles.group}>
                {t(`signals.groups.${opensGroup}`)}
              </Text>
            )}
            <SideBySide>
              <SignalTile signal={left} />
              {right ? <SignalTile signal={right} /> : <Column />}
            </SideBySide>
          </Column>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chart: {padding: PAGE_MARGIN, gap: space.lg},
  group: {marginTop: space.xs},
});
