import Camera from 'lucide-react-native/icons/camera';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {KeptPhoto} from '../../../services/photos/photo-service';
import {radius, space} from '../../../stylesheets/tokens';
import {themedStyles} from '../../../stylesheets/use-theme';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Row} from '../Layout';
import {Touchable} from '../Touchable';
import {PhotoImage} from './PhotoImage';
import {PhotoSourceSheet} from './PhotoSourceSheet';
import {PhotoViewer} from './PhotoViewer';
import {UploadRetry} from './UploadRetry';

interface Props {
  photoIds: readonly string[];
  onAdd?: (photos: KeptPhoto[]) => void;
  onRemove?: (photoId: string) => void;
}

/** Dive photos as tiles that open full screen. */
export function PhotoStrip({photoIds, onAdd, onRemove}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (openIndex !== null && photoIds.length === 0) {
    setOpenIndex(null);
  }
  return (
    <>
      {photoIds.length === 0 ? (
        onAdd && (
          <Button
            kind="secondary"
            icon={Camera}
            label={t('photos.add')}
            onPress={() => setAdding(true)}
          />
        )
      ) : (
        <Row>
          <FlatList
            horizontal
            data={photoIds}
            keyExtractor={photoId => photoId}
            initialNumToRender={5}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.tiles}
            renderItem={({item, index}) => (
              <View>
                <Touchable
                  aria-label={t('photos.position', {
                    position: index + 1,
                    total: photoIds.length,
                  })}
                  onPress={() => setOpenIndex(index)}
                  style={styles.tile}>
                  <PhotoImage photoId={item} />
                </Touchable>
                <UploadRetry photoId={item} />
              </View>
            )}
          />
          {onAdd && (
            <Touchable
              aria-label={t('photos.add')}
              onPress={() => setAdding(true)}
              style={styles.tile}>
              <Icon glyph={Camera} color="action" size={24} />
            </Touchable>
          )}
        </Row>
      )}
      {isAdding && onAdd && (
        <PhotoSourceSheet
          title={t('photos.add')}
          ownerType="dive"
          onPicked={onAdd}
          onClose={() => setAdding(false)}
        />
      )}
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          onRemove={onRemove}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(theme => ({
  strip: {flexGrow: 0},
  tiles: {gap: space.sm},
  tile: {
    width: 83,
    height: 83,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: theme.panel,
  },
}));
