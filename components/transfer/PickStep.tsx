import Columns from 'lucide-react-native/icons/columns-3';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type OpenFile, openFile} from '../../models/import/reader';
import {FileRefusal, MAX_FILE_BYTES} from '../../models/import/refusal';
import {runJob} from '../../models/job';
import {useAdapters} from '../../store/hooks';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {useFormat} from '../generic/hooks/use-format';
import {Icon} from '../generic/Icon';
import {Column, Panel, Row} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import {JobProgress} from './JobProgress';
import {useJob} from './use-job';
import {failureText} from './wording';

export type PickedFile = OpenFile & {name: string};

interface Failure {
  error: unknown;
  fileName?: string;
  /** For a table whose headers the reader does not know. */
  openAnyway?: () => void;
}

const PROMISES = [
  {key: 'columns', icon: Columns},
  {key: 'duplicates', icon: CopyCheck},
  {key: 'confirm', icon: ShieldCheck},
] as const;

interface Props {
  onOpened: (file: PickedFile) => void;
}

export function PickStep({onOpened}: Props): ReactElement {
  const {t} = useTranslation();
  const {units} = useFormat();
  const {documentPicker} = useAdapters();
  const job = useJob();
  const [isPicking, setPicking] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function open(
    name: string,
    text: string,
    anyTable: boolean,
  ): Promise<void> {
    try {
      const file = await job.run(checkpoint =>
        runJob(openFile(text, units, {anyTable}), checkpoint),
      );
      if (file) {
        onOpened({...file, name});
      }
    } catch (error) {
      const hasTable =
        error instanceof FileRefusal && error.reason === 'noDiveTable';
      setFailure({
        error,
        fileName: name,
        openAnyway: hasTable ? () => open(name, text, true) : undefined,
      });
    }
  }

  async function pick(): Promise<void> {
    setPicking(true);
    try {
      const picked = await documentPicker.pickText({maxBytes: MAX_FILE_BYTES});
      if (picked.outcome === 'tooLarge') {
        setFailure({error: new FileRefusal('tooLarge'), fileName: picked.name});
      } else if (picked.outcome === 'picked') {
        setFailure(null);
        await open(picked.name, picked.text, false);
      }
    } catch (error) {
      setFailure({error});
    }
    setPicking(false);
  }

  return (
    <Screen
      footer={
        <JobProgress label={t('transfer.reading')} job={job}>
          <Button
            icon={FolderOpen}
            label={t(
              failure ? 'transfer.pick.chooseAnother' : 'transfer.pick.choose',
            )}
            busy={isPicking}
            onPress={pick}
          />
        </JobProgress>
      }>
      <PageTitle title={t('log.importCsv')} subtitle={failure?.fileName} />
      {failure ? (
        <Column fill role="alert">
          <EmptyState
            icon={FileX}
            title={t('transfer.refusedTitle')}
            body={failureText(t, failure.error)}
            actions={
              failure.openAnyway && [
                {
                  kind: 'secondary',
                  label: t('transfer.pick.nameColumns'),
                  onPress: failure.openAnyway,
                },
              ]
            }
          />
        </Column>
      ) : (
        <>
          <EmptyState
            icon={FileUp}
            title={t('transfer.pick.title')}
            body={t('transfer.pick.body')}
          />
          <Panel gap="md">
            {PROMISES.map(({key, icon}) => (
              <Row key={key} gap="md">
                <Icon glyph={icon} color="action" />
                <Column fill>
                  <Text variant="secondary">{t(`transfer.pick.${key}`)}</Text>
                </Column>
              </Row>
            ))}
          </Panel>
        </>
      )}
    </Screen>
  );
}
