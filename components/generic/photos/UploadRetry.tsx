import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../../store/hooks';
import {useLiveQuery} from '../hooks/use-live-query';
import {IconTile} from '../IconTile';
import {Touchable} from '../Touchable';

/** In the corner of a photo whose upload failed. */
export function UploadRetry({photoId}: {photoId: string}): ReactElement | null {
  const {t} = useTranslation();
  const {photos} = useAccount();
  const state = useLiveQuery({
    key: ['uploadState', photoId],
    topics: ['photoFile'],
    read: () => photos.uploadStateOf(photoId),
  });
  if (state !== 'failed') {
    return null;
  }
  return (
    <Touchable
      aria-label={t('photos.retryUpload')}
      onPress={() => photos.retry(photoId)}
      style={styles.corner}>
      <IconTile icon={RefreshCw} tone="red" size={32} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: {position: 'absolute', top: -4, right: -4, alignItems: 'center'},
});
