import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import type {Access} from '../../models/assistant/access';
import {useAppSelector} from '../../store/hooks';
import type {Formatter} from '../../translation/formatter';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {Icon} from '../generic/Icon';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import type {PassShop} from './use-pass-shop';
import {describeAccess} from './wording';

interface Props {
  access: Access;
  shop: PassShop | null;
}

function headlineOf(access: Access, format: Formatter): string | null {
  return access.kind === 'locked'
    ? format.t(`assistant.pass.${access.hadPass ? 'passOver' : 'freeDayOver'}`)
    : describeAccess(access, format);
}

export function PassOffer({access, shop}: Props): ReactElement {
  const format = useFormat();
  const {t} = format;
  const isOnline = useAppSelector(state => state.sync.isOnline);
  const hasPass = access.kind === 'pass';
  const isRetry = shop?.problem === 'notRecorded';
  const buyLabel = t(`assistant.pass.${hasPass ? 'extend' : 'buy'}`);
  return (
    <Column gap="sm">
      <DeepPanel>
        <Row gap="lg">
          <Column fill gap="xs">
            <Text
              variant="heading"
              color="white"
              accessibilityLiveRegion="polite">
              {headlineOf(access, format)}
            </Text>
            <Text variant="secondary" color="white">
              {t('assistant.pass.terms')}{' '}
              {t(`assistant.pass.${hasPass ? 'extends' : 'onlyPaidPart'}`)}
            </Text>
          </Column>
          <Icon glyph={Ticket} color="mist" size={36} />
        </Row>
      </DeepPanel>
      {shop?.problem && (
        <Banner
          tone={shop.problem === 'nothingToRestore' ? 'info' : 'red'}
          message={t(`assistant.pass.problems.${shop.problem}`)}
        />
      )}
      {shop ? (
        <Column>
          <Button
            label={isRetry ? t('actions.retry') : buyLabel}
            busy={shop.isBuying}
            disabled={!isOnline || shop.isRestoring}
            onPress={isRetry ? shop.retry : shop.buy}
          />
          <Button
            kind="plain"
            label={t('assistant.pass.restore')}
            busy={shop.isRestoring}
            disabled={!isOnline || shop.isBuying}
            onPress={shop.restore}
          />
        </Column>
      ) : (
        <Banner tone="info" message={t('assistant.pass.noStore')} />
      )}
    </Column>
  );
}
