import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {FieldError} from './FieldFrame';
import type {SavePhase} from './use-saving';

interface Props {
  label: string;
  phase: SavePhase;
  /** Says so here too, as the field itself may be scrolled out of view. */
  hasErrors: boolean;
  onPress: () => void;
}

export function SaveBar({
  label,
  phase,
  hasErrors,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {phase === 'failed' && (
        <Banner tone="red" message={t('common.saveFailed')} />
      )}
      {hasErrors && <FieldError message={t('errors.checkFields')} />}
      <Button label={label} busy={phase === 'saving'} onPress={onPress} />
    </>
  );
}
