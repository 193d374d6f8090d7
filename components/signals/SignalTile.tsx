import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Signal} from '../../models/signals';
import {Column} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {useAppNavigation} from '../routes';
import {SignalPicture} from './SignalPicture';

interface Props {
  signal: Signal;
}

export function SignalTile({signal}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('SignalDetail', {signal})}>
      <Column gap="xs">
        <SignalPicture signal={signal} />
        <Text weight="semibold" align="center">
          {t(`signals.chart.${signal}.name`)}
        </Text>
      </Column>
    </Touchable>
  );
}
