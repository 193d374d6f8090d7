import Calculator from 'lucide-react-native/icons/calculator';
import Compass from 'lucide-react-native/icons/compass';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {useAppNavigation} from '../routes';
import {DeleteAccountRow} from './DeleteAccountRow';
import {DiverCard} from './DiverCard';
import {Settings} from './Settings';
import {SignOutRow} from './SignOutRow';
import {useSyncSummary} from './use-sync-summary';

const LINKS = {
  Calculator: {icon: Calculator, title: 'log.calculator'},
  Assistant: {icon: Compass, title: 'assistant.title'},
  Signals: {icon: Hand, title: 'signals.title'},
  Import: {icon: FileUp, title: 'log.importCsv'},
  Export: {icon: FileDown, title: 'more.export'},
  About: {icon: Info, title: 'more.about.title'},
} as const;

function Link({to}: {to: keyof typeof LINKS}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon={LINKS[to].icon} />}
      title={t(LINKS[to].title)}
      onPress={() => navigation.navigate(to)}
    />
  );
}

export function MoreScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const sync = useSyncSummary();
  return (
    <Screen>
      <PageTitle title={t('tabs.more')} />
      <DiverCard />
      <Section title={t('more.tools')}>
        <Link to="Calculator" />
        <Link to="Assistant" />
        <Link to="Signals" />
      </Section>
      <Settings />
      <Section title={t('more.data')}>
        <ListRow
          leading={<IconTile icon={sync.icon} tone={sync.tone} />}
          title={t('more.sync.title')}
          subtitle={sync.headline}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <Link to="Import" />
        <Link to="Export" />
      </Section>
      <Section title={t('more.account')}>
        <Link to="About" />
        <SignOutRow />
        <DeleteAccountRow />
      </Section>
    </Screen>
  );
}
