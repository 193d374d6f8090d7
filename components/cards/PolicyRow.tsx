import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {policyStateOn} from '../../models/cards/cover';
import type {InsuranceCard} from '../../models/cards/wallet';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {IconTile} from '../generic/IconTile';
import {Row} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {CardBadge} from './CardBadge';

interface Props {
  policy: InsuranceCard;
}

export function PolicyRow({policy}: Props): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const state = policyStateOn(policy, useToday());
  const isInForce = state === 'valid' || state === 'expiring';
  return (
    <ListRow
      leading={<IconTile icon={isInForce ? ShieldCheck : Shield} size={48} />}
      title={policy.insurer}
      onPress={() =>
        navigation.navigate('InsuranceDetail', {insuranceId: policy.id})
      }>
      <Row wrap>
        <Text variant="secondary" color="quiet">
          {format.t(`cards.terms.${isInForce ? 'inForce' : state}`, {
            from: format.date(policy.validFrom),
            to: format.date(policy.validTo),
          })}
        </Text>
        <CardBadge card={policy} />
      </Row>
    </ListRow>
  );
}
