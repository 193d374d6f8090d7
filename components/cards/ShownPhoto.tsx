import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type Card, type CardSide, photoIdsOf} from '../../models/cards/wallet';
import {useRecord} from '../generic/hooks/use-live-query';
import {PhotoViewer} from '../generic/photos/PhotoViewer';
import {CardPhoto} from './CardPhoto';

interface Props {
  card: Card;
  side: CardSide;
  /** In a screenshot or a hasty photo, the card may lie outside the middle. */
  uncropped?: boolean;
}

/** A side that has a photo. A tap fills the screen with it. */
export function ShownPhoto({
  card,
  side,
  uncropped,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const photoId = card[side];
  const photo = useRecord('photo', uncropped && photoId ? photoId : undefined);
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
        aspectRatio={photo ? photo.width / photo.height : undefined}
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
