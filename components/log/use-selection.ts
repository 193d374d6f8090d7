import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useBackButton} from '../generic/hooks/use-back-button';

interface Selection {
  /** Null unless dives are being selected. */
  ids: ReadonlySet<string> | null;
  select: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(): Selection {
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
  useBackButton(end, ids !== null);
  useFocusEffect(useCallback(() => end, [end]));
  return {ids, toggle, end, select: chosen => setIds(new Set(chosen))};
}
