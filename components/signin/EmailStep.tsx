import Languages from 'lucide-react-native/icons/languages';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {emailSchema} from '../../models/api';
import {LANGUAGE_NAMES} from '../../models/language';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {requestCode} from '../../store/session-slice';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {TextBox} from '../generic/form/TextBox';
import {useFormat} from '../generic/hooks/use-format';
import {LanguageSheet} from '../generic/LanguageSheet';
import {Seascape} from './Seascape';
import {useSignInStep} from './use-sign-in-step';

interface Props {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({initialEmail, onSent}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {language} = useFormat();
  const hasExpired = useAppSelector(state => state.session.expired);
  const step = useSignInStep();
  const [typed, setTyped] = useState(initialEmail);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const email = emailSchema.safeParse(typed).data;

  async function send(): Promise<void> {
    setSubmitted(true);
    if (
      email &&
      !step.isBusy &&
      (await step.run(dispatch(requestCode(email))))
    ) {
      onSent(email);
    }
  }

  return (
    <Seascape title={t('signIn.title')} body={t('signIn.intro')}>
      {hasExpired && <Banner tone="amber" message={t('signIn.expired')} />}
      <TextBox
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        error={wasSubmitted && !email ? t('signIn.invalidEmail') : step.error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('signIn.sendCode')} busy={step.isBusy} onPress={send} />
      <Button
        kind="plain"
        icon={Languages}
        label={LANGUAGE_NAMES[language]}
        onPress={() => setChoosingLanguage(true)}
      />
      {isChoosingLanguage && (
        <LanguageSheet onClose={() => setChoosingLanguage(false)} />
      )}
    </Seascape>
  );
}
