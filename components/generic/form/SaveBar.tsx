import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {SideBySide} from '../Layout';
import {FieldError} from './FieldFrame';
import type {SavePhase} from './use-saving';

interface Props {
  label: string;
  phase: SavePhase;
  /** Says so here too, as the field itself may be scrolled out of view. */
  hasErrors: boolean;
  onPress: () => void;
  /** A second button, beside the one that saves. */
  children?: ReactNode;
}

export function SaveBar({
  label,
  phase,
  hasErrors,
  onPress,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {phase === 'failed' && (
        <Banner tone="red" message={t('common.saveFailed')} />
      )}
      {hasErrors && <FieldError message={t('errors.checkFields')} />}
      <SideBySide>
        {children}
        <Button label={label} busy={phase === 'saving'} onPress={onPress} />
      </SideBySide>
    </>
  );
}
