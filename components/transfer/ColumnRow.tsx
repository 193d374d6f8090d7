import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Icon} from '../generic/Icon';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {DateOrderChoice} from './DateOrderChoice';
import {type MappingProps, UnitChoice} from './UnitChoice';
import {columnTitle, fieldLabel} from './wording';

interface Props extends MappingProps {
  index: number;
  samples: string;
  onPress: () => void;
}

export function ColumnRow({
  index,
  samples,
  onPress,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const field = props.file.mapping.columns[index]?.field;
  const ink = field ? 'action' : 'quiet';
  return (
    <Column gap="sm" style={styles.row}>
      <Touchable onPress={onPress}>
        <Row gap="md">
          <Column fill>
            <Text variant="heading">
              {columnTitle(t, props.file.table, index)}
            </Text>
            <Text variant="secondary" color="quiet">
              {samples}
            </Text>
          </Column>
          <Row
            gap="xs"
            style={[styles.field, field ? styles.used : styles.unused]}>
            <Text variant="label" color={ink} style={styles.label}>
              {field ? fieldLabel(t, field) : t('transfer.columns.notImported')}
            </Text>
            <Icon glyph={ChevronDown} color={ink} size={16} />
          </Row>
        </Row>
      </Touchable>
      {field === 'date' ? (
        <DateOrderChoice {...props} />
      ) : (
        <UnitChoice {...props} index={index} />
      )}
    </Column>
  );
}

const useStyles = themedStyles(theme => ({
  row: {
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.hairline,
  },
  field: {
    maxWidth: '55%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  used: {backgroundColor: theme.panel, borderColor: theme.panel},
  unused: {borderStyle: 'dashed', borderColor: theme.fieldEdge},
  label: {flexShrink: 1},
}));
