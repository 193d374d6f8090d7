import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import type {CalendarDate} from '../../models/calendar';
import {
  addDive,
  changeDive,
  type DayDraft,
  type DiveChange,
  firstIncomplete,
  removeDive,
  startedDives,
} from '../../models/dives/day-draft';
import {
  keepDayDraft,
  readStartingPoint,
  saveDay,
} from '../../services/logbook/day-service';
import {useAccount} from '../../store/hooks';
import {type SavePhase, useSaving} from '../generic/form/use-saving';
import {useToast} from '../generic/Toast';
import {useAppNavigation} from '../routes';

interface DayEntry {
  draft: DayDraft;
  /** The one unfolded dive, and how often a save has stopped at it. */
  open: {id: string | undefined; refusals: number};
  phase: SavePhase;
  unfold: (id: string) => void;
  add: () => void;
  change: (id: string, change: DiveChange) => void;
  remove: (id: string) => void;
  changeDate: (date: CalendarDate) => Promise<void>;
  save: () => void;
  discard: () => void;
}

export function useDayEntry(initial: DayDraft, tripId?: string): DayEntry {
  const {t} = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [draft, setDraft] = useState(initial);
  const [open, setOpen] = useState({
    id: initial.entries.at(-1)?.id,
    refusals: 0,
  });
  const [phase, runSave] = useSaving(() => {
    // A back-dated day lands far down the list, out of sight.
    toast({tone: 'green', message: t('diveForm.saved')});
    navigation.goBack();
  });
  const unfold = (id: string | undefined): void => setOpen({id, refusals: 0});
  const isTyping = phase === 'editing' || phase === 'failed';

  useEffect(() => {
    if (isTyping) {
      // On a full disk the day is still on screen, and saving it reports the failure.
      keepDayDraft(
        account,
        startedDives(draft).length > 0 ? draft : null,
      ).catch(() => {});
    }
  }, [account, draft, isTyping]);

  return {
    draft,
    open,
    phase,
    unfold,
    change: (id, change) =>
      setDraft(current => changeDive(current, id, change)),
    discard: () => keepDayDraft(account, null).catch(() => {}),

    add() {
      const id = newId();
      setDraft(current => addDive(current, id));
      unfold(id);
    },

    remove(id) {
      const rest = removeDive(draft, id);
      setDraft(rest);
      unfold(rest.entries.at(-1)?.id);
    },

    async changeDate(date) {
      const start = await readStartingPoint(account, date, tripId);
      setDraft(current => ({...current, date, start}));
    },

    save() {
      const incomplete = firstIncomplete(draft);
      if (incomplete) {
        setOpen({id: incomplete.id, refusals: open.refusals + 1});
      } else {
        void runSave(() => saveDay(account, draft, Date.now()));
      }
    },
  };
}
