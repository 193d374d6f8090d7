import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {space} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {ListRow, type ListRowProps} from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...row}: Props): ReactElement {
  const theme = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          hitSlop={space.md}
          trackColor={{false: theme.fieldEdge, true: theme.action}}
          thumbColor={theme.white}
          // react-native-web colours the thumb of a switch that is on by this prop.
          {...{activeThumbColor: theme.white}}
        />
      }
    />
  );
}
