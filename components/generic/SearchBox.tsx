import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '../../models/fields';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {BareInput} from './form/BareInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Layout';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({
  label,
  placeholder = label,
  value,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Row style={styles.box}>
      <Icon glyph={Search} color="quiet" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="quiet"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(theme => ({
  box: {
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: theme.panel,
  },
}));
