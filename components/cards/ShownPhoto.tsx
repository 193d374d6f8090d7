import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type Card, type CardSide, photoIdsOf} from '../../models/cards/wallet';
import {PhotoViewer} from '../generic/photos/PhotoViewer';
import {CardPhoto} from './CardPhoto';

interface Props {
  card: Card;
  side: CardSide;
}

/** A side that has a photo. A tap opens it uncropped. */
export function ShownPhoto({card, side}: Props): ReactElement | null {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const photoId = card[side];
  if (photoId === null) {
    return null;
  }
  const photoIds = photoIdsOf(card);
  return (
    <>
      <CardPhoto
        side={side}
        photoId={photoId}
        label={t(`cards.photos.${side}.name`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={photoIds.indexOf(photoId)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
