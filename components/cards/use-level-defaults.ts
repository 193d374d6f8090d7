import {useEffect} from 'react';
import type {CertificationData} from '../../models/cards/certification';
import {findKnownLevel} from '../../models/cards/levels';
import {fold} from '../../models/text';
import {quotedDepthM} from '../../models/units';
import type {Form} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';

/**
 * Prefills `aboveEntryLevel` and `depthLimitM` when `level` changes to a known one.
 * Resets them when `level` no longer contains that name, unless the diver edited them.
 */
export function useLevelDefaults(form: Form<CertificationData>): void {
  const {units} = useFormat();
  useEffect(() => {
    let prefilledLevel: string | null = null;

    function setDefaults(
      aboveEntryLevel: boolean,
      depthLimitM: number | null,
    ): void {
      form.setValue('aboveEntryLevel', aboveEntryLevel);
      form.setValue(
        'depthLimitM',
        depthLimitM && quotedDepthM(depthLimitM, units),
        {shouldValidate: true},
      );
    }

    function handleLevelChange(agency: string, level: string): void {
      const known = findKnownLevel(agency, level);
      if (known) {
        setDefaults(known.aboveEntryLevel, known.depthLimitM);
        prefilledLevel = known.level;
      } else if (
        prefilledLevel &&
        !fold(level).includes(fold(prefilledLevel))
      ) {
        setDefaults(false, null);
      }
    }

    return form.watch(({agency, level}, {name}) => {
      if (name === 'agency' || name === 'level') {
        handleLevelChange(agency ?? '', level ?? '');
      } else if (name === 'aboveEntryLevel' || name === 'depthLimitM') {
        prefilledLevel = null;
      }
    }).unsubscribe;
  }, [form, units]);
}
