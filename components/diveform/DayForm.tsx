import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import {firstIncomplete} from '../../models/dives/day-draft';
import type {DayDraft} from '../../models/dives/day-draft';
import {readDivePage} from '../../services/logbook/logbook-service';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Dialog} from '../generic/Dialog';
import {LeaveGuard} from '../generic/form/LeaveGuard';
import {SaveBar} from '../generic/form/SaveBar';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {Column} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {DayPicker} from './DayPicker';
import {FoldedDive} from './FoldedDive';
import {OpenDive} from './OpenDive';
import {carriedTitle} from './summaries';
import {useDayEntry} from './use-day-entry';

/** Keeps the title, or the two dives above, in sight when scrolling to a dive. */
const ROOM_ABOVE = 148;

interface Props {
  initial: DayDraft;
  isRestored: boolean;
  tripId?: string;
}

export function DayForm({initial, isRestored, tripId}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const day = useDayEntry(initial, tripId);
  const {draft, started, open} = day;
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const scroll = useRef<ScrollView>(null);
  const scrolledTo = useRef(0);

  const logged =
    useLiveQuery({
      key: ['loggedOn', draft.date],
      topics: [],
      read: data => readDivePage(data, {from: draft.date, to: draft.date}),
    }) ?? [];
  const firstOrdinal = (logged[0]?.dayOrder ?? -1) + 2;

  function bringIntoView({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - ROOM_ABOVE);
    if (y !== scrolledTo.current) {
      scrolledTo.current = y;
      scroll.current?.scrollTo({y});
    }
  }

  function remove(id: string): void {
    setDoomedId(null);
    day.remove(id);
  }

  const saveLabel =
    started.length > 1
      ? t('diveForm.saveDives', {count: started.length})
      : t('diveForm.saveDive');

  return (
    <Screen
      scrollRef={scroll}
      footer={
        <SaveBar
          label={saveLabel}
          phase={day.phase}
          hasErrors={
            open.refusals > 0 && firstIncomplete(draft)?.id === open.id
          }
          onPress={day.save}>
          <Button
            kind="secondary"
            label={t('diveForm.addDive')}
            onPress={day.add}
          />
        </SaveBar>
      }>
      <Column gap="md">
        <PageTitle title={t('diveForm.title')}>
          <DayPicker date={draft.date} onChange={day.changeDate} />
        </PageTitle>
        {isRestored && (
          <Banner
            tone="info"
            icon={RotateCcw}
            message={t('diveForm.restored')}
          />
        )}
        {[...logged].reverse().map(dive => (
          <FoldedDive key={dive.id} ordinal={dive.dayOrder + 1} values={dive} />
        ))}
        {draft.dives.map((dive, index) =>
          dive.id === open.id ? (
            <OpenDive
              // Another date can bring other carried values, so the form starts afresh.
              key={dive.id + draft.date}
              dive={dive}
              ordinal={firstOrdinal + index}
              carriedTitle={carriedTitle(
                format,
                draft,
                index,
                firstOrdinal + index - 1,
              )}
              refusals={open.refusals}
              onChange={change => day.change(dive.id, change)}
              onRemove={
                draft.dives.length > 1
                  ? () =>
                      started.includes(dive)
                        ? setDoomedId(dive.id)
                        : remove(dive.id)
                  : undefined
              }
              onLayout={bringIntoView}
            />
          ) : (
            <FoldedDive
              key={dive.id}
              ordinal={firstOrdinal + index}
              values={dive.values}
              onOpen={() => day.unfold(dive.id)}
            />
          ),
        )}
      </Column>
      {doomedId && (
        <Dialog
          title={t('diveForm.removeTitle')}
          body={t('common.discardBody')}
          actions={[
            {
              kind: 'danger',
              label: t('actions.remove'),
              onPress: () => remove(doomedId),
            },
          ]}
          onCancel={() => setDoomedId(null)}
        />
      )}
      <LeaveGuard
        hasUnsavedWork={started.length > 0 && day.phase !== 'saved'}
        onDiscardDraft={day.discard}
      />
    </Screen>
  );
}
