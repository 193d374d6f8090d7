import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CertificationCard} from '../../models/cards/wallet';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {useAppNavigation} from '../routes';
import {CardBadge} from './CardBadge';
import {CardFace} from './CardFace';

interface Props {
  cards: readonly CertificationCard[];
}

/** The first card in full, with the edges of the others showing under it, as in a wallet. */
export function CertificationStack({cards}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View>
      {cards.map((card, index) => (
        <Touchable
          key={card.id}
          onPress={() =>
            navigation.navigate('CertificationDetail', {
              certificationId: card.id,
            })
          }
          style={[
            styles.card,
            index > 0 && styles.tucked,
            {zIndex: cards.length - index},
          ]}>
          {index === 0 ? (
            <CardFace card={card} />
          ) : (
            <Row wrap gap="xs" style={styles.edge}>
              <Text variant="heading" color="white" style={styles.words}>
                {card.level}
              </Text>
              <Text variant="label" color="white" style={styles.words}>
                {card.agency}
              </Text>
              <CardBadge card={card} />
            </Row>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  card: {borderRadius: radius.card, boxShadow: `0 4px 5px -3px ${theme.scrim}`},
  tucked: {
    marginTop: -radius.card,
    marginHorizontal: space.xs,
    paddingTop: radius.card + space.md,
    paddingBottom: space.md,
    paddingHorizontal: space.md,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    backgroundColor: theme.sea,
  },
  edge: {justifyContent: 'space-between'},
  words: {maxWidth: '100%'},
}));
