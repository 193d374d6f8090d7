import type {Language} from '../../models/language';

type Phrases = Record<'picks' | 'named' | 'doctor' | 'standIn', string>;

/** Model-written. The rest of a stand-in answer is the app's own wording. */
export const PHRASES: Record<Language, Phrases> = {
  en: {
    picks: 'Going by your cards and logbook, these come closest:',
    named: 'Here is how that compares with your cards and logbook:',
    doctor:
      'That is a question for a dive doctor. If you feel unwell after a dive, call the emergency services now.',
    standIn:
      'I am a stand-in for the AI model, and only look things up in the guide.',
  },
  de: {
    picks: 'Nach deinen Brevets und deinem Logbuch passen diese am besten:',
    named: 'So passt das zu deinen Brevets und deinem Logbuch:',
    doctor:
      'Das ist eine Frage für einen Taucherarzt. Bei Beschwerden nach einem Tauchgang wähle sofort den Notruf.',
    standIn:
      'Ich bin ein Platzhalter für das KI-Modell und schlage nur im Reiseführer nach.',
  },
  es: {
    picks: 'Según tus titulaciones y tu diario, estos encajan mejor:',
    named: 'Así encaja con tus titulaciones y tu diario:',
    doctor:
      'Consúltalo con un médico de buceo. Si te sientes mal tras bucear, llama ya a emergencias.',
    standIn: 'Soy un sustituto del modelo de IA y solo consulto la guía.',
  },
  fr: {
    picks: 'D’après vos brevets et votre carnet, voici les meilleurs choix :',
    named: 'Voici ce qu’en disent vos brevets et votre carnet :',
    doctor:
      'Consultez un médecin de plongée. En cas de malaise après une plongée, appelez les secours.',
    standIn: 'Je remplace le modèle d’IA et ne fais que consulter le guide.',
  },
  nl: {
    picks: 'Volgens je brevetten en logboek passen deze het best:',
    named: 'Zo past dat bij je brevetten en logboek:',
    doctor:
      'Dat is een vraag voor een duikerarts. Bel bij klachten na een duik meteen het alarmnummer.',
    standIn: 'Ik ben een vervanger van het AI-model en zoek alleen in de gids.',
  },
  pl: {
    picks: 'Według Twoich certyfikatów i logbooka najlepiej pasują:',
    named: 'Tak to wygląda przy Twoich certyfikatach i logbooku:',
    doctor:
      'To pytanie do lekarza nurkowego. Jeśli źle się czujesz po nurkowaniu, od razu wezwij pomoc.',
    standIn: 'Zastępuję model AI i tylko przeglądam przewodnik.',
  },
  ru: {
    picks: 'Судя по вашим сертификатам и логбуку, лучше всего подходят:',
    named: 'Вот как это соотносится с вашими сертификатами и логбуком:',
    doctor:
      'Это вопрос к водолазному врачу. Если вам плохо после погружения, сразу вызовите скорую.',
    standIn: 'Я заменяю модель ИИ и только ищу в путеводителе.',
  },
};
