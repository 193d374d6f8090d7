import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Advice} from '../../models/advice';
import type {CalculatorInputs} from '../../models/advice/calculator';
import {distinctPersonalLead} from '../../models/advice/lead';
import {joinFacts} from '../../translation/formatter';
import {DeepFigure} from '../generic/DeepFigure';
import {useFormat} from '../generic/hooks/use-format';
import {Column, SideBySide} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {useAppNavigation} from '../routes';
import {AmountLine} from './AmountLine';
import {PanelLink, PanelNote} from './PanelText';
import {figuresOf} from './wording';

function AddWeight(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column>
      <Text variant="label" color="white">
        {t('advice.startingLead')}
      </Text>
      <Touchable
        onPress={() => navigation.navigate('Profile', {section: 'body'})}>
        <PanelLink>{t('advice.addWeight')}</PanelLink>
      </Touchable>
    </Column>
  );
}

function LeadFromLog({advice}: {advice: Advice}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const {loggedLeadKg, loggedDiveCount} = advice;
  const personalLeadKg = distinctPersonalLead(advice);
  if (loggedLeadKg === null && personalLeadKg === null) {
    return null;
  }
  return (
    <Column>
      {loggedLeadKg !== null && (
        <AmountLine
          color="white"
          label={t('advice.loggedWeight', {count: loggedDiveCount})}
          amount={format.advisedLead(loggedLeadKg)}
        />
      )}
      {personalLeadKg !== null && (
        <AmountLine
          color="white"
          label={t('advice.personal')}
          amount={format.advisedLead(personalLeadKg)}
        />
      )}
    </Column>
  );
}

interface Props {
  advice: Advice | null;
  waterType?: CalculatorInputs['waterType'];
  lacksWeight: boolean;
}

export function Answer({advice, waterType, lacksWeight}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {suit, lead} = figuresOf(format, advice);
  return (
    <Column gap="md" aria-live="polite">
      <SideBySide>
        <DeepFigure label={t('advice.suit')} value={suit}>
          {advice?.suggestedStep === 'semidry' && (
            <PanelNote>{t('advice.orDrysuit')}</PanelNote>
          )}
          {advice && (
            <PanelNote>
              {advice.suggestedStep === advice.baseStep
                ? t('advice.isStandard')
                : t('advice.standardIs', {
                    suit: format.suitStep(advice.baseStep),
                  })}
            </PanelNote>
          )}
        </DeepFigure>
        {lacksWeight ? (
          <AddWeight />
        ) : (
          <DeepFigure label={t('advice.startingLead')} value={lead}>
            {advice && (
              <PanelNote>
                {joinFacts(
                  format.suitStep(advice.leadStep),
                  waterType && t(`dive.waters.${waterType}`),
                )}
              </PanelNote>
            )}
          </DeepFigure>
        )}
      </SideBySide>
      {advice && <LeadFromLog advice={advice} />}
    </Column>
  );
}
