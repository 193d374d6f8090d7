import type {ReactElement} from 'react';
import {useDevice} from './use-device';

const WHEN = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export function Reminders(): ReactElement {
  const {reminders} = useDevice();
  return (
    <section>
      <h2>Scheduled reminders</h2>
      {reminders.length === 0 && (
        <p>None. An insurance policy schedules two before it ends.</p>
      )}
      {reminders.map(({id, title, body, atEpochMs}) => (
        <div className="row" key={id} title={body}>
          <span>{title}</span>
          <time>{WHEN.format(atEpochMs)}</time>
        </div>
      ))}
    </section>
  );
}
