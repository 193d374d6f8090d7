import {type ReactElement, useActionState} from 'react';
import {redeemCode, sendCode} from '../../../services/backend/auth-api';
import {readSignIn, saveSignIn} from '../../../services/backend/saved-sign-in';
import {API_PATH, DEMO_EMAIL} from '../../addresses';
import {createDevClient} from '../../dev-client';
import {secrets} from '../adapters/secrets';
import {device} from '../device';

interface Props {
  relaunch(): void;
}

const dev = createDevClient(location.origin);

async function signInAsDemo(): Promise<string> {
  const email = DEMO_EMAIL;
  device.change({airplaneMode: false});
  await dev.seedDemo(email);
  await sendCode(API_PATH, {email, language: 'en'});
  const code = await dev.latestCode(email);
  const grant = await redeemCode(API_PATH, {email, code});
  await saveSignIn(secrets, {email, grant});
  return `Signed in as ${email}.`;
}

async function ageFreeDay(): Promise<string> {
  const signIn = await readSignIn(secrets);
  if (!signIn) {
    throw new Error('Sign in first.');
  }
  await dev.ageFreeDay(signIn.email);
  return 'The free day is over. Reopen the travel assistant to see it.';
}

export function AccountTools({relaunch}: Props): ReactElement {
  const [message, run, isBusy] = useActionState(
    async (_previous: string, action: () => Promise<string>) => {
      try {
        const outcome = await action();
        relaunch();
        return outcome;
      } catch (error) {
        return (error as Error).message;
      }
    },
    'The demo diver has six years of holidays logged.',
  );
  return (
    <section>
      <h2>Account</h2>
      <form className="actions">
        <button
          className="primary"
          disabled={isBusy}
          formAction={() => run(signInAsDemo)}>
          Demo sign-in
        </button>
        <button disabled={isBusy} formAction={() => run(ageFreeDay)}>
          Age the free day by 25 h
        </button>
      </form>
      <p role="status">{message}</p>
    </section>
  );
}
