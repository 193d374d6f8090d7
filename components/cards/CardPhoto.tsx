import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_ASPECT, type CardSide} from '../../models/cards/wallet';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Icon} from '../generic/Icon';
import {PhotoImage} from '../generic/photos/PhotoImage';
import {UploadRetry} from '../generic/photos/UploadRetry';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';

interface Props {
  side: CardSide;
  photoId: string | null;
  label: string;
  /** Width over height. The photo is cropped to it. */
  aspectRatio?: number;
  onPress: () => void;
}

/** One side of a card, or the place for it. */
export function CardPhoto({
  side,
  photoId,
  label,
  aspectRatio = CARD_ASPECT,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.frame, {aspectRatio}, photoId === null && styles.empty]}>
        {photoId === null ? (
          <>
            <Icon glyph={Camera} color="action" size={24} />
            <Text variant="label" color="action">
              {t(`cards.photos.${side}.side`)}
            </Text>
          </>
        ) : (
          <View style={StyleSheet.absoluteFill}>
            <PhotoImage photoId={photoId} />
          </View>
        )}
      </Touchable>
      {photoId !== null && <UploadRetry photoId={photoId} />}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  frame: {
    alignItems: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.hairline,
    borderRadius: radius.control,
    backgroundColor: theme.panel,
  },
  empty: {borderStyle: 'dashed', borderColor: theme.fieldEdge},
}));
