import Award from 'lucide-react-native/icons/award';
import IdCard from 'lucide-react-native/icons/id-card';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {policyToRenew} from '../../models/cards/cover';
import {Absent} from '../generic/Absent';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Chip} from '../generic/Chip';
import {EmptyState} from '../generic/EmptyState';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {IconTile} from '../generic/IconTile';
import {Column} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {Sheet} from '../generic/Sheet';
import {useAppNavigation} from '../routes';
import {describeEnding} from './card-wording';
import {CertificationStack} from './CertificationStack';
import {PolicyRow} from './PolicyRow';
import {useWallet} from './use-wallet';

export function CardList(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const wallet = useWallet();
  const [isAdding, setAdding] = useState(false);
  if (!wallet) {
    return <Absent />;
  }

  function openForm(name: 'CertificationForm' | 'InsuranceForm'): void {
    setAdding(false);
    navigation.navigate(name);
  }
  const addCertification = {
    icon: Award,
    label: t('cards.certification.add'),
    onPress: () => openForm('CertificationForm'),
  };
  const addInsurance = {
    icon: ShieldCheck,
    label: t('cards.insurance.add'),
    onPress: () => openForm('InsuranceForm'),
  };

  const {certifications, policies} = wallet;
  const toRenew = policyToRenew(policies, today);
  return (
    <Screen
      actions={[
        {icon: Plus, label: t('cards.add'), onPress: () => setAdding(true)},
      ]}>
      {certifications.length + policies.length === 0 ? (
        <>
          <PageTitle title={t('tabs.cards')} />
          <EmptyState
            icon={IdCard}
            title={t('cards.emptyTitle')}
            body={t('cards.emptyBody')}
            actions={[addCertification, addInsurance]}
          />
        </>
      ) : (
        <>
          <PageTitle title={t('tabs.cards')}>
            <Chip
              icon={Maximize}
              label={t('cards.counter.open')}
              onPress={() => navigation.navigate('Counter')}
            />
          </PageTitle>
          {toRenew && (
            <Banner
              {...describeEnding(toRenew, today, format)}
              onPress={() =>
                navigation.navigate('InsuranceDetail', {
                  insuranceId: toRenew.id,
                })
              }
            />
          )}
          <Section title={t('cards.certification.section')}>
            <CertificationStack cards={certifications} />
            {certifications.length === 0 && (
              <Button kind="secondary" {...addCertification} />
            )}
          </Section>
          <Section title={t('cards.insurance.section')}>
            {policies.map(policy => (
              <PolicyRow key={policy.id} policy={policy} />
            ))}
            {policies.length === 0 && (
              <Button kind="secondary" {...addInsurance} />
            )}
          </Section>
        </>
      )}
      {isAdding && (
        <Sheet title={t('cards.add')} onClose={() => setAdding(false)}>
          <Column>
            {[addCertification, addInsurance].map(({icon, label, onPress}) => (
              <ListRow
                key={label}
                leading={<IconTile icon={icon} />}
                title={label}
                onPress={onPress}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Screen>
  );
}
