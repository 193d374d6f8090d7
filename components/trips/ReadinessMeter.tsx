import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReadinessRow} from '../../models/trips/readiness';
import {radius, space} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';

const FILLS = {red: 'red', amber: 'amberFill', green: 'green'} as const;

/** Readiness at a glance: one bar for each row. */
export function ReadinessMeter({
  rows,
}: {
  rows: readonly ReadinessRow[];
}): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const total = rows.length;
  const ready = rows.filter(row => row.level === 'green').length;
  return (
    <Column gap="sm">
      <Row wrap style={styles.words}>
        <Text variant="heading">
          {ready === total
            ? t('trips.readiness.allClear')
            : t('trips.readiness.toSortOut', {count: total - ready})}
        </Text>
        <Text variant="secondary" color="quiet">
          {t('trips.readiness.tally', {ready, total})}
        </Text>
      </Row>
      <Row aria-hidden gap="xs">
        {rows.map(({subject, level}) => (
          <View
            key={subject}
            style={[styles.bar, {backgroundColor: theme[FILLS[level]]}]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  words: {justifyContent: 'space-between', rowGap: 0},
  bar: {flex: 1, height: space.sm, borderRadius: radius.pill},
});
