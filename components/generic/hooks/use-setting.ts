import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../../store/hooks';
import type {chooseLanguage, chooseUnits} from '../../../store/settings-slice';
import {useToast} from '../Toast';

type Choice = ReturnType<typeof chooseLanguage | typeof chooseUnits>;

/** Applies a choice of language or units, and says so if it could not be saved. */
export function useSetting(): (choice: Choice) => Promise<void> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  return choice =>
    dispatch<ReturnType<Choice>>(choice)
      .unwrap()
      .catch(() => toast({tone: 'red', message: t('common.saveFailed')}));
}
