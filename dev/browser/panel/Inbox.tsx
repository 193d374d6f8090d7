import {type ReactElement, useEffect, useState} from 'react';
import {localTimeAt} from '../../../models/calendar';
import {createDevClient} from '../../dev-client';
import type {InboxMail} from '../../inbox';

const SHOWN_MAILS = 3;
const POLL_MS = 700;

function useInbox(): InboxMail[] {
  const [mails, setMails] = useState<InboxMail[]>([]);
  useEffect(() => {
    const dev = createDevClient(location.origin);
    // While the server restarts, the last list stays.
    const poll = setInterval(
      () => dev.inbox().then(setMails, () => {}),
      POLL_MS,
    );
    return () => clearInterval(poll);
  }, []);
  return mails;
}

export function Inbox(): ReactElement {
  const mails = useInbox().slice(0, SHOWN_MAILS);
  return (
    <section aria-label="Inbox" aria-live="polite">
      <h2>Inbox</h2>
      <p>
        {mails.length === 0
          ? 'Sign in with any email, and its code arrives here.'
          : 'Click a code to copy it.'}
      </p>
      {mails.map(({email, code, sentAt}) => (
        <div className="row" key={sentAt + code}>
          <span>{email}</span>
          <time>{localTimeAt(Date.parse(sentAt))}</time>
          <button
            className="code"
            onClick={() => navigator.clipboard.writeText(code)}>
            {code}
          </button>
        </div>
      ))}
    </section>
  );
}
