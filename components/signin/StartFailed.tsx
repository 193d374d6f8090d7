import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store/hooks';
import {signOut, startSession} from '../../store/session-slice';
import {Button} from '../generic/Button';
import {Dialog} from '../generic/Dialog';
import {Seascape} from './Seascape';

/** The phone's database would not open. If it is damaged, only a fresh download helps. */
export function StartFailed(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setConfirming] = useState(false);

  function leave(): void {
    setConfirming(false);
    void dispatch(signOut());
  }

  return (
    <Seascape title={t('common.crashTitle')} body={t('signIn.startFailed')}>
      <Button
        label={t('actions.retry')}
        onPress={() => dispatch(startSession())}
      />
      <Button
        kind="danger"
        label={t('more.signOut.action')}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('more.signOut.title')}
          body={t('signIn.startAfresh')}
          actions={[
            {kind: 'danger', label: t('more.signOut.action'), onPress: leave},
          ]}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Seascape>
  );
}
