import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../Button';
import {Dialog} from '../Dialog';

interface Props {
  onDiscard: () => void;
  onCancel: () => void;
  /** Ways to leave that keep the work. */
  alternatives?: readonly ButtonProps[];
}

export function DiscardDialog({
  onDiscard,
  onCancel,
  alternatives = [],
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      actions={[
        ...alternatives,
        {kind: 'danger', label: t('common.discard'), onPress: onDiscard},
      ]}
      cancelLabel={t('common.keepEditing')}
      onCancel={onCancel}
    />
  );
}
