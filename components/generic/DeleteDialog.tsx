import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecordType} from '../../models/sync/record-types';
import {Dialog} from './Dialog';
import {useSave} from './hooks/use-save';

export interface Deletion {
  type: RecordType;
  ids: readonly string[];
  title: string;
  body: string;
}

interface Props extends Deletion {
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteDialog({
  type,
  ids,
  title,
  body,
  onClose,
  onDeleted,
}: Props): ReactElement {
  const {t} = useTranslation();
  const save = useSave();

  async function confirm(): Promise<void> {
    onClose();
    if (await save(ids.map(id => ({type, id, remove: true})))) {
      onDeleted?.();
    }
  }

  return (
    <Dialog
      title={title}
      body={body}
      actions={[{kind: 'danger', label: t('actions.delete'), onPress: confirm}]}
      onCancel={onClose}
    />
  );
}
