import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import type {DiverContext} from '../../models/assistant/context';
import {exchangesOf, type Message} from '../../models/assistant/message';
import {PAGE_MARGIN, space} from '../../stylesheets/tokens';
import {Button} from '../generic/Button';
import {Column} from '../generic/Layout';
import {Text} from '../generic/Text';
import {AnswerBlock} from './AnswerBlock';
import {QuestionBubble} from './QuestionBubble';
import {Unanswered} from './Unanswered';
import type {Attempt} from './use-asking';

const EXCHANGES_PER_PAGE = 5;

interface Props {
  messages: readonly Message[];
  diver: DiverContext;
  attempt: Attempt | null;
  /** Shown until something has been asked. */
  empty: ReactElement;
  onAsk?: (question: string) => void;
  onEdit: (question: string) => void;
}

export function Conversation({
  messages,
  diver,
  attempt,
  empty,
  onAsk,
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const revealedId = useRef<string>(null);
  const [shownCount, setShownCount] = useState(EXCHANGES_PER_PAGE);
  const exchanges = exchangesOf(messages);
  const latestId = attempt?.id ?? exchanges.at(-1)?.[1].id;

  /** Scrolls to the latest question, once, so that a long answer is read from its start. */
  function reveal(
    id: string,
    {nativeEvent: {layout}}: LayoutChangeEvent,
  ): void {
    if (id === latestId && id !== revealedId.current) {
      const animated = revealedId.current !== null;
      revealedId.current = id;
      // The scroll view takes its new length in the next frame.
      requestAnimationFrame(() =>
        scroller.current?.scrollTo({y: layout.y - PAGE_MARGIN, animated}),
      );
    }
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        latestId !== undefined && styles.spaced,
      ]}>
      {exchanges.length > shownCount && (
        <Button
          kind="secondary"
          label={t('assistant.earlier')}
          onPress={() => setShownCount(shownCount + EXCHANGES_PER_PAGE)}
        />
      )}
      {exchanges.slice(-shownCount).map(([question, answer]) => (
        <Column
          key={answer.id}
          gap="lg"
          onLayout={event => reveal(answer.id, event)}>
          <QuestionBubble text={question.text} />
          <AnswerBlock answer={answer} diver={diver} />
        </Column>
      ))}
      {attempt && (
        <View
          key={attempt.id}
          onLayout={() =>
            requestAnimationFrame(() => scroller.current?.scrollToEnd())
          }>
          <Unanswered attempt={attempt} onAsk={onAsk} onEdit={onEdit} />
        </View>
      )}
      {latestId === undefined && empty}
      {exchanges.length > 0 && !attempt && (
        <Text variant="secondary" color="quiet" align="center">
          {t('assistant.caution')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: PAGE_MARGIN},
  spaced: {gap: space.xl},
});
