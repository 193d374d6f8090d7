import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CODE_LENGTH} from '../../models/api';
import {useAppDispatch} from '../../store/hooks';
import {requestCode, verifyCode} from '../../store/session-slice';
import {fonts, typeScale} from '../../stylesheets/tokens';
import {Button} from '../generic/Button';
import {TextBox} from '../generic/form/TextBox';
import {useBackButton} from '../generic/hooks/use-back-button';
import {SideBySide} from '../generic/Layout';
import {useToast} from '../generic/Toast';
import {Seascape} from './Seascape';
import {useSignInStep} from './use-sign-in-step';

interface Props {
  email: string;
  onBack: () => void;
}

export function CodeStep({email, onBack}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const step = useSignInStep();
  const [code, setCode] = useState('');
  const [isTooShort, setTooShort] = useState(false);
  useBackButton(onBack);

  function verify(digits: string): void {
    if (digits.length < CODE_LENGTH) {
      setTooShort(true);
    } else if (!step.isBusy) {
      void step.run(dispatch(verifyCode({email, code: digits})));
    }
  }

  // A pasted code may bring spaces or the words around it.
  function type(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    setTooShort(false);
    if (digits.length === CODE_LENGTH && digits !== code) {
      verify(digits);
    }
  }

  async function resend(): Promise<void> {
    type('');
    if (await step.run(dispatch(requestCode(email)))) {
      toast({tone: 'green', message: t('signIn.resent')});
    }
  }

  return (
    <Seascape
      title={t('signIn.codeTitle')}
      body={t('signIn.codeIntro', {email})}>
      <TextBox
        autoFocus
        selectTextOnFocus={step.error !== undefined}
        label={t('signIn.code')}
        error={isTooShort ? t('signIn.shortCode') : step.error}
        value={code}
        onChangeText={type}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button
        label={t('signIn.submit')}
        busy={step.isBusy}
        onPress={() => verify(code)}
      />
      <SideBySide>
        <Button kind="plain" label={t('signIn.changeEmail')} onPress={onBack} />
        <Button
          kind="plain"
          label={t('signIn.resend')}
          disabled={step.isBusy}
          onPress={resend}
        />
      </SideBySide>
    </Seascape>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semibold,
    fontSize: typeScale.subtitle.fontSize,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
