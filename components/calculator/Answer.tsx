import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Advice} from '../../models/advice';
import {distinctPersonalLead} from '../../models/advice/lead';
import {PAGE_MARGIN, radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {DeepFigure} from '../generic/DeepFigure';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {SideBySide} from '../generic/Layout';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {PanelLink} from './PanelLink';

const NO_ANSWER = '–';

function Note({children}: {children: string}): ReactElement {
  return (
    <Text variant="secondary" color="white" maxFontSizeMultiplier={1.2}>
      {children}
    </Text>
  );
}

function SuitFigure({advice}: {advice: Advice | null}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  if (!advice) {
    return <DeepFigure label={t('advice.suit')} value={NO_ANSWER} />;
  }
  const {suggestedStep, baseStep} = advice;
  return (
    <DeepFigure label={t('advice.suit')} value={format.suitStep(suggestedStep)}>
      {suggestedStep === 'semidry' && (
        <Note>{format.suggestedSuit(suggestedStep)}</Note>
      )}
      <Note>
        {suggestedStep === baseStep
          ? t('advice.isStandard')
          : t('advice.standardIs', {suit: format.suitStep(baseStep)})}
      </Note>
    </DeepFigure>
  );
}

interface Props {
  advice: Advice | null;
  lacksWeight: boolean;
}

function LeadFigure({advice, lacksWeight}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [starting, logged, personal] = [
    advice?.leadKg,
    advice?.loggedLeadKg,
    advice && distinctPersonalLead(advice),
  ].map(kg => (typeof kg === 'number' ? format.advisedLead(kg) : null));
  return (
    <DeepFigure label={t('advice.startingLead')} value={starting ?? NO_ANSWER}>
      {lacksWeight && (
        <PanelLink
          label={t('advice.addWeight')}
          onPress={() => navigation.navigate('Profile', {section: 'body'})}
        />
      )}
      {advice && logged && (
        <Note>
          {t('advice.loggedWeight', {
            lead: logged,
            count: advice.loggedDiveCount,
          })}
        </Note>
      )}
      {personal && <Note>{t('advice.forThisKit', {lead: personal})}</Note>}
    </DeepFigure>
  );
}

/** The two figures, which stay at the top while the inputs scroll under them. */
export function Answer(props: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.backing} />
      <DeepPanel aria-live="polite">
        <SideBySide>
          <SuitFigure advice={props.advice} />
          <LeadFigure {...props} />
        </SideBySide>
      </DeepPanel>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  // The padding keeps the panel clear of the header's wave once it sticks.
  frame: {marginTop: -space.lg, paddingTop: space.md},
  backing: {
    position: 'absolute',
    top: 0,
    left: -PAGE_MARGIN,
    right: -PAGE_MARGIN,
    bottom: radius.card,
    backgroundColor: theme.page,
  },
}));
