import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useAccount} from '../../store/hooks';
import {useBackButton} from '../generic/hooks/use-back-button';

interface Selection {
  /** Null unless dives are being selected. */
  ids: ReadonlySet<string> | null;
  add: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

/** A selection outlasts a new search and a cancelled change, and ends once something is saved. */
export function useSelection(): Selection {
  const {db} = useAccount();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const end = useCallback(() => setIds(null), []);
  const toggle = useCallback(
    (id: string) =>
      setIds(current => {
        const next = new Set(current);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );
  useBackButton(end, useIsFocused() && ids !== null);
  useEffect(
    () => db.subscribe(topics => topics.includes('edit') && end()),
    [db, end],
  );
  return {
    ids,
    toggle,
    end,
    add: added => setIds(current => new Set([...(current ?? []), ...added])),
  };
}
