import Compass from 'lucide-react-native/icons/compass';
import Fish from 'lucide-react-native/icons/fish';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ship from 'lucide-react-native/icons/ship';
import Sun from 'lucide-react-native/icons/sun';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {EmptyState} from '../generic/EmptyState';
import {Icon} from '../generic/Icon';
import {Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';

const STARTERS = [
  {key: 'next', icon: MapPin},
  {key: 'warm', icon: Sun},
  {key: 'mantas', icon: Fish},
  {key: 'wrecks', icon: Ship},
] as const;

interface Props {
  /** Absent while the diver cannot ask. */
  onAsk?: (question: string) => void;
}

export function Welcome({onAsk}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon={Compass}
        title={t('assistant.welcomeTitle')}
        body={t('assistant.welcomeBody')}
      />
      {onAsk && (
        <Row wrap style={styles.grid}>
          {STARTERS.map(({key, icon}) => (
            <Touchable
              key={key}
              onPress={() => onAsk(t(`assistant.starters.${key}`))}
              style={styles.starter}>
              <Icon glyph={icon} color="action" />
              <Text variant="label">{t(`assistant.starters.${key}`)}</Text>
            </Touchable>
          ))}
        </Row>
      )}
    </>
  );
}

const useStyles = themedStyles(theme => ({
  grid: {alignItems: 'stretch'},
  starter: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'flex-start',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: theme.panel,
  },
}));
