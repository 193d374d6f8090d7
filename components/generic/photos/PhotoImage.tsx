import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../../store/hooks';
import {useLiveQuery} from '../hooks/use-live-query';
import {Icon} from '../Icon';
import {Spinner} from '../Progress';

interface Props {
  photoId: string;
  /** Uncropped, and with every pixel for zooming in. */
  isWhole?: boolean;
}

/** Fills its parent, and downloads the photo if this phone does not have it yet. */
export function PhotoImage({photoId, isWhole}: Props): ReactElement {
  const {t} = useTranslation();
  // A photo that could not be had is asked for again after each sync.
  const lastSyncedAt = useAppSelector(state => state.sync.lastSyncedAt);
  const photo = useLiveQuery({
    key: ['photoUri', photoId, lastSyncedAt],
    topics: [],
    read: async ({photos}) => ({photoId, uri: await photos.uriOf(photoId)}),
    keepPrevious: true,
  });

  if (photo?.photoId !== photoId) {
    return <Spinner />;
  }
  if (photo.uri === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('photos.unavailable')}
        style={styles.missing}>
        <Icon glyph={ImageOff} color="fieldEdge" size={28} />
      </View>
    );
  }
  return (
    <Image
      source={{uri: photo.uri}}
      resizeMode={isWhole ? 'contain' : 'cover'}
      resizeMethod={isWhole ? 'scale' : 'resize'}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  missing: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  image: {width: '100%', height: '100%'},
});
