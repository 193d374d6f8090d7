import type {ReactElement} from 'react';
import {readDraft, readMessages} from '../../services/assistant/chat-service';
import {
  CONTEXT_TOPICS,
  readDiverContext,
} from '../../services/assistant/context-service';
import {Absent} from '../generic/Absent';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useToday} from '../generic/hooks/use-today';
import {Chat} from './Chat';
import {MESSAGES_KEY} from './use-asking';

export function AssistantScreen(): ReactElement {
  const today = useToday();
  const messages = useLiveQuery({
    key: MESSAGES_KEY,
    topics: ['message'],
    read: readMessages,
  });
  const draft = useLiveQuery({
    key: ['assistantDraft'],
    topics: [],
    read: readDraft,
  });
  const diver = useLiveQuery({
    key: ['diverContext', today],
    topics: CONTEXT_TOPICS,
    read: account => readDiverContext(account, today),
    keepPrevious: true,
  });
  return messages && diver && draft !== undefined ? (
    <Chat messages={messages} diver={diver} draft={draft} />
  ) : (
    <Absent />
  );
}
