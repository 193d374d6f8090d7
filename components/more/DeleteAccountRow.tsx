import {useMutation} from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {emailSchema} from '../../models/api';
import {useAccount, useAppDispatch} from '../../store/hooks';
import {deleteAccount} from '../../store/session-slice';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {TextBox} from '../generic/form/TextBox';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';
import {useToast} from '../generic/Toast';

function DeleteAccountSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {email} = useAccount();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: () => dispatch(deleteAccount()).unwrap(),
    onSuccess: () =>
      toast({tone: 'green', message: t('more.deleteAccount.done')}),
  });
  return (
    <Sheet
      title={t('more.deleteAccount.title')}
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          label={t('more.deleteAccount.confirm')}
          disabled={emailSchema.safeParse(typed).data !== email}
          busy={deletion.isPending}
          onPress={deletion.mutate}
        />
      }>
      <Text>{t('more.deleteAccount.body')}</Text>
      <TextBox
        label={t('more.deleteAccount.typeEmail')}
        hint={email}
        value={typed}
        onChangeText={setTyped}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {deletion.isError && (
        <Banner tone="red" message={t('more.deleteAccount.failed')} />
      )}
    </Sheet>
  );
}

export function DeleteAccountRow(): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={UserX} tone="red" />}
        title={t('more.deleteAccount.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DeleteAccountSheet onClose={() => setOpen(false)} />}
    </>
  );
}
