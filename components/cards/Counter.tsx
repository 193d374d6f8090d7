import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  type Card,
  CARD_SIDES,
  cardsToShow,
  photoIdsOf,
} from '../../models/cards/wallet';
import {readCareer} from '../../services/logbook/logbook-service';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {joinFacts} from '../../translation/formatter';
import {Absent} from '../generic/Absent';
import {Facts} from '../generic/Facts';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery, useProfile} from '../generic/hooks/use-live-query';
import {useToday} from '../generic/hooks/use-today';
import {Column, Row} from '../generic/Layout';
import {Pager} from '../generic/Pager';
import {PagerBar} from '../generic/PagerBar';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import type {RouteProps} from '../routes';
import {describeCard} from './card-wording';
import {CardBadge} from './CardBadge';
import {CardFace} from './CardFace';
import {ShownPhoto} from './ShownPhoto';
import {useWallet} from './use-wallet';

/** The other two things that a shop asks: who you are, and when you last dived. */
function Holder(): ReactElement {
  const format = useFormat();
  const name = useProfile()?.displayName;
  const career = useLiveQuery({
    key: ['career'],
    topics: ['dive', 'profile'],
    read: readCareer,
  });
  const experience =
    career &&
    joinFacts(
      career.diveCount > 0 && format.t('dive.count', {count: career.diveCount}),
      career.lastDiveOn &&
        format.t('cards.counter.lastDive', {
          date: format.date(career.lastDiveOn),
        }),
    );
  return (
    <Column style={styles.holder}>
      <PageTitle title={name ?? format.t('tabs.cards')} subtitle={experience} />
    </Column>
  );
}

function CounterPage({card}: {card: Card}): ReactElement {
  const {issuer, title, printed, others} = describeCard(card, useFormat());
  const hasPhotos = photoIdsOf(card).length > 0;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {hasPhotos ? (
        <>
          <Row wrap>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              style={styles.name}>
              {joinFacts(issuer, title)}
            </Text>
            <CardBadge card={card} />
          </Row>
          <Facts facts={printed} />
        </>
      ) : (
        <CardFace card={card} />
      )}
      {CARD_SIDES.map(side => (
        <ShownPhoto key={side} card={card} side={side} uncropped />
      ))}
      <Facts facts={others} />
    </ScrollView>
  );
}

export function Counter({route}: RouteProps<'Counter'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const wallet = useWallet();
  const [shownId, setShownId] = useState(route.params?.cardId);
  const cards = wallet ? cardsToShow(wallet, today, route.params?.cardId) : [];
  if (cards.length === 0) {
    return <Absent record={wallet && null} />;
  }

  const ids = cards.map(card => card.id);
  const index = Math.max(0, ids.indexOf(shownId ?? ''));
  const turnTo = (page: number): void => setShownId(ids[page] ?? shownId);
  return (
    <Screen
      scrolls={false}
      footer={
        <PagerBar
          index={index}
          total={ids.length}
          onIndexChange={turnTo}
          label={t('cards.counter.position', {
            position: index + 1,
            total: ids.length,
          })}
        />
      }>
      <Holder />
      <Pager
        keys={ids}
        index={index}
        onIndexChange={turnTo}
        renderPage={id => <CounterPage card={cards[ids.indexOf(id)] as Card} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  holder: {padding: PAGE_MARGIN, paddingBottom: space.sm},
  page: {padding: PAGE_MARGIN, paddingTop: space.sm, gap: space.sm},
  name: {flexShrink: 1},
});
