import Ticket from 'lucide-react-native/icons/ticket';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Access} from '../../models/assistant/access';
import {PAGE_MARGIN, space, typeScale} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Chip} from '../generic/Chip';
import {useFormat} from '../generic/hooks/use-format';
import {Column, Row} from '../generic/Layout';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {PassOffer} from './PassOffer';
import type {PassShop} from './use-pass-shop';
import {describeAccess} from './wording';

interface Props {
  access: Access | undefined;
  shop: PassShop | null;
}

/** The title and the time left, which stay in view while the chat scrolls. */
export function AccessBar({access, shop}: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const {t} = format;
  const [isOfferOpen, setOfferOpen] = useState(false);
  const canAsk =
    access && access.kind !== 'locked' && access.kind !== 'unavailable';
  return (
    <Row style={styles.bar}>
      <Column fill>
        <Text
          role="heading"
          variant="subtitle"
          color="action"
          maxFontSizeMultiplier={1.3}>
          {t('assistant.title')}
        </Text>
        <Text variant="secondary" color="quiet" style={styles.access}>
          {describeAccess(access, format)}
        </Text>
      </Column>
      {canAsk && (
        <Chip
          icon={Ticket}
          label={t('assistant.pass.short')}
          onPress={() => setOfferOpen(true)}
        />
      )}
      {canAsk && isOfferOpen && (
        <Sheet
          title={t('assistant.pass.title')}
          onClose={() => setOfferOpen(false)}>
          <PassOffer access={access} shop={shop} />
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = themedStyles(theme => ({
  bar: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.hairline,
  },
  access: {minHeight: typeScale.secondary.lineHeight},
}));
