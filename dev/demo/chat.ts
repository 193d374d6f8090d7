import {addDays, type CalendarDate} from '../../models/calendar';
import {type DemoEdit, demoRecord} from './records';

const ANSWER = [
  'Two places have mantas and warm water in March:',
  '• **Maldives**: calm, clear and about 29 °C. Most dives are drifts, so bring your marker buoy.',
  '• **Raja Ampat**: richer reefs and stronger currents. Ask for a check dive on the first day.',
  'This sample answer came with the demo account.',
].join('\n');

export function demoChat(today: CalendarDate): DemoEdit[] {
  const day = addDays(today, -2);
  return [
    demoRecord('message', {
      role: 'user',
      text: 'I’d love to see mantas in March, without getting cold.',
      createdAt: `${day}T18:30:00.000Z`,
    }),
    demoRecord('message', {
      role: 'assistant',
      text: ANSWER,
      destinationIds: ['maldives', 'raja-ampat'],
      month: 3,
      createdAt: `${day}T18:30:00.001Z`,
    }),
  ];
}
