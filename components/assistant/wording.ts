import type {Access} from '../../models/assistant/access';
import {localDateAt, MINUTE_MS} from '../../models/calendar';
import type {Formatter} from '../../translation/formatter';

export function describeAccess(
  access: Access | undefined,
  format: Formatter,
): string | null {
  const {t} = format;
  switch (access?.kind) {
    case 'free':
      return t('assistant.access.free', {
        time: format.totalTime(Math.ceil(access.leftMs / MINUTE_MS)),
      });
    case 'pass':
      return t('assistant.access.pass', {
        date: format.date(localDateAt(access.until)),
      });
    case 'unused':
    case 'locked':
      return t(`assistant.access.${access.kind}`);
    default:
      return null;
  }
}
