import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card, CardSide} from '../../models/cards/wallet';
import type {KeptPhoto} from '../../services/photos/photo-service';
import {Button} from '../generic/Button';
import {PhotoSourceSheet} from '../generic/photos/PhotoSourceSheet';
import {CardPhoto} from './CardPhoto';

interface Props {
  type: Card['type'];
  side: CardSide;
  photoId: string | null;
  onChange: (photo: KeptPhoto | null) => void;
}

/** Takes, replaces or removes the photo of one side. */
export function PhotoSlot({
  type,
  side,
  photoId,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t(`cards.photos.${side}.${photoId ? 'change' : 'add'}`);

  function remove(): void {
    setOpen(false);
    onChange(null);
  }

  return (
    <>
      <CardPhoto
        side={side}
        photoId={photoId}
        label={label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PhotoSourceSheet
          title={label}
          ownerType={type}
          onPicked={([photo]) => photo && onChange(photo)}
          onClose={() => setOpen(false)}>
          {photoId !== null && (
            <Button
              kind="danger"
              icon={Trash}
              label={t('photos.remove')}
              onPress={remove}
            />
          )}
        </PhotoSourceSheet>
      )}
    </>
  );
}
