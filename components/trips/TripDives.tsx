import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Trip} from '../../models/trips/trip';
import {divesOf} from '../../services/trip-service';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {DayHeading} from '../generic/dive/DayHeading';
import {DiveRow} from '../generic/dive/DiveRow';
import {useDivePages} from '../generic/dive/use-dive-pages';
import {Column} from '../generic/Layout';

interface Props {
  trip: Trip;
  /** Scrolls with the dives, above them. */
  children: ReactNode;
  below: ReactNode;
}

export function TripDives({trip, children, below}: Props): ReactElement {
  const {dives = [], loadMore} = useDivePages(divesOf(trip));
  return (
    <FlatList
      data={dives}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Column gap="lg" style={styles.block}>
          {children}
        </Column>
      }
      ListFooterComponent={<View style={styles.block}>{below}</View>}
      renderItem={({item, index}) => (
        <>
          {item.date !== dives[index - 1]?.date && (
            <DayHeading date={item.date} location={item.location} />
          )}
          <View style={styles.row}>
            <DiveRow dive={item} />
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  block: {padding: PAGE_MARGIN},
  row: {paddingHorizontal: PAGE_MARGIN},
});
