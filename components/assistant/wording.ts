import type {Access} from '../../models/assistant/access';
import {localDateAt, MINUTE_MS} from '../../models/calendar';
import {fromMetric, type Quantity, roundTo, unitOf} from '../../models/units';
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

/** "5–30 m", in whole units, as the guide is no more exact than that. */
export function describeRange(
  quantity: Quantity,
  ends: readonly number[],
  format: Formatter,
): string {
  const unit = unitOf(quantity, format.units);
  const shown = ends.map(end => roundTo(fromMetric(end, unit), 0));
  const [from, to] = [Math.min(...shown), Math.max(...shown)];
  const last = format.inUnit(to, unit);
  return from === to ? last : `${format.number(from)}–${last}`;
}
