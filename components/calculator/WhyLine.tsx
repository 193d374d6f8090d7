import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Advice} from '../../models/advice';
import type {LoggedDive} from '../../models/advice/question';
import {radius, space, TOUCH_SIZE} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {joinFacts} from '../../translation/formatter';
import {COMFORT_ICONS} from '../generic/dive/comfort';
import {useFormat} from '../generic/hooks/use-format';
import {type Glyph, Icon} from '../generic/Icon';
import {Column} from '../generic/Layout';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {circumstancesOf} from './circumstances';
import {PanelLink} from './PanelLink';
import {useDiveSummaries} from './use-dive-summaries';

interface ReasonProps {
  icon: Glyph;
  text: string;
  diveId?: string;
}

function Reason({icon, text, diveId}: ReasonProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [dive] = useDiveSummaries(diveId ? [diveId] : []);
  return (
    <View style={styles.reason}>
      <Icon glyph={icon} color="white" />
      <Column fill>
        <Text variant="secondary" color="white">
          {text}
        </Text>
        {diveId && (
          <View style={styles.link}>
            {dive && (
              <PanelLink
                label={joinFacts(
                  t('dive.numbered', {number: dive.number}),
                  dive.site,
                )}
                onPress={() => navigation.navigate('DiveDetail', {diveId})}
              />
            )}
          </View>
        )}
      </Column>
    </View>
  );
}

interface Props {
  advice: Advice | null;
  dives: readonly LoggedDive[];
}

/** Why this suit, in a drawer under the answer. */
export function WhyLine({advice, dives}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const cited = dives.find(dive => dive.id === advice?.citedDiveIds[0]);
  const caution = dives.find(dive => dive.id === advice?.cautionDiveId);
  return (
    <Column gap="md" style={styles.drawer}>
      <Reason
        icon={cited?.comfort ? COMFORT_ICONS[cited.comfort] : Info}
        text={
          advice
            ? t(`advice.why.${advice.reason}`, circumstancesOf(format, cited))
            : t('advice.needsTemperature')
        }
        diveId={cited?.id}
      />
      {caution && (
        <Reason
          icon={TriangleAlert}
          text={t('advice.caution', circumstancesOf(format, caution))}
          diveId={caution.id}
        />
      )}
      {advice?.isDrysuitWater && (
        <Reason icon={TriangleAlert} text={t('advice.drysuitWater')} />
      )}
      {advice?.reason === 'movedUp' &&
        advice.suggestedStep === 'drysuit' &&
        !advice.isDrysuitWater && (
          <Reason icon={TriangleAlert} text={t('advice.drysuitTraining')} />
        )}
    </Column>
  );
}

const useStyles = themedStyles(theme => ({
  drawer: {
    marginTop: -space.lg - radius.card,
    padding: space.lg,
    paddingTop: radius.card + space.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: theme.navy,
  },
  reason: {flexDirection: 'row', gap: space.md},
  // The link keeps a full touch target without the gaps that would bring.
  link: {minHeight: TOUCH_SIZE, marginVertical: -space.md},
}));
