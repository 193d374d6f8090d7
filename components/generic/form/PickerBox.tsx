import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type Glyph, Icon} from '../Icon';
import {Column} from '../Layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldBox, FieldFrame, type Labelling} from './FieldFrame';

interface Props extends Labelling {
  value: string | null | undefined;
  placeholder?: string;
  icon?: Glyph;
  renderSheet: (close: () => void) => ReactNode;
}

/** A field whose value is picked in a sheet. */
export function PickerBox({
  value,
  placeholder,
  icon = ChevronDown,
  renderSheet,
  ...labelling
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = value ?? placeholder ?? t('common.choose');

  return (
    <FieldFrame {...labelling}>
      <Touchable
        aria-label={`${labelling.label}: ${shown}`}
        onPress={() => setOpen(true)}>
        <FieldBox isFocused={isOpen} isInvalid={Boolean(labelling.error)}>
          <Column fill>
            <Text color={value ? 'text' : 'quiet'}>{shown}</Text>
          </Column>
          <Icon glyph={icon} color="quiet" />
        </FieldBox>
      </Touchable>
      {isOpen && renderSheet(() => setOpen(false))}
    </FieldFrame>
  );
}
