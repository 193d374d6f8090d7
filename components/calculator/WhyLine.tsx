import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LoggedDive} from '../../models/advice/question';
import type {SuitAdvice} from '../../models/advice/suit';
import {space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {COMFORT_ICONS} from '../generic/dive/comfort';
import {useFormat} from '../generic/hooks/use-format';
import {type Glyph, Icon} from '../generic/Icon';
import {Column} from '../generic/Layout';
import {Touchable} from '../generic/Touchable';
import {useAppNavigation} from '../routes';
import {PanelLink, PanelNote} from './PanelText';
import {useDiveSummary} from './use-dive-summary';
import {circumstancesOf, nameOf} from './wording';

interface ReasonProps {
  icon: Glyph;
  text: string;
  children?: ReactNode;
}

function Reason({icon, text, children}: ReasonProps): ReactElement {
  return (
    <View style={useStyles().reason}>
      <Icon glyph={icon} color="white" />
      <Column fill>
        <PanelNote>{text}</PanelNote>
        {children}
      </Column>
    </View>
  );
}

function Citation({
  diveId,
  ...reason
}: ReasonProps & {diveId: string}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const dive = useDiveSummary(diveId);
  return (
    <Touchable onPress={() => navigation.navigate('LoggedDive', {diveId})}>
      <Reason {...reason}>
        <PanelLink>{nameOf(format, dive)}</PanelLink>
      </Reason>
    </Touchable>
  );
}

interface Props {
  advice: SuitAdvice | null;
  dives: readonly LoggedDive[];
}

/** Why this suit, and what to beware of. */
export function WhyLine({advice, dives}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const cited = dives.find(dive => dive.id === advice?.citedDiveIds[0]);
  const caution = dives.find(dive => dive.id === advice?.cautionDiveId);
  const why = advice
    ? t(`advice.why.${advice.reason}`, circumstancesOf(format, cited))
    : t('advice.needsTemperature');
  const isMovedToDrysuit =
    advice?.reason === 'movedUp' && advice.suggestedStep === 'drysuit';
  return (
    <Column gap="md">
      <View style={styles.rule} />
      {cited?.comfort ? (
        <Citation
          icon={COMFORT_ICONS[cited.comfort]}
          text={why}
          diveId={cited.id}
        />
      ) : (
        <Reason icon={Info} text={why} />
      )}
      {caution && (
        <Citation
          icon={TriangleAlert}
          text={t('advice.caution', circumstancesOf(format, caution))}
          diveId={caution.id}
        />
      )}
      {(advice?.isDrysuitWater || isMovedToDrysuit) && (
        <Reason
          icon={TriangleAlert}
          text={t(
            advice.isDrysuitWater
              ? 'advice.drysuitWater'
              : 'advice.drysuitTraining',
          )}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles(theme => ({
  rule: {
    height: 1,
    marginTop: space.md,
    backgroundColor: theme.white,
    opacity: 0.25,
  },
  reason: {flexDirection: 'row', gap: space.md},
}));
