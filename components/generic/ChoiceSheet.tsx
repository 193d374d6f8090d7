import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import type {Option} from './Segments';
import {Sheet} from './Sheet';

interface Props<Value> {
  title: string;
  options: ReadonlyArray<Option<Value>>;
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** One choice from a set that is too long for segments. Choosing closes it. */
export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option, index) => (
          <ListRow
            key={index}
            title={option.label}
            subtitle={option.detail}
            leading={option.icon && <IconTile icon={option.icon} />}
            trailing={
              option.value === value && (
                <Icon glyph={Check} color="action" size={24} />
              )
            }
            choice={{role: 'radio', checked: option.value === value}}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
