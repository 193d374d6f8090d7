import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {Spinner} from './Progress';
import {Screen} from './Screen';

/** Stands in for a screen whose record is still being read (undefined) or is gone (null). */
export function Absent({record}: {record?: null}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      {record === null ? (
        <EmptyState
          icon={SearchX}
          title={t('common.goneTitle')}
          body={t('common.goneBody')}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
