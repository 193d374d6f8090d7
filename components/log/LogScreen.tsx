import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import FileUp from 'lucide-react-native/icons/file-up';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {filterOfGroup} from '../../services/logbook/label-service';
import {EmptyState} from '../generic/EmptyState';
import {type RouteProps, useAppNavigation} from '../routes';
import {Logbook} from './Logbook';

export function LogScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const logDive = {
    label: t('log.logDive'),
    icon: Plus,
    onPress: () => navigation.navigate('DayEntry'),
  };
  const importCsv = {
    label: t('log.importCsv'),
    icon: FileUp,
    onPress: () => navigation.navigate('Import'),
  };
  return (
    <Logbook
      title={t('tabs.log')}
      leading={{
        icon: ListFilter,
        label: t('log.browse'),
        onPress: () => navigation.navigate('Browse'),
      }}
      actions={[
        {
          icon: Calculator,
          label: t('log.calculator'),
          onPress: () => navigation.navigate('Calculator'),
        },
      ]}
      floating={logDive}
      whenEmpty={
        <EmptyState
          icon={BookOpen}
          title={t('log.emptyTitle')}
          body={t('log.emptyBody')}
          actions={[logDive, importCsv]}
        />
      }
    />
  );
}

export function GroupDivesScreen({
  route,
}: RouteProps<'GroupDives'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {grouping, name} = route.params;
  return (
    <Logbook
      title={name}
      group={filterOfGroup(grouping, name)}
      whenEmpty={
        <EmptyState
          icon={BookOpen}
          title={t('log.noResultsTitle')}
          body={t('log.emptyGroupBody')}
          actions={[{label: t('log.showAll'), onPress: navigation.popToTop}]}
        />
      }
    />
  );
}
