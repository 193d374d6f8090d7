import type {Ask} from '../../models/assistant/ask';
import type {RankedDestination} from '../../models/assistant/ranking';
import type {CalendarDate} from '../../models/calendar';

export interface Briefing extends Ask {
  guide: RankedDestination[];
  today: CalendarDate;
}

export interface TravelModel {
  /**
   * A whole answer in Markdown, which may hold tags such as `[[bonaire]]` and
   * `[[month:3]]`. A rejection is logged, so it must not quote the question.
   */
  reply(briefing: Briefing, signal: AbortSignal): Promise<string>;
}

export interface PassVerifier {
  /** Whether the store sold a pass under this id. Rejects if the store cannot be asked. */
  isGenuine(transactionId: string): Promise<boolean>;
}
