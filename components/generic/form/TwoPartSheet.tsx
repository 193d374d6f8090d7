import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {type NumberChoices, NumberGrid} from './NumberGrid';

interface Props {
  title: string;
  major: NumberChoices;
  minor: NumberChoices;
  /** Between the grids and the Clear button. */
  children?: ReactNode;
  onPick: (major: number, minor: number) => void;
  onClear: () => void;
  onClose: () => void;
}

/** Picks hours and minutes, or feet and inches, in two taps. Wheels are hard with wet hands. */
export function TwoPartSheet({
  title,
  major,
  minor,
  children,
  onPick,
  onClear,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {chosen} = major;

  function finish(change: () => void): void {
    change();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <NumberGrid
        {...major}
        onPick={value => onPick(value, minor.chosen ?? 0)}
      />
      <NumberGrid
        {...minor}
        onPick={
          chosen === undefined
            ? undefined
            : value => finish(() => onPick(chosen, value))
        }
      />
      {children}
      <Button
        kind="secondary"
        label={t('actions.clear')}
        onPress={() => finish(onClear)}
      />
    </Sheet>
  );
}
