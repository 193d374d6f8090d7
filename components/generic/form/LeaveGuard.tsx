import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardDialog} from './DiscardDialog';

interface Props {
  hasUnsavedWork: boolean;
  /** For a form whose draft outlives it. The diver may then also leave and keep the draft. */
  onDiscardDraft?: () => void;
}

/** Asks before the screen is left, by any route, while it holds unsaved work. */
export function LeaveGuard({
  hasUnsavedWork,
  onDiscardDraft,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({data}) => setHeldBack(data.action));
  if (!heldBack) {
    return null;
  }

  const leave = (): void => {
    setHeldBack(null);
    navigation.dispatch(heldBack);
  };
  const discard = (): void => {
    onDiscardDraft?.();
    leave();
  };
  const keepDraft = onDiscardDraft
    ? [{label: t('common.finishLater'), onPress: leave}]
    : [];

  return (
    <DiscardDialog
      alternatives={keepDraft}
      onDiscard={discard}
      onCancel={() => setHeldBack(null)}
    />
  );
}
