import {type ReactElement, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

export function SignIn(): ReactElement {
  const lastEmail = useAppSelector(state => state.session.email);
  const [{email, isCodeSent}, setStep] = useState({
    email: lastEmail ?? '',
    isCodeSent: false,
  });
  // One for both steps: a new one would not know of a keyboard that is already open.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onBack={() => setStep({email, isCodeSent: false})}
        />
      ) : (
        <EmailStep
          initialEmail={email}
          onSent={sentTo => setStep({email: sentTo, isCodeSent: true})}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
