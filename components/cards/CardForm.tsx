import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {Controller, type FieldPath} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as randomId} from 'uuid';
import {
  type Card,
  CARD_SIDES,
  cardPhotoEdits,
  type CardSides,
} from '../../models/cards/wallet';
import type {Edit} from '../../models/sync/edits';
import type {KeptPhoto} from '../../services/photos/photo-service';
import {useAccount} from '../../store/hooks';
import {FieldFrame} from '../generic/form/FieldFrame';
import {FormScreen} from '../generic/form/FormScreen';
import type {Form} from '../generic/form/use-schema-form';
import {SideBySide} from '../generic/Layout';
import {PhotoSlot} from './PhotoSlot';

interface Props<Values extends CardSides> {
  type: Card['type'];
  /** Null for a new card. */
  card: (Values & {id: string}) | null;
  form: Form<Values>;
  onSaved?: () => void;
  children: ReactNode;
}

/** The frame of both card forms: their fields, then the two photos, saved as one. */
export function CardForm<Values extends CardSides>({
  type,
  card,
  form,
  onSaved,
  children,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const {records, photos} = useAccount();
  const [picked] = useState<KeptPhoto[]>([]);

  // `discard` leaves saved photos alone, so this drops only the retakes and those of an abandoned form.
  useEffect(
    () => () => {
      void Promise.allSettled(picked.map(({id}) => photos.discard(id)));
    },
    [photos, picked],
  );

  function save(values: Values, changes: Partial<Values>): Promise<void> {
    const id = card?.id ?? randomId();
    return records.save([
      {type, id, ...(card ? {update: changes} : {create: values})} as Edit,
      ...cardPhotoEdits({
        owner: {ownerType: type, ownerId: id},
        before: card ?? {},
        after: values,
        picked,
        createdAt: new Date().toISOString(),
      }),
    ]);
  }

  return (
    <FormScreen
      title={t(`cards.${type}.${card ? 'edit' : 'add'}`)}
      form={form}
      onSave={save}
      onSaved={onSaved}>
      {children}
      <FieldFrame label={t('cards.photos.title')}>
        <SideBySide>
          {CARD_SIDES.map(side => (
            <Controller
              key={side}
              control={form.control}
              name={side as FieldPath<Values>}
              render={({field}) => (
                <PhotoSlot
                  type={type}
                  side={side}
                  photoId={(field.value as CardSides[typeof side]) ?? null}
                  onChange={photo => {
                    if (photo) {
                      picked.push(photo);
                    }
                    field.onChange(photo?.id ?? null);
                  }}
                />
              )}
            />
          ))}
        </SideBySide>
      </FieldFrame>
    </FormScreen>
  );
}
