import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  canAccept,
  type Decision,
  type ReviewRow,
} from '../../models/import/review';
import {space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {joinFacts} from '../../translation/formatter';
import {Badge} from '../generic/Badge';
import {DiveTile} from '../generic/dive/DiveTile';
import {useFormat} from '../generic/hooks/use-format';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {Segments} from '../generic/Segments';
import {Text} from '../generic/Text';
import {RowProblems} from './RowProblems';
import {diveDetails} from './wording';

export interface RowActions {
  onChange: (row: ReviewRow) => void;
  onEdit: (row: ReviewRow) => void;
}

function Card({
  row,
  onChange,
  onEdit,
}: RowActions & {row: ReviewRow}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  const {dive, decision, duplicateOf} = row;
  const site = dive.site ?? t('dive.noSite');
  const place = t('transfer.review.row', {line: row.line});
  const details = diveDetails(format, dive);
  const ink = decision === 'skipped' ? 'quiet' : 'text';

  function decide(chosen: Decision): void {
    if (chosen === 'accepted' && !canAccept(row)) {
      onEdit(row);
    } else {
      onChange({...row, decision: chosen === decision ? null : chosen});
    }
  }

  return (
    <Column
      role="group"
      aria-label={joinFacts(place, site)}
      gap="sm"
      style={styles.card}>
      <Row gap="md">
        <DiveTile
          dive={{
            number: row.number,
            maxDepthM: dive.maxDepthM ?? 0,
            bottomTimeMin: dive.bottomTimeMin ?? 0,
          }}
        />
        <Column fill>
          <Text variant="heading" color={ink}>
            {site}
          </Text>
          <Text variant="secondary" color="quiet">
            {joinFacts(
              dive.date ? format.date(dive.date) : t('transfer.noDate'),
              dive.entryTime,
              place,
            )}
          </Text>
        </Column>
        <Column>
          <Text variant="heading" weight="bold" align="right" color={ink}>
            {format.quantity('depth', dive.maxDepthM) ?? '–'}
          </Text>
          <Text variant="secondary" color="quiet" align="right">
            {format.quantity('duration', dive.bottomTimeMin) ?? '–'}
          </Text>
        </Column>
      </Row>
      {details ? (
        <Text variant="secondary" color="quiet">
          {details}
        </Text>
      ) : null}
      {duplicateOf && (
        <Badge
          tone="neutral"
          icon={Copy}
          label={t(`transfer.review.duplicates.${duplicateOf}`)}
        />
      )}
      <RowProblems problems={row.problems} />
      <Row>
        <Column fill>
          <Segments<Decision>
            label={site}
            options={[
              {
                value: 'accepted',
                icon: Check,
                label: t(
                  decision === 'accepted'
                    ? 'transfer.review.accepted'
                    : 'transfer.review.accept',
                ),
              },
              {
                value: 'skipped',
                icon: Ban,
                label: t(
                  decision === 'skipped'
                    ? 'transfer.review.skipped'
                    : 'transfer.review.skip',
                ),
              },
            ]}
            value={decision}
            onChange={decide}
          />
        </Column>
        <IconButton
          filled
          icon={Pencil}
          label={t('actions.edit')}
          onPress={() => onEdit(row)}
        />
      </Row>
    </Column>
  );
}

export const ReviewCard = memo(Card);

const useStyles = themedStyles(theme => ({
  card: {
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.hairline,
  },
}));
