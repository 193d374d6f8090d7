import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../../stylesheets/tokens';
import {themedStyles} from '../../../stylesheets/use-theme';
import {Dialog} from '../Dialog';
import {IconButton} from '../IconButton';
import {Row} from '../Layout';
import {Overlay} from '../Overlay';
import {Pager} from '../Pager';
import {Text} from '../Text';
import {ZoomablePhoto} from './ZoomablePhoto';

interface Props {
  photoIds: readonly string[];
  initialIndex: number;
  onRemove?: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  photoIds,
  initialIndex,
  onRemove,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [wantedIndex, setIndex] = useState(initialIndex);
  const [isAsking, setAsking] = useState(false);
  const lastIndex = photoIds.length - 1;
  const index = Math.min(wantedIndex, lastIndex);
  const shownId = photoIds[index];
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  if (zoomedId !== null && zoomedId !== shownId) {
    setZoomedId(null);
  }

  function remove(photoId: string): void {
    setAsking(false);
    onRemove?.(photoId);
  }

  return (
    <Overlay label={t('photos.title')} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      {/* On Android an overlay is a window of its own, outside the app's root. */}
      <GestureHandlerRootView
        style={[
          styles.viewer,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <Row style={styles.bar}>
          <IconButton
            icon={X}
            color="white"
            label={t('actions.close')}
            onPress={onClose}
          />
          {onRemove && (
            <IconButton
              icon={Trash}
              color="white"
              label={t('photos.remove')}
              onPress={() => setAsking(true)}
            />
          )}
        </Row>
        <Pager
          keys={photoIds}
          index={index}
          onIndexChange={setIndex}
          isLocked={zoomedId !== null}
          renderPage={photoId => (
            <ZoomablePhoto
              photoId={photoId}
              isZoomed={photoId === zoomedId}
              onZoomedChange={isZoomed =>
                setZoomedId(isZoomed ? photoId : null)
              }
            />
          )}
        />
        <Row style={styles.bar}>
          <IconButton
            icon={ChevronLeft}
            color="white"
            label={t('actions.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text variant="label" color="white" accessibilityLiveRegion="polite">
            {t('photos.position', {
              position: index + 1,
              total: photoIds.length,
            })}
          </Text>
          <IconButton
            icon={ChevronRight}
            color="white"
            label={t('actions.next')}
            disabled={index === lastIndex}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      </GestureHandlerRootView>
      {isAsking && shownId !== undefined && (
        <Dialog
          title={t('photos.removeTitle')}
          body={t('photos.removeBody')}
          actions={[
            {
              kind: 'danger',
              label: t('actions.remove'),
              onPress: () => remove(shownId),
            },
          ]}
          onCancel={() => setAsking(false)}
        />
      )}
    </Overlay>
  );
}

const useStyles = themedStyles(theme => ({
  viewer: {flex: 1, backgroundColor: theme.black},
  bar: {justifyContent: 'space-between', padding: space.xs},
}));
