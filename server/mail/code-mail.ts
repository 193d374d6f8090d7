import type {Language} from '../../models/language';
import type {Mail} from './mailer';

interface Wording {
  subject: string;
  instruction: string;
  /** Polish and Russian shorten "minutes", which then fits any number. */
  validity: (minutes: number) => string;
  notYou: string;
}

const WORDINGS: Record<Language, Wording> = {
  en: {
    subject: 'is your Leadline code',
    instruction: 'Enter this code in Leadline to sign in:',
    validity: minutes => `It works once, within ${minutes} minutes.`,
    notYou: 'If you did not ask for it, you can ignore this email.',
  },
  de: {
    subject: 'ist dein Leadline-Code',
    instruction: 'Gib diesen Code in Leadline ein, um dich anzumelden:',
    validity: minutes => `Er gilt ${minutes} Minuten lang und nur einmal.`,
    notYou: 'Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.',
  },
  es: {
    subject: 'es tu código de Leadline',
    instruction: 'Introduce este código en Leadline para iniciar sesión:',
    validity: minutes => `Es de un solo uso y caduca en ${minutes} minutos.`,
    notYou: 'Si no lo has solicitado, puedes ignorar este correo.',
  },
  fr: {
    subject: 'est votre code Leadline',
    instruction: 'Saisissez ce code dans Leadline pour vous connecter\u00a0:',
    validity: minutes =>
      `Il est valable une seule fois, pendant ${minutes} minutes.`,
    notYou: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
  },
  nl: {
    subject: 'is je Leadline-code',
    instruction: 'Voer deze code in Leadline in om in te loggen:',
    validity: minutes =>
      `De code werkt één keer en is ${minutes} minuten geldig.`,
    notYou: 'Heb je geen code aangevraagd? Dan kun je deze e-mail negeren.',
  },
  pl: {
    subject: 'to Twój kod do Leadline',
    instruction: 'Wpisz ten kod w aplikacji Leadline, aby się zalogować:',
    validity: minutes => `Kod jest jednorazowy i ważny przez ${minutes} min.`,
    notYou: 'Jeśli to nie Ty próbujesz się zalogować, zignoruj tę wiadomość.',
  },
  ru: {
    subject: '— ваш код для входа в Leadline',
    instruction: 'Введите этот код в приложении Leadline, чтобы войти:',
    validity: minutes => `Код одноразовый и действует ${minutes} мин.`,
    notYou: 'Если вы не запрашивали код, просто проигнорируйте это письмо.',
  },
};

/** The code leads the subject, where a phone's notification shows it. */
export function codeMail(
  language: Language,
  code: string,
  validMinutes: number,
): Omit<Mail, 'to'> {
  const {subject, instruction, validity, notYou} = WORDINGS[language];
  return {
    subject: `${code} ${subject}`,
    text: `${instruction}\n\n${code}\n\n${validity(validMinutes)} ${notYou}\n`,
  };
}
