import type {GearStatus} from '../../models/gear/servicing';
import {
  GEAR_STATUS_TOPICS,
  readGearStatuses,
} from '../../services/gear-service';
import {useLiveQuery} from '../generic/hooks/use-live-query';

export function useGearStatuses(): GearStatus[] | undefined {
  return useLiveQuery({
    key: ['gearStatuses'],
    topics: GEAR_STATUS_TOPICS,
    read: readGearStatuses,
  });
}
