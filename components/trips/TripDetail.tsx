import {useIsFocused} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {nextDayToLog, stageOn} from '../../models/trips/timeline';
import {readTripFacts, TRIP_TOPICS} from '../../services/trip-service';
import {Absent} from '../generic/Absent';
import {Button} from '../generic/Button';
import {DeleteButton} from '../generic/DeleteButton';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useToday} from '../generic/hooks/use-today';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {type RouteProps, useAppNavigation} from '../routes';
import {DivingPanel} from './DivingPanel';
import {ReadinessPanel} from './ReadinessPanel';
import {StagePill} from './StagePill';
import {TripActions} from './TripActions';
import {TripDives} from './TripDives';
import {TripPhotos} from './TripPhotos';
import {describePlan} from './wording';

export function TripDetail({route}: RouteProps<'TripDetail'>): ReactElement {
  const {tripId} = route.params;
  const format = useFormat();
  const {t} = format;
  const navigation = useAppNavigation();
  const today = useToday();
  const facts = useLiveQuery({
    key: ['tripFacts', tripId],
    topics: TRIP_TOPICS,
    paused: !useIsFocused(),
    read: account => readTripFacts(account, tripId),
  });
  if (!facts) {
    return <Absent record={facts} />;
  }

  const {trip, logged} = facts;
  const now = stageOn(trip, today);
  const isOver = now.stage === 'past';
  return (
    <Screen
      scrolls={false}
      actions={[
        {
          icon: Pencil,
          label: t('actions.edit'),
          onPress: () => navigation.navigate('TripForm', {tripId}),
        },
      ]}
      footer={
        !isOver && <TripActions facts={facts} isAhead={now.stage === 'ahead'} />
      }>
      <TripDives
        trip={trip}
        below={
          <DeleteButton
            type="trip"
            ids={[tripId]}
            label={t('trips.delete')}
            title={t('trips.deleteTitle')}
            body={t('trips.deleteBody')}
          />
        }>
        <PageTitle
          title={trip.destination}
          subtitle={[describePlan(trip, format), trip.shopName]
            .filter(Boolean)
            .join('\n')}>
          <StagePill stage={now} />
        </PageTitle>
        {now.stage !== 'ahead' && (
          <>
            <DivingPanel facts={facts} />
            <Button
              kind={isOver ? 'secondary' : 'primary'}
              icon={Plus}
              label={t(
                isOver ? 'trips.diving.logDay' : 'trips.diving.logToday',
              )}
              onPress={() =>
                navigation.navigate('DayEntry', {
                  tripId,
                  date: isOver ? nextDayToLog(trip, logged.lastDiveOn) : today,
                })
              }
            />
          </>
        )}
        {!isOver && <ReadinessPanel facts={facts} />}
        <TripPhotos trip={trip} />
      </TripDives>
    </Screen>
  );
}
