import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_NAME_LENGTH} from '../../models/fields';
import {LeaveGuard} from '../generic/form/LeaveGuard';
import {TextBox} from '../generic/form/TextBox';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';

interface Props {
  /** Answers whether the item was saved. */
  onAdd: (name: string) => Promise<boolean>;
}

export function NewPackingItem({onAdd}: Props): ReactElement {
  const {t} = useTranslation();
  const [name, setName] = useState('');
  const isTyped = name.trim() !== '';

  // Cleared at once, so that the next item can be typed while this one is saved.
  async function add(): Promise<void> {
    setName('');
    if (isTyped && !(await onAdd(name))) {
      setName(name);
    }
  }

  return (
    <Row style={styles.row}>
      <Column fill>
        <TextBox
          label={t('trips.packing.newItem')}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          submitBehavior={isTyped ? 'submit' : 'blurAndSubmit'}
          onChangeText={setName}
          onSubmitEditing={add}
        />
      </Column>
      <IconButton
        filled
        icon={Plus}
        label={t('actions.add')}
        disabled={!isTyped}
        onPress={add}
      />
      <LeaveGuard hasUnsavedWork={isTyped} />
    </Row>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-end'}});
