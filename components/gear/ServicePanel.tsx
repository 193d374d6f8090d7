import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {daysBetween} from '../../models/calendar';
import {
  type ServiceCountdown,
  serviceStateOn,
} from '../../models/gear/servicing';
import type {GearHistory} from '../../services/gear-service';
import {joinFacts} from '../../translation/formatter';
import {GearPictogram} from '../generic/GearPictogram';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {Column, Panel, Row} from '../generic/Layout';
import {ProgressBar} from '../generic/Progress';
import {Text} from '../generic/Text';
import {describeCountdown} from './service-wording';
import {ServiceBadge} from './ServiceBadge';

const METER_COLORS = {
  untracked: 'action',
  ok: 'action',
  soon: 'amberFill',
  due: 'red',
} as const;

interface MeterProps {
  label: string;
  /** Holds only the part that this meter shows. */
  countdown: ServiceCountdown;
  used: number;
  caption: string;
}

function Meter({label, countdown, used, caption}: MeterProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  return (
    <Column gap="xs">
      <Text variant="heading">
        {describeCountdown(countdown, today, format)}
      </Text>
      <ProgressBar
        label={label}
        fraction={used}
        color={METER_COLORS[serviceStateOn(countdown, today)]}
      />
      <Text variant="secondary" color="quiet">
        {caption}
      </Text>
    </Column>
  );
}

export function ServicePanel({
  item,
  divesSince,
}: Omit<GearHistory, 'services'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {since, dueOn, divesLeft} = item.service;
  const {serviceIntervalMonths: months, serviceIntervalDives: dives} = item;
  const state = serviceStateOn(item.service, today);

  return (
    <Panel gap="lg">
      <Row gap="lg">
        <GearPictogram category={item.category} size={120} />
        <Column fill gap="sm">
          {state !== 'untracked' && <ServiceBadge state={state} />}
          {item.retired && (
            <Text variant="heading" color="quiet">
              {t('gear.states.retired')}
            </Text>
          )}
          {since !== null && !item.retired && (
            <Column>
              <Text variant="subtitle">
                {t('dive.count', {count: divesSince})}
              </Text>
              <Text variant="secondary" color="quiet">
                {t('gear.loggedSince', {date: format.date(since)})}
              </Text>
            </Column>
          )}
        </Column>
      </Row>
      {since !== null && dueOn !== null && months !== null && (
        <Meter
          label={t('gear.meters.time')}
          countdown={{since, dueOn, divesLeft: null}}
          used={daysBetween(since, today) / daysBetween(since, dueOn)}
          caption={joinFacts(
            t('gear.meters.everyMonths', {count: months}),
            dueOn > today && t('gear.meters.next', {date: format.date(dueOn)}),
          )}
        />
      )}
      {divesLeft !== null && dives !== null && (
        <Meter
          label={t('gear.meters.dives')}
          countdown={{since, dueOn: null, divesLeft}}
          used={divesSince / dives}
          caption={t('gear.meters.everyDives', {count: dives})}
        />
      )}
    </Panel>
  );
}
