import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SIGNALS} from '../../models/signals';
import {Pager} from '../generic/Pager';
import {PagerBar} from '../generic/PagerBar';
import {Screen} from '../generic/Screen';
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
        <PagerBar
          label={t('signals.position', {
            position: index + 1,
            total: SIGNALS.length,
          })}
          index={index}
          total={SIGNALS.length}
          onIndexChange={setIndex}
        />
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
