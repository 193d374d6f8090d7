import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {linesOf} from '../../models/assistant/answer-text';
import type {Answer} from '../../models/assistant/ask';
import type {DiverContext} from '../../models/assistant/context';
import {findDestinations} from '../../models/assistant/guide';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {DestinationCard} from './DestinationCard';

interface Props {
  answer: Answer;
  diver: DiverContext;
}

function AnswerWithCards({answer, diver}: Props): ReactElement {
  return (
    <Column gap="md">
      <Column gap="sm">
        {linesOf(answer.text).map(({marker, runs}, lineIndex) => (
          <Row key={lineIndex} style={styles.line}>
            {marker && (
              <Text color="action" weight="bold">
                {marker}
              </Text>
            )}
            <Column fill>
              <Text selectable>
                {runs.map(({text, isBold}, index) =>
                  isBold ? (
                    <Text key={index} weight="bold">
                      {text}
                    </Text>
                  ) : (
                    text
                  ),
                )}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
      {findDestinations(answer.destinationIds).map(destination => (
        <DestinationCard
          key={destination.id}
          destination={destination}
          diver={diver}
          askedMonth={answer.month}
        />
      ))}
    </Column>
  );
}

/** Not drawn again while the diver types. */
export const AnswerBlock = memo(AnswerWithCards);

const styles = StyleSheet.create({line: {alignItems: 'flex-start'}});
