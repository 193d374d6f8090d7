import {addDays, type CalendarDate} from '../../models/calendar';
import {PROFILE_ID} from '../../models/profile';
import {type DemoEdit, demoRecord} from './records';

export const DEMO_DIVER = 'Alex Lindqvist';

/** Units and language are left unset, so that they follow the phone. */
export function demoProfile(today: CalendarDate): DemoEdit[] {
  return [
    demoRecord(
      'profile',
      {
        displayName: DEMO_DIVER,
        birthDate: '1988-04-17',
        bodyWeightKg: 80,
        heightCm: 180,
        shoeSizeEU: 43,
        suitSize: 'L',
        phone: '+44 7700 900412',
        nationality: 'British',
        emergencyName: 'Marta Lindqvist',
        emergencyPhone: '+44 7700 900877',
        medicalOn: addDays(today, -110),
      },
      PROFILE_ID,
    ),
  ];
}
