import {createTransport} from 'nodemailer';
import {SECOND_MS} from '../../models/calendar';
import {describeError} from '../logging';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

/** A diver is waiting, and nodemailer's own timeouts run to minutes. */
const TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({...mail, from}).catch((error: unknown) => {
        // The error is logged, and an SMTP reply may quote the address or the subject's code.
        throw new Error(
          String(describeError(error))
            .replaceAll(mail.to, '[recipient]')
            .replaceAll(mail.subject, '[subject]'),
        );
      });
    },
  };
}
