import {useAppSelector} from '../../../store/hooks';
import {type Formatter, formatterFor} from '../../../translation/formatter';

/** Formats in the diver's language and units. */
export function useFormat(): Formatter {
  return useAppSelector(({settings}) =>
    formatterFor(settings.language, settings.units),
  );
}
