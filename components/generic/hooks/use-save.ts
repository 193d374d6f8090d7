import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Edit} from '../../../models/sync/edits';
import {useAccount} from '../../../store/hooks';
import {useToast} from '../Toast';

/** Saves edits made in place, outside a form. A failure is shown, and answers false. */
export function useSave(): (edits: readonly Edit[]) => Promise<boolean> {
  const {t} = useTranslation();
  const {records} = useAccount();
  const toast = useToast();
  return useCallback(
    async edits => {
      try {
        await records.save(edits);
        return true;
      } catch {
        toast({tone: 'red', message: t('common.saveFailed')});
        return false;
      }
    },
    [records, t, toast],
  );
}
