import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BODY_SHARE,
  distinctPersonalLead,
  type LeadAdvice,
  type LeadTerm,
} from '../../models/advice/lead';
import {Disclosure} from '../generic/Disclosure';
import {useFormat} from '../generic/hooks/use-format';
import {Column, Divider, Panel, Row} from '../generic/Layout';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';

const CHECK_STEPS = ['surface', 'adjust', 'end'] as const;

interface LineProps {
  label: string;
  amount: string;
  isResult?: boolean;
}

function Line({label, amount, isResult}: LineProps): ReactElement {
  return (
    <Row gap="md">
      <Column fill>
        <Text weight={isResult ? 'bold' : 'regular'}>{label}</Text>
      </Column>
      <Text weight={isResult ? 'bold' : 'semibold'}>{amount}</Text>
    </Row>
  );
}

function signOf({kind, kg}: LeadTerm): string {
  if (kind === 'body') {
    return '';
  }
  return kg < 0 ? '−' : '+';
}

export function LeadSection({advice}: {advice: LeadAdvice}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {leadKg, leadStep, leadTerms} = advice;
  const personalKg = distinctPersonalLead(advice);
  const body = {
    percent: Math.round(BODY_SHARE[leadStep] * 100),
    suit: format.suitStep(leadStep),
  };
  return (
    <Section
      title={
        leadKg === null
          ? t('advice.startingLead')
          : t('advice.breakdown', {lead: format.advisedLead(leadKg)})
      }
      gap="md">
      {leadKg !== null && (
        <Panel>
          {leadTerms.map(term => (
            <Line
              key={term.kind}
              label={t(`advice.terms.${term.kind}`, body)}
              amount={signOf(term) + format.quantity('lead', Math.abs(term.kg))}
            />
          ))}
          <Divider />
          <Line
            isResult
            label={t('advice.rounded')}
            amount={format.advisedLead(leadKg)}
          />
        </Panel>
      )}
      {personalKg !== null && (
        <Panel>
          <Line
            isResult
            label={t('advice.personal')}
            amount={format.advisedLead(personalKg)}
          />
          <Text variant="secondary" color="quiet">
            {t('advice.personalHint', {count: advice.personalDiveCount})}
          </Text>
        </Panel>
      )}
      <Text variant="secondary" color="quiet">
        {t('advice.startingPoint')}
      </Text>
      <Disclosure title={t('advice.check.title')}>
        {CHECK_STEPS.map((step, index) => (
          <Text
            key={
              step
            }>{`${index + 1}. ${t(`advice.check.${step}`, {gas: format.advisedLead(2), depth: format.quantity('depth', 5), pressure: format.quantity('pressure', 50)})}`}</Text>
        ))}
      </Disclosure>
    </Section>
  );
}
