import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_NAMES} from '../../models/language';
import {PROFILE_ID} from '../../models/profile';
import {UNIT_SYSTEMS, unitOf} from '../../models/units';
import {chooseUnits} from '../../store/settings-slice';
import {joinFacts} from '../../translation/formatter';
import {ChoiceSheet} from '../generic/ChoiceSheet';
import {useFormat} from '../generic/hooks/use-format';
import {useProfile} from '../generic/hooks/use-live-query';
import {useNotificationPermission} from '../generic/hooks/use-notification-permission';
import {useSave} from '../generic/hooks/use-save';
import {useSetting} from '../generic/hooks/use-setting';
import {IconTile} from '../generic/IconTile';
import {LanguageSheet} from '../generic/LanguageSheet';
import {ListRow} from '../generic/ListRow';
import {Section} from '../generic/Section';
import {SwitchRow} from '../generic/SwitchRow';

const SAMPLE_QUANTITIES = ['depth', 'temperature', 'lead', 'pressure'] as const;

function NotificationsRow(): ReactElement {
  const {t} = useTranslation();
  const save = useSave();
  const {permission, ask} = useNotificationPermission();
  const isOn = useProfile()?.insuranceReminders ?? true;

  async function turn(insuranceReminders: boolean): Promise<void> {
    if (
      (await save([
        {type: 'profile', id: PROFILE_ID, update: {insuranceReminders}},
      ])) &&
      insuranceReminders
    ) {
      await ask();
    }
  }

  return (
    <SwitchRow
      leading={<IconTile icon={Bell} />}
      title={t('more.notifications')}
      subtitle={t(
        isOn && permission === 'denied'
          ? 'more.notificationsBlocked'
          : 'more.notificationsHint',
      )}
      value={isOn}
      onChange={turn}
    />
  );
}

export function Settings(): ReactElement {
  const {t} = useTranslation();
  const {language, units} = useFormat();
  const apply = useSetting();
  const [sheet, setSheet] = useState<'units' | 'language' | null>(null);
  const close = (): void => setSheet(null);
  const unitOptions = UNIT_SYSTEMS.map(value => ({
    value,
    label: t(`more.unitSystems.${value}`),
    detail: joinFacts(
      ...SAMPLE_QUANTITIES.map(quantity =>
        t(`units.${unitOf(quantity, value)}`),
      ),
    ),
  }));
  return (
    <Section title={t('more.settings')}>
      <ListRow
        leading={<IconTile icon={Ruler} />}
        title={t('more.units')}
        subtitle={t(`more.unitSystems.${units}`)}
        onPress={() => setSheet('units')}
      />
      <ListRow
        leading={<IconTile icon={Languages} />}
        title={t('common.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setSheet('language')}
      />
      <NotificationsRow />
      {sheet === 'units' && (
        <ChoiceSheet
          title={t('more.units')}
          options={unitOptions}
          value={units}
          onChange={chosen => apply(chooseUnits(chosen))}
          onClose={close}
        />
      )}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
    </Section>
  );
}
