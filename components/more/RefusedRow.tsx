import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {gearName} from '../../models/gear/inventory';
import type {EntityOf, RecordType} from '../../models/sync/record-types';
import type {RefusedRecord} from '../../services/sync/queue-status';
import {joinFacts} from '../../translation/formatter';
import {useRecord} from '../generic/hooks/use-live-query';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {useAppNavigation} from '../routes';

const REASONS = {
  invalid_record: 'unreadable',
  unknown_type: 'unreadable',
  duplicate_id: 'unreadable',
  invalid_field: 'invalidField',
  record_too_large: 'tooLarge',
  stamp_in_future: 'clock',
  account_full: 'accountFull',
} as const satisfies Record<RefusedRecord['code'], string>;

function nameOf(record: EntityOf<RecordType>): string | null {
  if ('site' in record) {
    return record.site;
  }
  if ('destination' in record) {
    return record.destination;
  }
  if ('level' in record) {
    return record.level;
  }
  if ('insurer' in record) {
    return record.insurer;
  }
  return 'make' in record ? gearName(record) : null;
}

export function RefusedRow({type, id, code}: RefusedRecord): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const record = useRecord(type, id);
  const editors: Partial<Record<RecordType, () => void>> = {
    dive: () => navigate('DiveEdit', {diveId: id}),
    gear: () => navigate('GearForm', {gearId: id}),
    certification: () => navigate('CertificationForm', {certificationId: id}),
    insurance: () => navigate('InsuranceForm', {insuranceId: id}),
    trip: () => navigate('TripForm', {tripId: id}),
    profile: () => navigate('Profile'),
  };
  return (
    <ListRow
      leading={<IconTile icon={CloudAlert} tone="red" />}
      title={joinFacts(
        t(`more.sync.counts.${type}`, {count: 1}),
        record && nameOf(record),
      )}
      // A newer server may have reasons that this release does not know.
      subtitle={t(`more.sync.reasons.${REASONS[code] ?? 'unreadable'}`)}
      onPress={editors[type]}
    />
  );
}
