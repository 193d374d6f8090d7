import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type Guess, isQuestion} from '../../models/import/guess';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {IconTile} from '../generic/IconTile';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {DateOrderChoice} from './DateOrderChoice';
import {type MappingProps, UnitChoice} from './UnitChoice';
import {columnTitle, sampleValues} from './wording';

interface Props {
  guess?: Guess<unknown>;
  title: string;
  hint: string;
  children: ReactNode;
}

function Question({guess, title, hint, children}: Props): ReactElement {
  const styles = useStyles();
  const isOpen = !guess?.isSure;
  return (
    <Column
      role="group"
      aria-label={title}
      gap="md"
      style={[styles.card, isOpen && styles.open]}>
      <Row gap="md">
        <IconTile
          icon={isOpen ? CircleQuestionMark : Check}
          tone={isOpen ? 'amber' : 'green'}
        />
        <Column fill>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary" color="quiet">
            {hint}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** What the file leaves open. An answered question stays, so that nothing jumps. */
export function Questions(props: MappingProps): ReactElement {
  const {t} = useTranslation();
  const {table, mapping} = props.file;
  return (
    <>
      {mapping.dateExample && isQuestion(mapping.dateOrder) && (
        <Question
          guess={mapping.dateOrder}
          title={t('transfer.columns.whichDate', {
            example: mapping.dateExample.cell,
          })}
          hint={t('transfer.columns.whichDateHint')}>
          <DateOrderChoice {...props} />
        </Question>
      )}
      {mapping.columns.map(
        ({system, timeUnit}, index) =>
          isQuestion(system ?? timeUnit) && (
            <Question
              key={index}
              guess={system ?? timeUnit}
              title={t('transfer.columns.whichUnit', {
                column: columnTitle(t, table, index),
              })}
              hint={sampleValues(table, index)}>
              <UnitChoice {...props} index={index} />
            </Question>
          ),
      )}
    </>
  );
}

const useStyles = themedStyles(theme => ({
  card: {
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: theme.hairline,
  },
  open: {borderColor: theme.amberFill},
}));
