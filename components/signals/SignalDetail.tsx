import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SIGNALS} from '../../models/signals';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {Pager} from '../generic/Pager';
import {Screen} from '../generic/Screen';
import {Text} from '../generic/Text';
import type {RouteProps} from '../routes';
import {SignalPage} from './SignalPage';

export function SignalDetail({
  route,
}: RouteProps<'SignalDetail'>): ReactElement {
  const {t} = useTranslation();
  const [index, setIndex] = useState(SIGNALS.indexOf(route.params.signal));
  return (
    <Screen
      scrolls={false}
      footer={
        <Row>
          <IconButton
            filled
            icon={ChevronLeft}
            label={t('actions.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Column fill>
            <Text
              variant="label"
              color="quiet"
              align="center"
              aria-live="polite">
              {t('signals.position', {
                position: index + 1,
                total: SIGNALS.length,
              })}
            </Text>
          </Column>
          <IconButton
            filled
            icon={ChevronRight}
            label={t('actions.next')}
            disabled={index === SIGNALS.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      }>
      <Pager
        keys={SIGNALS}
        index={index}
        onIndexChange={setIndex}
        renderPage={signal => (
          <SignalPage signal={signal} isShown={signal === SIGNALS[index]} />
        )}
      />
    </Screen>
  );
}
