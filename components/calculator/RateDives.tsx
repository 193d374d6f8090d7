import Undo from 'lucide-react-native/icons/undo-2';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {unratedDives} from '../../models/advice/comfort-chart';
import type {DiveGroup, LoggedDive} from '../../models/advice/question';
import type {Comfort} from '../../models/dives/dive';
import {joinFacts} from '../../translation/formatter';
import {Button} from '../generic/Button';
import {comfortOptions} from '../generic/dive/comfort';
import {useFormat} from '../generic/hooks/use-format';
import {useSave} from '../generic/hooks/use-save';
import {Column} from '../generic/Layout';
import {Section} from '../generic/Section';
import {Segments} from '../generic/Segments';
import {Text} from '../generic/Text';
import {useDiveSummary} from './use-dive-summary';
import {circumstancesOf, nameOf} from './wording';

const SHOWN_AT_ONCE = 2;
const DOUBLE_TAP_INTERVAL_MS = 400;

interface DiveProps {
  dive: LoggedDive;
  onRate: (comfort: Comfort) => void;
}

function UnratedDive({dive, onRate}: DiveProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const summary = useDiveSummary(dive.id);
  const name = nameOf(format, summary);
  const {suit, temperature} = circumstancesOf(format, dive);
  return (
    <Column gap="xs">
      <Text weight="semibold">{name}</Text>
      <Text variant="secondary" color="quiet">
        {joinFacts(temperature, suit, summary && format.date(summary.date))}
      </Text>
      <Segments
        label={name}
        options={comfortOptions(t)}
        value={null}
        onChange={onRate}
      />
    </Column>
  );
}

interface Props {
  waterTempC: number;
  dives: readonly DiveGroup[];
}

/** Lets an imported logbook start teaching: each tap rates one dive and brings up the next. */
export function RateDives({waterTempC, dives}: Props): ReactElement | null {
  const {t} = useTranslation();
  const save = useSave();
  // A rated dive leaves the list, so a slip of the thumb needs a way back.
  const [lastRatedId, setLastRatedId] = useState<string | null>(null);
  const lastTapAtMs = useRef(0);
  const {nearest, count} = unratedDives(waterTempC, dives);
  if (count === 0 && lastRatedId === null) {
    return null;
  }

  async function rate(id: string, comfort: Comfort | null): Promise<void> {
    if (await save([{type: 'dive', id, update: {comfort}}])) {
      setLastRatedId(comfort && id);
    }
  }

  // The next dive takes the rated dive's position, so a double tap would rate both.
  function handleRatingTap(id: string, comfort: Comfort): void {
    const nowMs = Date.now();
    if (nowMs - lastTapAtMs.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastTapAtMs.current = nowMs;
      void rate(id, comfort);
    }
  }

  return (
    <Section title={t('advice.rateTitle')} gap="md">
      <Text variant="secondary" color="quiet">
        {count > 0 ? t('advice.unrated', {count}) : t('advice.allRated')}
      </Text>
      {nearest.slice(0, SHOWN_AT_ONCE).map(dive => (
        <UnratedDive
          key={dive.id}
          dive={dive}
          onRate={comfort => handleRatingTap(dive.id, comfort)}
        />
      ))}
      {lastRatedId !== null && (
        <Button
          kind="plain"
          icon={Undo}
          label={t('advice.undoRating')}
          onPress={() => rate(lastRatedId, null)}
        />
      )}
    </Section>
  );
}
