import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {maxSidePx, type PhotoOwnerType} from '../../../models/photo';
import type {KeptPhoto} from '../../../services/photos/photo-service';
import type {PhotoPick, PhotoSource} from '../../../services/ports';
import {useAccount, useAdapters} from '../../../store/hooks';
import {Banner} from '../Banner';
import {IconTile} from '../IconTile';
import {Column} from '../Layout';
import {ListRow} from '../ListRow';
import {Spinner} from '../Progress';
import {Sheet} from '../Sheet';

const DIVE_PHOTOS_PER_PICK = 20;
const SOURCES = [
  ['camera', Camera],
  ['library', Images],
] as const;

interface Props {
  title: string;
  ownerType: PhotoOwnerType;
  /** The photos are already safe in the app's own folder. */
  onPicked: (photos: KeptPhoto[]) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Stays open under the system's picker: iOS cannot present one while a sheet is closing. */
export function PhotoSourceSheet({
  title,
  ownerType,
  onPicked,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {photoPicker} = useAdapters();
  const {photos} = useAccount();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PhotoPick['problem'] | 'notKept'>(
    null,
  );

  async function pickFrom(source: PhotoSource): Promise<void> {
    setBusy(true);
    const pick = await photoPicker
      .pick({
        source,
        maxSidePx: maxSidePx(ownerType),
        limit: ownerType === 'dive' ? DIVE_PHOTOS_PER_PICK : 1,
      })
      .catch((): PhotoPick => ({photos: [], problem: 'unreadable'}));
    const results = await Promise.allSettled(
      pick.photos.map(picked => photos.keep(picked)),
    );
    const kept = results.flatMap(result =>
      result.status === 'fulfilled' ? result.value : [],
    );
    const found = kept.length < results.length ? 'notKept' : pick.problem;
    setBusy(false);
    setProblem(found);
    if (kept.length > 0) {
      onPicked(kept);
    }
    if (!found) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {problem && (
        <Banner
          tone="red"
          message={
            problem === 'notKept'
              ? t('common.saveFailed')
              : t(`photos.problems.${problem}`)
          }
        />
      )}
      {isBusy ? (
        <Spinner />
      ) : (
        <Column>
          {SOURCES.map(([source, icon]) => (
            <ListRow
              key={source}
              leading={<IconTile icon={icon} />}
              title={t(`photos.${source}`)}
              onPress={() => pickFrom(source)}
            />
          ))}
        </Column>
      )}
      {children}
    </Sheet>
  );
}
