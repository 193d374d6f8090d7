import {expiryReminders} from '../models/cards/reminders';
import type {Formatter} from '../translation/formatter';
import type {LocalData} from './database/local-data';
import type {Notifier, Reminder, Unsubscribe} from './ports';
import {oneAtATime} from './tasks';

interface Options {
  data: LocalData;
  notifier: Notifier;
  format: Formatter;
  now: () => number;
}

async function readReminders({
  data,
  notifier,
  format,
  now,
}: Options): Promise<Reminder[]> {
  const [permission, profile, policies] = await Promise.all([
    notifier.permission(),
    data.records.profile(),
    data.records.all('insurance'),
  ]);
  if (permission !== 'granted' || profile.insuranceReminders === false) {
    return [];
  }
  return expiryReminders(policies, now()).map(
    ({policy, daysLeft, atEpochMs}) => ({
      id: `${policy.id}-${daysLeft}`,
      title: format.t('cards.reminders.title', {count: daysLeft}),
      body: format.t('cards.reminders.body', {
        insurer: policy.insurer,
        date: format.date(policy.validTo),
      }),
      atEpochMs,
    }),
  );
}

/** Schedules the insurance reminders now, and again after each edit or sync that bears on them. */
export function keepRemindersCurrent(options: Options): Unsubscribe {
  let isStopped = false;
  const replaceAll = oneAtATime(async () => {
    const reminders = await readReminders(options);
    if (!isStopped) {
      await options.notifier.replaceAll(
        reminders,
        options.format.t('cards.reminders.channel'),
      );
    }
  });

  function reschedule(): void {
    // After a failure the banner still warns, and the next change or launch tries again.
    replaceAll().catch(() => {});
  }

  reschedule();
  const unsubscribe = options.data.db.subscribe(topics => {
    if (topics.includes('insurance') || topics.includes('profile')) {
      reschedule();
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
