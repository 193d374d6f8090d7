import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../store/hooks';
import {joinFacts} from '../../translation/formatter';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {useProfile} from '../generic/hooks/use-live-query';
import {Icon} from '../generic/Icon';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {useAppNavigation} from '../routes';

export function DiverCard(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {email} = useAccount();
  const profile = useProfile();
  const body =
    profile &&
    joinFacts(
      format.quantity('bodyWeight', profile.bodyWeightKg),
      format.quantity('height', profile.heightCm),
    );
  return (
    <Touchable onPress={() => navigation.navigate('Profile')}>
      <DeepPanel>
        <Row gap="md">
          <Column fill>
            <Text variant="label" color="white">
              {t('more.profile.title')}
            </Text>
            <Text variant="subtitle" color="white">
              {profile
                ? (profile.displayName ?? t('more.profile.addName'))
                : ' '}
            </Text>
            <Text variant="secondary" color="white">
              {body ? `${email}\n${body}` : email}
            </Text>
          </Column>
          <Icon glyph={Pencil} color="white" />
        </Row>
      </DeepPanel>
    </Touchable>
  );
}
