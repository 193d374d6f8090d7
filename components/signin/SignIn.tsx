import {type ReactElement, useState} from 'react';
import {useAppSelector} from '../../store/hooks';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

export function SignIn(): ReactElement {
  const lastEmail = useAppSelector(state => state.session.email);
  const [{email, isCodeSent}, setStep] = useState({
    email: lastEmail ?? '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onBack={() => setStep({email, isCodeSent: false})}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onSent={sentTo => setStep({email: sentTo, isCodeSent: true})}
    />
  );
}
