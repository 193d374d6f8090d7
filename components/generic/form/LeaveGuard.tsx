import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../Dialog';

/** Asks before the screen is left, by any route, while it holds unsaved work. */
export function LeaveGuard({
  hasUnsavedWork,
}: {
  hasUnsavedWork: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({data}) => setHeldBack(data.action));

  function discard(action: NavigationAction): void {
    setHeldBack(null);
    navigation.dispatch(action);
  }

  return (
    heldBack && (
      <Dialog
        title={t('common.discardTitle')}
        body={t('common.discardBody')}
        actions={[
          {
            kind: 'danger',
            label: t('common.discard'),
            onPress: () => discard(heldBack),
          },
        ]}
        cancelLabel={t('common.keepEditing')}
        onCancel={() => setHeldBack(null)}
      />
    )
  );
}
