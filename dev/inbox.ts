import {CODE_LENGTH} from '../models/api';
import type {Mailer} from '../server/mail/mailer';

export interface InboxMail {
  email: string;
  code: string;
  subject: string;
  text: string;
  sentAt: string;
}

/** A mailer that keeps sign-in mail in memory. */
export interface Inbox extends Mailer {
  /** Newest first. */
  list(email?: string): InboxMail[];
}

const KEPT_MAILS = 1000;

export function createInbox(onMail?: (mail: InboxMail) => void): Inbox {
  const mails: InboxMail[] = [];
  return {
    async send({to, subject, text}) {
      const code = subject.slice(0, CODE_LENGTH);
      const mail = {
        email: to,
        code,
        subject,
        text,
        sentAt: new Date().toISOString(),
      };
      mails.unshift(mail);
      mails.splice(KEPT_MAILS);
      onMail?.(mail);
    },
    list: email =>
      mails.filter(mail => !email || mail.email === email.trim().toLowerCase()),
  };
}
