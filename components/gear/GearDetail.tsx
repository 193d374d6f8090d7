import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {lacksUsualInterval} from '../../models/gear/gear-form';
import {GEAR_STATUS_TOPICS, readGearHistory} from '../../services/gear-service';
import {Absent} from '../generic/Absent';
import {Button} from '../generic/Button';
import {DeleteButton} from '../generic/DeleteButton';
import {Facts} from '../generic/Facts';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useSave} from '../generic/hooks/use-save';
import {Column, Divider} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import {type RouteProps, useAppNavigation} from '../routes';
import {ServicePanel} from './ServicePanel';
import {ServiceTimeline} from './ServiceTimeline';

export function GearDetail({route}: RouteProps<'GearDetail'>): ReactElement {
  const {gearId} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const save = useSave();
  const history = useLiveQuery({
    key: ['gearHistory', gearId],
    topics: GEAR_STATUS_TOPICS,
    read: data => readGearHistory(data, gearId),
  });
  if (!history) {
    return <Absent record={history} />;
  }

  const {item, services, divesSince} = history;
  const name = format.gear(item);
  const edit = (): void => navigation.navigate('GearForm', {gearId});
  return (
    <Screen actions={[{icon: Pencil, label: t('gear.edit'), onPress: edit}]}>
      <PageTitle title={name} />
      <ServicePanel item={item} divesSince={divesSince} />
      <Column gap="sm">
        <Button
          kind={item.retired ? 'secondary' : 'primary'}
          icon={Wrench}
          label={t('gear.service.add')}
          onPress={() => navigation.navigate('ServiceForm', {gearId})}
        />
        {lacksUsualInterval(item) && (
          <Button
            kind="secondary"
            icon={CalendarClock}
            label={t('gear.interval.set')}
            onPress={edit}
          />
        )}
      </Column>
      <Facts
        facts={[
          {
            label: t('gear.fields.category'),
            value: t(`gear.categories.${item.category}`),
          },
          {label: t('gear.fields.size'), value: item.size},
          {
            label: t('gear.fields.thicknessMm'),
            value: format.quantity('thickness', item.thicknessMm),
          },
          {label: t('gear.fields.serial'), value: item.serial},
        ]}
      />
      <Divider />
      <Section title={t('gear.service.history')} gap="sm">
        {services.length === 0 && (
          <Text color="quiet">{t('gear.service.none')}</Text>
        )}
        <ServiceTimeline services={services} purchasedOn={item.purchasedOn} />
      </Section>
      <Divider />
      <Column gap="sm">
        <Text variant="secondary" color="quiet">
          {t('gear.retireHint')}
        </Text>
        <Button
          kind="secondary"
          icon={item.retired ? ArchiveRestore : Archive}
          label={t(item.retired ? 'gear.unretire' : 'gear.retire')}
          onPress={() =>
            save([{type: 'gear', id: gearId, update: {retired: !item.retired}}])
          }
        />
        <DeleteButton
          type="gear"
          ids={[gearId]}
          label={t('gear.delete')}
          title={t('gear.deleteTitle')}
          body={t('gear.deleteBody', {name})}
        />
      </Column>
    </Screen>
  );
}
