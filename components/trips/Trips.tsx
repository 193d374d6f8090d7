import {useIsFocused} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {readTripList, TRIP_TOPICS} from '../../services/trip-service';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {Absent} from '../generic/Absent';
import {Chip} from '../generic/Chip';
import {EmptyState} from '../generic/EmptyState';
import {FLOATING_CLEARANCE} from '../generic/FloatingButton';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useToday} from '../generic/hooks/use-today';
import {Column} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {PastTripRow} from './PastTripRow';
import {TripCard} from './TripCard';

export function Trips(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const trips = useLiveQuery({
    key: ['tripList', today],
    topics: TRIP_TOPICS,
    paused: !useIsFocused(),
    read: account => readTripList(account, today),
    keepPrevious: true,
  });
  if (!trips) {
    return <Absent />;
  }

  const {upcoming, past} = trips;
  const add = {
    label: t('trips.add'),
    onPress: () => navigation.navigate('TripForm'),
  };
  const title = (
    <PageTitle title={t('tabs.trips')}>
      <Chip
        icon={MessageCircle}
        label={t('trips.assistant')}
        onPress={() => navigation.navigate('Assistant')}
      />
    </PageTitle>
  );

  if (upcoming.length + past.length === 0) {
    return (
      <Screen>
        {title}
        <EmptyState
          icon={Plane}
          title={t('trips.emptyTitle')}
          body={t('trips.emptyBody')}
          actions={[{...add, icon: Plus}]}
        />
      </Screen>
    );
  }
  return (
    <Screen scrolls={false} floating={add}>
      <FlatList
        data={past}
        keyExtractor={trip => trip.id}
        renderItem={({item}) => <PastTripRow trip={item} />}
        initialNumToRender={6}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="lg">
            {title}
            {upcoming.map(facts => (
              <TripCard key={facts.trip.id} facts={facts} />
            ))}
            {past.length > 0 && (
              <Text role="heading" aria-level={2} variant="heading">
                {t('trips.past')}
              </Text>
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: PAGE_MARGIN, paddingBottom: FLOATING_CLEARANCE},
});
