import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Column, Row} from '../generic/Layout';
import {QuestionBubble} from './QuestionBubble';
import {Thinking} from './Thinking';
import type {Attempt} from './use-asking';

interface Props {
  attempt: Attempt;
  /** Absent while the diver cannot ask. */
  onAsk?: (question: string) => void;
  onEdit: (question: string) => void;
}

export function Unanswered({
  attempt: {question, problem},
  onAsk,
  onEdit,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="lg">
      <QuestionBubble text={question} />
      {problem ? (
        <Column gap="sm">
          {/* The pass offer explains `locked`. */}
          {problem !== 'locked' && <Banner tone="red" message={t(problem)} />}
          <Row wrap>
            <Button
              icon={RotateCw}
              label={t('actions.retry')}
              disabled={!onAsk}
              onPress={() => onAsk?.(question)}
              style={styles.action}
            />
            <Button
              kind="secondary"
              icon={Pencil}
              label={t('actions.edit')}
              onPress={() => onEdit(question)}
              style={styles.action}
            />
          </Row>
        </Column>
      ) : (
        <Thinking />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({action: {flexGrow: 1}});
