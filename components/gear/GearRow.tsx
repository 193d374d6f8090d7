import {memo, type ReactElement} from 'react';
import type {CalendarDate} from '../../models/calendar';
import {type GearStatus, serviceStateOn} from '../../models/gear/servicing';
import {joinFacts} from '../../translation/formatter';
import {useFormat} from '../generic/hooks/use-format';
import {ListRow} from '../generic/ListRow';
import {useAppNavigation} from '../routes';
import {GearTile} from './GearTile';
import {describeCountdown} from './service-wording';
import {ServiceBadge} from './ServiceBadge';

interface Props {
  item: GearStatus;
  today: CalendarDate;
}

export const GearRow = memo(function Item({item, today}: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const state = serviceStateOn(item.service, today);
  const fit = joinFacts(
    format.quantity('thickness', item.thicknessMm),
    item.size && format.t('gear.size', {size: item.size}),
  );
  return (
    <ListRow
      leading={
        <GearTile category={item.category} size={60} faded={item.retired} />
      }
      title={format.gear(item)}
      subtitle={[fit, describeCountdown(item.service, today, format)]
        .filter(Boolean)
        .join('\n')}
      onPress={() => navigation.navigate('GearDetail', {gearId: item.id})}>
      {(state === 'soon' || state === 'due') && <ServiceBadge state={state} />}
    </ListRow>
  );
});
