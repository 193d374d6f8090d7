import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Language} from '../../models/language';
import type {TripFacts} from '../../models/trips/facts';
import {
  makePaperwork,
  type Paperwork,
} from '../../services/paperwork/paperwork-service';
import {readPaperworkFacts} from '../../services/trip-service';
import {useAccount, useAdapters} from '../../store/hooks';

/** Makes the PDF while the diver reads the warnings, and again if its facts change. */
export function usePaperwork(
  facts: TripFacts,
  language: Language,
): UseQueryResult<Paperwork> {
  const account = useAccount();
  const {email, photos} = account;
  const {files} = useAdapters();
  return useQuery({
    queryKey: ['paperwork', facts, language],
    queryFn: async () =>
      makePaperwork(await readPaperworkFacts(account, facts), {
        language,
        email,
        readPhoto: id => photos.bytesOf(id),
        readFont: name => files.readFont(name),
      }),
    placeholderData: previous => previous,
    throwOnError: false,
  });
}
