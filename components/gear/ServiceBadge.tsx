import Clock from 'lucide-react-native/icons/clock';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../generic/Badge';

const LOOKS = {
  ok: {tone: 'green'},
  soon: {tone: 'amber', icon: Clock},
  due: {tone: 'red', icon: Wrench},
} as const;

interface Props {
  state: keyof typeof LOOKS;
}

export function ServiceBadge({state}: Props): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`gear.states.${state}`)} {...LOOKS[state]} />;
}
