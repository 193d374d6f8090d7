import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount, useAppDispatch, useAppSelector} from '../../store/hooks';
import {skipDownload} from '../../store/session-slice';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {ProgressBar} from '../generic/Progress';
import {Seascape} from './Seascape';

export function FirstDownload(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {sync} = useAccount();
  const {progress, failed, isSyncing} = useAppSelector(state => state.sync);
  return (
    <Seascape
      title={t('signIn.download.title')}
      body={t('signIn.download.body')}>
      {failed && !isSyncing ? (
        <>
          <Banner tone="red" message={t('signIn.download.failed')} />
          <Button label={t('actions.retry')} onPress={() => sync.syncNow()} />
        </>
      ) : (
        <ProgressBar
          label={t('signIn.download.title')}
          fraction={progress ?? 0}
        />
      )}
      <Button
        kind="plain"
        label={t('signIn.download.skip')}
        onPress={() => dispatch(skipDownload())}
      />
    </Seascape>
  );
}
