import {useIsFocused} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '../../models/language';
import type {TripFacts} from '../../models/trips/facts';
import {packingList} from '../../models/trips/packing';
import {Button} from '../generic/Button';
import {SideBySide} from '../generic/Layout';
import {useAppNavigation} from '../routes';
import {PaperworkSheet} from './PaperworkSheet';

interface Props {
  facts: TripFacts;
  /** Before the trip, the paperwork is the main action. */
  isAhead: boolean;
}

export function TripActions({facts, isAhead}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isSharing, setSharing] = useState(false);
  // PaperworkSheet unmounts while another screen has the focus, so its language is stored here.
  const [pdfLanguage, setPdfLanguage] = useState<Language>('en');
  const isFocused = useIsFocused();
  const {packedCount, itemCount} = packingList(facts.trip, facts.gear);
  return (
    <>
      <SideBySide>
        <Button
          kind="secondary"
          icon={ListChecks}
          label={t('trips.packing.open', {
            packed: packedCount,
            total: itemCount,
          })}
          onPress={() =>
            navigation.navigate('Packing', {tripId: facts.trip.id})
          }
        />
        <Button
          kind={isAhead ? 'primary' : 'secondary'}
          icon={FileText}
          label={t('paperwork.sheet.title')}
          onPress={() => setSharing(true)}
        />
      </SideBySide>
      {isSharing && isFocused && (
        <PaperworkSheet
          facts={facts}
          language={pdfLanguage}
          onLanguageChange={setPdfLanguage}
          onClose={() => setSharing(false)}
        />
      )}
    </>
  );
}
