import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles, useTheme} from '../../stylesheets/use-theme';
import {Row} from '../generic/Layout';
import {Text} from '../generic/Text';

export function Thinking(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Row role="status" aria-live="polite" style={styles.bubble}>
      <ActivityIndicator aria-hidden color={useTheme().action} />
      <Text color="quiet" style={styles.words}>
        {t('assistant.thinking')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(theme => ({
  bubble: {
    alignSelf: 'flex-start',
    padding: space.md,
    paddingRight: space.lg,
    borderRadius: radius.sheet,
    borderTopLeftRadius: radius.small,
    backgroundColor: theme.panel,
  },
  words: {flexShrink: 1},
}));
