import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BODY_SHARE,
  type LeadAdvice,
  type LeadTerm,
} from '../../models/advice/lead';
import {useFormat} from '../generic/hooks/use-format';
import {Divider, Panel} from '../generic/Layout';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import {AmountLine} from './AmountLine';

function signOf({kind, kg}: LeadTerm): string {
  if (kind === 'body') {
    return '';
  }
  return kg < 0 ? '−' : '+';
}

export function LeadSection({
  advice,
}: {
  advice: LeadAdvice;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const {leadKg, leadStep, leadTerms, personalLeadKg} = advice;
  if (leadKg === null) {
    return null;
  }
  const lead = format.advisedLead(leadKg);
  const body = {
    percent: Math.round(BODY_SHARE[leadStep] * 100),
    suit: format.suitStep(leadStep),
  };
  return (
    <Section title={t('advice.breakdown', {lead})} gap="md">
      <Panel>
        {leadTerms.map(term => (
          <AmountLine
            key={term.kind}
            label={t(`advice.terms.${term.kind}`, body)}
            amount={signOf(term) + format.quantity('lead', Math.abs(term.kg))}
          />
        ))}
        <Divider />
        <AmountLine isTotal label={t('advice.rounded')} amount={lead} />
      </Panel>
      <Text variant="secondary" color="quiet">
        {t('advice.startingPoint')}
      </Text>
      {personalLeadKg !== null && (
        <Text variant="secondary" color="quiet">
          {t('advice.personalHint', {
            lead: format.advisedLead(personalLeadKg),
            count: advice.personalDiveCount,
          })}
        </Text>
      )}
    </Section>
  );
}
