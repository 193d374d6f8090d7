import type {TFunction} from 'i18next';
import type {Deletion} from '../DeleteDialog';

export function diveDeletion(t: TFunction, ids: readonly string[]): Deletion {
  const isSingle = ids.length === 1;
  return {
    type: 'dive',
    ids,
    title: isSingle
      ? t('log.deleteTitle')
      : t('log.deleteSeveralTitle', {count: ids.length}),
    body: t(isSingle ? 'log.deleteBody' : 'log.deleteSeveralBody'),
  };
}
