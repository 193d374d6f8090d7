import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

export function Failure({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={LifeBuoy}
      title={t('common.crashTitle')}
      body={t('common.crashBody')}
      actions={[{label: t('actions.retry'), onPress: onRetry}]}
    />
  );
}
