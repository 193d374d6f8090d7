import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import {
  type DayDraft,
  divesOf,
  type DraftDive,
  firstIncomplete,
} from '../../models/dives/day-draft';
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

const FOLDED_HEIGHT = 74;

interface Props {
  initial: DayDraft;
  isRestored: boolean;
  tripId?: string;
}

export function DayForm({initial, isRestored, tripId}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const day = useDayEntry(initial, tripId);
  const {draft, open} = day;
  const dives = divesOf(draft);
  const startedCount = dives.filter(dive => dive.isStarted).length;
  const [doomedId, setDoomedId] = useState<string | null>(null);
  const scroll = useRef<ScrollView>(null);
  const scrolledToId = useRef<string>(undefined);

  const logged = useLiveQuery({
    key: ['loggedOn', draft.date],
    topics: [],
    read: data => readDivePage(data, {from: draft.date, to: draft.date}),
  });
  const firstOrdinal = (logged?.[0]?.dayOrder ?? -1) + 2;

  function bringIntoView({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (scrolledToId.current !== open.id) {
      // At first the date stays in sight. After that, the keyboard needs the room.
      const roomAbove = (scrolledToId.current ? 1 : 2) * FOLDED_HEIGHT;
      scrolledToId.current = open.id;
      scroll.current?.scrollTo({y: Math.max(0, layout.y - roomAbove)});
    }
  }

  function remove(id: string): void {
    setDoomedId(null);
    day.remove(id);
  }

  function renderDive(dive: DraftDive, index: number): ReactElement {
    const {id} = dive;
    const ordinal = firstOrdinal + index;
    const askToRemove = (): void =>
      dive.isStarted ? setDoomedId(id) : remove(id);
    return id === open.id ? (
      <OpenDive
        // Another date can bring other carried values, so the form starts afresh.
        key={id + draft.date}
        dive={dive}
        ordinal={ordinal}
        carriedTitle={carriedTitle(format, draft, dive, ordinal - 1)}
        draftSites={dives
          .slice(0, index)
          .flatMap(({values}) => values.site?.trim() ?? [])}
        refusals={open.refusals}
        onChange={change => day.change(id, change)}
        onRemove={dives.length > 1 ? askToRemove : undefined}
        onLayout={bringIntoView}
      />
    ) : (
      <FoldedDive
        key={id}
        ordinal={ordinal}
        values={dive.values}
        onOpen={() => day.unfold(id)}
      />
    );
  }

  const saveLabel =
    startedCount > 1
      ? t('diveForm.saveDives', {count: startedCount})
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
        {logged
          ?.map(dive => (
            <FoldedDive
              key={dive.id}
              ordinal={dive.dayOrder + 1}
              values={dive}
            />
          ))
          .reverse()}
        {logged && dives.map(renderDive)}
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
        hasUnsavedWork={startedCount > 0 && day.phase !== 'saved'}
        onDiscardDraft={day.discard}
      />
    </Screen>
  );
}
