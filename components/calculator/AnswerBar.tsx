import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Advice} from '../../models/advice';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {joinFacts} from '../../translation/formatter';
import {useFormat} from '../generic/hooks/use-format';
import {Column} from '../generic/Layout';
import {Text} from '../generic/Text';
import {figuresOf} from './wording';

interface Props {
  advice: Advice;
  waterTempC: number;
}

/** The answer in brief, for when its panel has scrolled away. Low enough to leave room for a keyboard. */
export function AnswerBar({advice, waterTempC}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const {suit, lead} = figuresOf(format, advice);
  const temperature = format.quantity('temperature', waterTempC);
  const figures = [
    {label: t('advice.suitFor', {temperature}), value: suit},
    {
      label: joinFacts(
        t('advice.startingLead'),
        format.suitStep(advice.leadStep),
      ),
      value: lead,
    },
  ];
  return (
    <View style={styles.bar}>
      {figures.map(({label, value}) => (
        <Column
          key={label}
          role="group"
          aria-label={label}
          style={styles.figure}>
          <Text variant="caption" color="white" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <Text variant="subtitle" color="white" maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: space.md,
    paddingBottom: space.xs,
    backgroundColor: theme.sea,
    boxShadow: `0 2px 8px ${theme.shadow}`,
  },
  figure: {flexGrow: 1, flexShrink: 1},
}));
