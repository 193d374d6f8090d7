import MapPin from 'lucide-react-native/icons/map-pin';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Trip} from '../../models/trips/trip';
import {readTotals} from '../../services/logbook/logbook-service';
import {divesOf} from '../../services/trip-service';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';

function PastTrip({trip}: {trip: Trip}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const filter = divesOf(trip);
  const totals = useLiveQuery({
    key: ['tripTotals', filter],
    topics: ['dive'],
    read: account => readTotals(account, filter),
  });
  return (
    <ListRow
      title={trip.destination}
      subtitle={format.dateRange(trip.startDate, trip.endDate)}
      leading={<IconTile icon={MapPin} />}
      onPress={() => navigation.navigate('TripDetail', {tripId: trip.id})}
      trailing={
        totals !== undefined && (
          <View>
            <Text variant="heading" align="right">
              {format.t('dive.count', {count: totals.diveCount})}
            </Text>
            {totals.diveCount > 0 && (
              <Text variant="secondary" color="quiet" align="right">
                {format.totalTime(totals.bottomTimeMin)}
              </Text>
            )}
          </View>
        )
      }
    />
  );
}

export const PastTripRow = memo(PastTrip);
