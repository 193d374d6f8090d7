import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBackButton} from '../generic/hooks/use-back-button';
import {Screen, type ScreenProps} from '../generic/Screen';
import {useAppNavigation} from '../routes';

interface Props extends ScreenProps {
  onBack: () => void;
  /** While the dives are being saved, there is no way back. */
  isLocked?: boolean;
}

/** A middle step of the import, which leads back a step or out of the whole. */
export function StepScreen({
  onBack,
  isLocked = false,
  ...screen
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  useBackButton(() => !isLocked && onBack());
  return (
    <Screen
      {...screen}
      leading={{
        icon: ChevronLeft,
        label: t('actions.back'),
        onPress: onBack,
        disabled: isLocked,
      }}
      actions={[
        {
          icon: X,
          label: t('actions.close'),
          onPress: navigation.goBack,
          disabled: isLocked,
        },
      ]}
    />
  );
}
