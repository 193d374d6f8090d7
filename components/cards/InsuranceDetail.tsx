import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {
  isContinued,
  policyStateOn,
  policyToRenew,
} from '../../models/cards/cover';
import {diallableNumber} from '../../models/cards/insurance';
import {expiryReminders} from '../../models/cards/reminders';
import {Absent} from '../generic/Absent';
import {Banner} from '../generic/Banner';
import {useFormat} from '../generic/hooks/use-format';
import {useProfile} from '../generic/hooks/use-live-query';
import {useNotificationPermission} from '../generic/hooks/use-notification-permission';
import {useToday} from '../generic/hooks/use-today';
import {IconTile} from '../generic/IconTile';
import {Column} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {useToast} from '../generic/Toast';
import {type RouteProps, useAppNavigation} from '../routes';
import {describeEnding} from './card-wording';
import {CardDetail} from './CardDetail';
import {useWallet} from './use-wallet';

function CallRow({number}: {number: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  function call(): void {
    Linking.openURL(`tel:${number}`).catch(() =>
      toast({tone: 'red', message: t('cards.cannotCall', {number})}),
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={Phone} />}
      title={t('cards.call')}
      onPress={call}
    />
  );
}

/** A phone that got its policies by sync has never been asked for permission. */
function ReminderAccess(): ReactElement | null {
  const {t} = useTranslation();
  const profile = useProfile();
  const {permission, ask} = useNotificationPermission();
  if (!profile || profile.insuranceReminders === false) {
    return null;
  }
  if (permission === 'unasked') {
    return (
      <ListRow
        leading={<IconTile icon={Bell} />}
        title={t('cards.reminders.allow')}
        onPress={ask}
      />
    );
  }
  return permission === 'denied' ? (
    <ListRow
      leading={<IconTile icon={BellOff} tone="neutral" />}
      title={t('cards.reminders.off')}
      subtitle={t('cards.reminders.denied')}
    />
  ) : null;
}

export function InsuranceDetail({
  route: {params},
}: RouteProps<'InsuranceDetail'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const policies = useWallet()?.policies;
  const policy = policies?.find(({id}) => id === params.insuranceId);
  if (!policies || !policy) {
    return <Absent record={policies && null} />;
  }

  const number = diallableNumber(policy.emergencyPhone ?? '');
  const hasReminders = expiryReminders(policies, Date.now()).some(
    reminder => reminder.policy === policy,
  );
  const needsRenewal = policyToRenew(policies, today) === policy;
  const isRenewed =
    policyStateOn(policy, today) === 'expiring' &&
    isContinued(policy, policies);

  return (
    <CardDetail
      title={t('cards.insurance.section')}
      card={policy}
      notice={
        <>
          {needsRenewal && (
            <Banner {...describeEnding(policy, today, format)} />
          )}
          {isRenewed && <Banner tone="green" message={t('cards.continued')} />}
        </>
      }
      onEdit={() => navigation.navigate('InsuranceForm', params)}>
      <Column>
        {needsRenewal && (
          <ListRow
            leading={<IconTile icon={Plus} />}
            title={t('cards.renew')}
            onPress={() =>
              navigation.navigate('InsuranceForm', {...params, renews: true})
            }
          />
        )}
        {number !== null && <CallRow number={number} />}
        {hasReminders && <ReminderAccess />}
      </Column>
    </CardDetail>
  );
}
