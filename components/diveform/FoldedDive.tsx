import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DiveData} from '../../models/dives/dive';
import type {Unfinished} from '../../models/fields';
import {space} from '../../stylesheets/tokens';
import {Badge} from '../generic/Badge';
import {useFormat} from '../generic/hooks/use-format';
import {Icon} from '../generic/Icon';
import {Column, Panel, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {OrdinalTile} from './OrdinalTile';
import {essentialsSummary} from './summaries';

interface Props {
  ordinal: number;
  values: Unfinished<DiveData>;
  /** Without it, the dive is one from an earlier sitting. */
  onOpen?: () => void;
}

export function FoldedDive({ordinal, values, onOpen}: Props): ReactElement {
  const {t} = useTranslation();
  const summary = essentialsSummary(useFormat(), values);
  const card = (
    <Panel style={styles.card}>
      <Row gap="md">
        <OrdinalTile ordinal={ordinal} />
        <Column fill>
          <Text variant="heading">{values.site ?? t('dive.noSite')}</Text>
          <Text variant="secondary" color="quiet">
            {summary || t('diveForm.notFilledIn')}
          </Text>
        </Column>
        {onOpen ? (
          <Icon glyph={ChevronDown} />
        ) : (
          <Badge tone="green" label={t('diveForm.logged')} />
        )}
      </Row>
    </Panel>
  );
  return onOpen ? (
    <Touchable aria-expanded={false} onPress={onOpen}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({card: {padding: space.md}});
