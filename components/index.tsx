import {type ReactElement, useLayoutEffect} from 'react';
import {useAppSelector} from '../store/hooks';
import {i18n} from '../translation';
import {LiveQueries} from './generic/LiveQueries';
import {Navigation} from './shell/Navigation';
import {AccountChanged} from './signin/AccountChanged';
import {FirstDownload} from './signin/FirstDownload';
import {Launch} from './signin/Launch';
import {SignIn} from './signin/SignIn';
import {StartFailed} from './signin/StartFailed';

/** The sign-in gate: no screen with a diver's data exists until they are through it. */
export function Gate(): ReactElement {
  const phase = useAppSelector(state => state.session.phase);
  const language = useAppSelector(state => state.settings.language);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  switch (phase) {
    case 'starting':
      return <Launch />;
    case 'failed':
      return <StartFailed />;
    case 'signedOut':
      return <SignIn />;
    case 'accountChanged':
      return <AccountChanged />;
    case 'downloading':
      return <FirstDownload />;
    case 'signedIn':
      return (
        <LiveQueries>
          <Navigation />
        </LiveQueries>
      );
  }
}
