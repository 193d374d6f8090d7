import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, useWindowDimensions} from 'react-native';
import {accessOf} from '../../models/assistant/access';
import {historyOf} from '../../models/assistant/ask';
import type {DiverContext} from '../../models/assistant/context';
import type {Message} from '../../models/assistant/message';
import {saveDraft} from '../../services/assistant/chat-service';
import {useAccount, useAppSelector} from '../../store/hooks';
import {Banner} from '../generic/Banner';
import {DeleteDialog} from '../generic/DeleteDialog';
import {EmptyState} from '../generic/EmptyState';
import type {IconAction} from '../generic/IconButton';
import {Screen} from '../generic/Screen';
import {AccessBar} from './AccessBar';
import {Composer} from './Composer';
import {Conversation} from './Conversation';
import {PassOffer} from './PassOffer';
import {SentSheet} from './SentSheet';
import {useAsking} from './use-asking';
import {usePassShop} from './use-pass-shop';
import {useStatus} from './use-status';
import {Welcome} from './Welcome';

interface Props {
  messages: readonly Message[];
  diver: DiverContext;
  draft: string;
}

export function Chat({messages, diver, draft}: Props): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const {height} = useWindowDimensions();
  const isOnline = useAppSelector(state => state.sync.isOnline);
  const status = useStatus();
  const shop = usePassShop(status);
  const {attempt, ask, withdraw} = useAsking(diver, messages);
  const [text, setText] = useState(draft === attempt?.question ? '' : draft);
  const [overlay, setOverlay] = useState<'sent' | 'clear' | null>(null);

  const access = status && accessOf(status);
  const isAvailable = access?.kind !== 'unavailable';
  const isLocked = access?.kind === 'locked';
  const isOpen = isOnline && isAvailable && !isLocked;
  const onAsk = isOpen && attempt?.problem !== null ? ask : undefined;

  function type(typed: string): void {
    setText(typed);
    // The text is still on screen, and a full disk is reported on sending.
    saveDraft(account, typed).catch(() => {});
  }

  function send(question: string): void {
    Keyboard.dismiss();
    // The stored draft stays until there is an answer.
    setText('');
    void ask(question);
  }

  function edit(question: string): void {
    withdraw();
    type(`${question}\n${text}`.trim());
  }

  const actions: IconAction[] = [
    {
      icon: ShieldCheck,
      label: t('assistant.sent.title'),
      onPress: () => setOverlay('sent'),
    },
  ];
  if (messages.length > 0) {
    actions.unshift({
      icon: Trash,
      label: t('assistant.clear'),
      onPress: () => setOverlay('clear'),
    });
  }

  const footer = isAvailable ? (
    <>
      {isLocked && (
        <ScrollView style={{maxHeight: height / 2}}>
          <PassOffer access={access} shop={shop} />
        </ScrollView>
      )}
      {!isOnline && (
        <Banner tone="amber" icon={WifiOff} message={t('assistant.offline')} />
      )}
      <Composer
        text={text}
        isLocked={isLocked}
        onChange={isOpen ? type : undefined}
        onSend={onAsk && send}
      />
    </>
  ) : (
    (messages.length > 0 || attempt) && (
      <Banner
        tone="neutral"
        icon={MessageCircleOff}
        message={t('assistant.unavailableTitle')}
      />
    )
  );
  const empty = isAvailable ? (
    <Welcome onAsk={onAsk} />
  ) : (
    <EmptyState
      icon={MessageCircleOff}
      title={t('assistant.unavailableTitle')}
      body={t('assistant.unavailableBody')}
    />
  );

  return (
    <Screen scrolls={false} actions={actions} footer={footer}>
      <AccessBar access={access} shop={shop} />
      <Conversation
        messages={messages}
        diver={diver}
        attempt={attempt}
        empty={empty}
        onAsk={onAsk}
        onEdit={edit}
      />
      {overlay === 'sent' && (
        <SentSheet
          diver={diver}
          messageCount={historyOf(messages).length}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'clear' && (
        <DeleteDialog
          type="message"
          ids={messages.map(message => message.id)}
          title={t('assistant.clearTitle')}
          body={t('assistant.clearBody')}
          onClose={() => setOverlay(null)}
        />
      )}
    </Screen>
  );
}
