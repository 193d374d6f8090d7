import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '../../models/trips/trip';
import {divesOf, readTripPhotoIds} from '../../services/trip-service';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {PhotoStrip} from '../generic/photos/PhotoStrip';
import {Section} from '../generic/Section';

export function TripPhotos({trip}: {trip: Trip}): ReactElement | null {
  const {t} = useTranslation();
  const photoIds = useLiveQuery({
    key: ['tripPhotos', divesOf(trip)],
    topics: ['dive', 'photo'],
    read: account => readTripPhotoIds(account, trip),
  });
  return photoIds?.length ? (
    <Section title={t('photos.title')}>
      <PhotoStrip photoIds={photoIds} />
    </Section>
  ) : null;
}
