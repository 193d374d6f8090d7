import Images from 'lucide-react-native/icons/images';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {type Card, CARD_ASPECT, photoIdsOf} from '../../models/cards/wallet';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {Icon} from '../generic/Icon';
import {Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {describeCard} from './card-wording';
import {CardBadge} from './CardBadge';

/** On a wider screen the card grows no taller. */
const WIDEST_IN_SHAPE = 380;

interface Props {
  card: Card;
}

/** Has the shape of a real card, and grows taller for long names or large text. */
export function CardFace({card}: Props): ReactElement {
  const {issuer, title, printed} = describeCard(card, useFormat());
  const width = Math.min(
    useWindowDimensions().width - 2 * PAGE_MARGIN,
    WIDEST_IN_SHAPE,
  );
  return (
    <DeepPanel style={[styles.card, {minHeight: width / CARD_ASPECT}]}>
      <Row wrap>
        <Text
          variant="heading"
          weight="bold"
          color="white"
          style={styles.issuer}>
          {issuer}
        </Text>

        <CardBadge card={card} />
        {photoIdsOf(card).length > 0 && <Icon glyph={Images} color="white" />}
      </Row>
      <Text variant="subtitle" color="white">
        {title}
      </Text>
      <Row wrap style={styles.foot}>
        {printed
          .filter(fact => fact.value)
          .map(({label, value}) => (
            <View key={label} style={styles.fact}>
              <Text variant="secondary" color="mist">
                {label}
              </Text>
              <Text weight="semibold" color="white">
                {value}
              </Text>
            </View>
          ))}
      </Row>
    </DeepPanel>
  );
}

const styles = StyleSheet.create({
  card: {justifyContent: 'space-between', gap: space.md},
  issuer: {flexGrow: 1, maxWidth: '100%'},
  foot: {justifyContent: 'space-between'},
  fact: {maxWidth: '100%'},
});
