import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Comfort} from '../../models/dives/dive';
import {
  attachPhotos,
  readDiveDetails,
} from '../../services/logbook/dive-service';
import {Absent} from '../generic/Absent';
import {Banner} from '../generic/Banner';
import {Chip} from '../generic/Chip';
import {DeleteButton} from '../generic/DeleteButton';
import {comfortOptions} from '../generic/dive/comfort';
import {diveDeletion} from '../generic/dive/deletion';
import {SyncBadge} from '../generic/dive/SyncBadge';
import {FieldFrame} from '../generic/form/FieldFrame';
import {useIsLargeText} from '../generic/hooks/use-large-text';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useSave} from '../generic/hooks/use-save';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {PhotoStrip} from '../generic/photos/PhotoStrip';
import {Screen} from '../generic/Screen';
import {Segments} from '../generic/Segments';
import {Text} from '../generic/Text';
import {type RouteProps, useAppNavigation} from '../routes';
import {DatePlate} from './DatePlate';
import {DiveDiagram} from './DiveDiagram';
import {DiveFacts} from './DiveFacts';

/** A longer name gets smaller type, to fit beside the date. */
const SHORT_NAME_LENGTH = 20;

export function DiveScreen({route}: RouteProps<'LoggedDive'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const save = useSave();
  const isLargeText = useIsLargeText();
  const details = useLiveQuery({
    key: ['diveDetails', route.params.diveId],
    topics: ['dive', 'photo', 'profile', 'outbox'],
    read: data => readDiveDetails(data, route.params.diveId),
    keepPrevious: true,
  });
  if (!details) {
    return <Absent record={details} />;
  }

  const {dive, photoIds, previousId, nextId} = details;
  const site = dive.site ?? t('dive.noSite');
  const rate = (comfort: Comfort): Promise<boolean> =>
    save([
      {
        type: 'dive',
        id: dive.id,
        update: {comfort: comfort === dive.comfort ? null : comfort},
      },
    ]);
  const turnTo = (diveId: string | null) => ({
    filled: true,
    disabled: !diveId,
    onPress: () => diveId && navigation.setParams({diveId}),
  });

  return (
    <Screen
      actions={[
        {
          icon: Pencil,
          label: t('log.editDive'),
          onPress: () => navigation.navigate('DiveEdit', {diveId: dive.id}),
        },
      ]}>
      <Row gap="md" wrap={isLargeText}>
        <Column fill={!isLargeText}>
          <Text
            role="heading"
            variant={site.length > SHORT_NAME_LENGTH ? 'heading' : 'subtitle'}
            weight="bold"
            color="action">
            {site}
          </Text>
          {dive.location && (
            <Text variant="secondary" color="quiet">
              {dive.location}
            </Text>
          )}
          {dive.syncState === 'pending' && <SyncBadge state="pending" />}
        </Column>
        <DatePlate date={dive.date} number={dive.number} />
      </Row>
      {dive.syncState === 'error' && (
        <Banner
          tone="red"
          message={t('log.refusedBanner')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
      <DiveDiagram dive={dive}>
        <IconButton
          icon={ChevronLeft}
          label={t('log.previousDive')}
          {...turnTo(previousId)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('log.nextDive')}
          {...turnTo(nextId)}
        />
      </DiveDiagram>
      <DiveFacts dive={dive} />
      <FieldFrame label={t('dive.fields.comfort')}>
        <Segments
          label={t('dive.fields.comfort')}
          options={comfortOptions(t)}
          value={dive.comfort}
          onChange={rate}
        />
      </FieldFrame>
      <PhotoStrip
        key={dive.id}
        photoIds={photoIds}
        onAdd={photos => save(attachPhotos(dive.id, photos, Date.now()))}
        onRemove={id => save([{type: 'photo', id, remove: true}])}
      />
      {dive.notes && <Text selectable>{dive.notes}</Text>}
      <Column fill>
        <Row wrap>
          {dive.tags.map(name => (
            <Chip
              key={name}
              icon={Tag}
              label={name}
              onPress={() =>
                navigation.navigate('GroupDives', {grouping: 'tag', name})
              }
            />
          ))}
        </Row>
      </Column>
      <DeleteButton
        label={t('log.deleteDive')}
        {...diveDeletion(t, [dive.id])}
      />
    </Screen>
  );
}
