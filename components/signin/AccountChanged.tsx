import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store/hooks';
import {resolveAccountChange} from '../../store/session-slice';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Dialog} from '../generic/Dialog';
import {Seascape} from './Seascape';
import {useSignInStep} from './use-sign-in-step';

/** The email now names another account, and this phone may hold the last copy of the old one. */
export function AccountChanged(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const step = useSignInStep();
  const [isConfirming, setConfirming] = useState(false);

  function choose(choice: 'upload' | 'erase'): void {
    setConfirming(false);
    void step.run(dispatch(resolveAccountChange(choice)));
  }

  return (
    <Seascape title={t('signIn.changed.title')} body={t('signIn.changed.body')}>
      {step.error && <Banner tone="red" message={step.error} />}
      <Button
        label={t('signIn.changed.upload')}
        busy={step.isBusy}
        onPress={() => choose('upload')}
      />
      <Button
        kind="danger"
        label={t('signIn.changed.erase')}
        disabled={step.isBusy}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('signIn.changed.eraseTitle')}
          body={t('signIn.changed.eraseBody')}
          actions={[
            {
              kind: 'danger',
              label: t('signIn.changed.erase'),
              onPress: () => choose('erase'),
            },
          ]}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Seascape>
  );
}
