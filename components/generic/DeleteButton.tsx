import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {Button} from './Button';
import {DeleteDialog, type Deletion} from './DeleteDialog';

interface Props extends Deletion {
  label: string;
  /** Goes back, unless told otherwise. */
  onDeleted?: () => void;
}

export function DeleteButton({
  label,
  onDeleted,
  ...deletion
}: Props): ReactElement {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="danger"
        icon={Trash}
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DeleteDialog
          {...deletion}
          onClose={() => setAsking(false)}
          onDeleted={onDeleted ?? navigation.goBack}
        />
      )}
    </>
  );
}
