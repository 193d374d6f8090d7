import Maximize from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type Card,
  CARD_SIDES,
  cardPhotoEdits,
  type CardSide,
} from '../../models/cards/wallet';
import type {Edit} from '../../models/sync/edits';
import type {KeptPhoto} from '../../services/photos/photo-service';
import {Button} from '../generic/Button';
import {DeleteButton} from '../generic/DeleteButton';
import {Facts} from '../generic/Facts';
import {useFormat} from '../generic/hooks/use-format';
import {useSave} from '../generic/hooks/use-save';
import {Column, SideBySide} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {useAppNavigation} from '../routes';
import {describeCard} from './card-wording';
import {CardFace} from './CardFace';
import {PhotoSlot} from './PhotoSlot';
import {ShownPhoto} from './ShownPhoto';

interface Props {
  title: string;
  card: Card;
  onEdit: () => void;
  /** Above the card. */
  notice?: ReactNode;
  /** Under its facts. */
  children?: ReactNode;
}

export function CardDetail({
  title,
  card,
  onEdit,
  notice,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const save = useSave();
  const {type, id} = card;

  function addPhoto(side: CardSide, photo: KeptPhoto): void {
    const update = {[side]: photo.id};
    void save([
      {type, id, update} as Edit,
      ...cardPhotoEdits({
        owner: {ownerType: type, ownerId: id},
        before: {},
        after: update,
        picked: [photo],
        createdAt: new Date().toISOString(),
      }),
    ]);
  }

  return (
    <Screen
      actions={[
        {icon: Pencil, label: t(`cards.${type}.edit`), onPress: onEdit},
      ]}>
      <PageTitle title={title} />
      {notice}
      <CardFace card={card} />
      <Button
        icon={Maximize}
        label={t('cards.counter.open')}
        onPress={() => navigation.navigate('Counter', {cardId: id})}
      />
      <Facts facts={describeCard(card, format).others} />
      {children}
      <Section title={t('cards.photos.title')}>
        <SideBySide>
          {CARD_SIDES.map(side =>
            card[side] ? (
              <ShownPhoto key={side} card={card} side={side} />
            ) : (
              <PhotoSlot
                key={side}
                type={type}
                side={side}
                photoId={null}
                onChange={photo => photo && addPhoto(side, photo)}
              />
            ),
          )}
        </SideBySide>
      </Section>
      <Column fill />
      <DeleteButton
        type={type}
        ids={[id]}
        label={t(`cards.${type}.delete`)}
        title={t(`cards.${type}.deleteTitle`)}
        body={t('cards.deleteBody')}
      />
    </Screen>
  );
}
