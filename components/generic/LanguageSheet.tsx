import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Language, LANGUAGE_NAMES, LANGUAGES} from '../../models/language';
import {chooseLanguage} from '../../store/settings-slice';
import {ChoiceSheet} from './ChoiceSheet';
import {useFormat} from './hooks/use-format';
import {useSetting} from './hooks/use-setting';
import type {Option} from './Segments';

export const LANGUAGE_OPTIONS: ReadonlyArray<Option<Language>> = LANGUAGES.map(
  value => ({value, label: LANGUAGE_NAMES[value]}),
);

export function LanguageSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const apply = useSetting();
  const {language} = useFormat();
  return (
    <ChoiceSheet
      title={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={chosen => apply(chooseLanguage(chosen))}
      onClose={onClose}
    />
  );
}
