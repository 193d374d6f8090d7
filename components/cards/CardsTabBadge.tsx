import type {ReactElement} from 'react';
import {policyToRenew} from '../../models/cards/cover';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {TabBadge} from '../generic/TabBadge';
import {describeEnding} from './card-wording';
import {useWallet} from './use-wallet';

/** Only while there is time to renew: a diver who insures single trips would never be rid of it. */
export function CardsTabBadge(): ReactElement | null {
  const format = useFormat();
  const today = useToday();
  const policy = policyToRenew(useWallet()?.policies ?? [], today);
  return policy && policy.validTo >= today ? (
    <TabBadge
      tone="amber"
      mark="!"
      label={describeEnding(policy, today, format).message}
    />
  ) : null;
}
