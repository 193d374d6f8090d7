import BookOpen from 'lucide-react-native/icons/book-open';
import FileDown from 'lucide-react-native/icons/file-down';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import Wrench from 'lucide-react-native/icons/wrench';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EXPORT_TOPICS,
  makeExport,
  readExportContents,
} from '../../services/export-service';
import {useAccount, useAdapters} from '../../store/hooks';
import {Absent} from '../generic/Absent';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {DeepPanel} from '../generic/DeepPanel';
import {EmptyState} from '../generic/EmptyState';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useToday} from '../generic/hooks/use-today';
import {type Glyph, Icon} from '../generic/Icon';
import {Column, Row} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {useAppNavigation} from '../routes';
import {JobProgress} from './JobProgress';
import {useJob} from './use-job';

interface FileProps {
  icon: Glyph;
  name: string;
  amount: string;
  description: string;
}

function ExportFile({
  icon,
  name,
  amount,
  description,
}: FileProps): ReactElement {
  return (
    <DeepPanel>
      <Column gap="sm">
        <Row gap="md">
          <Column fill>
            <Text variant="label" color="mist">
              {name}
            </Text>
            <Text variant="title" color="white">
              {amount}
            </Text>
          </Column>
          <Icon glyph={icon} color="mist" size={36} />
        </Row>
        <Text variant="secondary" color="white">
          {description}
        </Text>
      </Column>
    </DeepPanel>
  );
}

export function ExportScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const {shareSheet} = useAdapters();
  const today = useToday();
  const job = useJob();
  const [phase, setPhase] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const contents = useLiveQuery({
    key: ['exportContents'],
    topics: EXPORT_TOPICS,
    read: readExportContents,
  });

  async function share(): Promise<void> {
    setPhase('sharing');
    try {
      const files = await job.run(checkpoint =>
        makeExport(account, today, checkpoint),
      );
      if (files) {
        await shareSheet.share(files);
      }
      setPhase('idle');
    } catch {
      setPhase('failed');
    }
  }

  if (!contents) {
    return <Absent />;
  }
  if (contents.dives + contents.gear === 0) {
    return (
      <Screen>
        <PageTitle title={t('more.export')} />
        <EmptyState
          icon={FileDown}
          title={t('transfer.export.emptyTitle')}
          body={t('transfer.export.emptyBody')}
          actions={[
            {
              label: t('log.logDive'),
              onPress: () => navigation.navigate('DayEntry'),
            },
          ]}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          {phase === 'failed' && (
            <Banner tone="red" message={t('transfer.export.failed')} />
          )}
          <JobProgress label={t('transfer.writing')} job={job}>
            <Button
              icon={Share}
              label={t('transfer.export.share')}
              busy={phase === 'sharing'}
              onPress={share}
            />
          </JobProgress>
        </>
      }>
      <PageTitle
        title={t('more.export')}
        subtitle={t('transfer.export.body')}
      />
      <ExportFile
        icon={BookOpen}
        name={t('transfer.export.dives')}
        amount={t('dive.count', {count: contents.dives})}
        description={t('transfer.export.divesBody')}
      />
      <ExportFile
        icon={Wrench}
        name={t('transfer.export.gear')}
        amount={t('transfer.export.items', {count: contents.gear})}
        description={t('transfer.export.gearBody')}
      />
      <Banner
        tone="neutral"
        icon={ImageOff}
        message={t('transfer.export.noPhotos')}
      />
    </Screen>
  );
}
