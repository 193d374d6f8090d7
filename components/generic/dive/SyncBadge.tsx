import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../Badge';

export function SyncBadge({state}: {state: 'pending' | 'error'}): ReactElement {
  const {t} = useTranslation();
  return state === 'pending' ? (
    <Badge tone="neutral" icon={CloudUpload} label={t('log.pending')} />
  ) : (
    <Badge tone="red" icon={CloudAlert} label={t('log.refused')} />
  );
}
