import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {LayoutChangeEvent} from 'react-native';
import {CARRIED_FIELDS} from '../../models/dives/carry-over';
import type {DiveChange, DraftDive} from '../../models/dives/day-draft';
import type {DiveData} from '../../models/dives/dive';
import {namedDiveFormSchema} from '../../models/dives/dive-form';
import {radius, space, TOUCH_SIZE} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Disclosure} from '../generic/Disclosure';
import {useDiveField} from '../generic/dive/dive-field';
import {
  CarriedFields,
  EssentialFields,
  ExtraFields,
} from '../generic/dive/DiveFields';
import {TimeField} from '../generic/form/TimeField';
import {useSchemaForm} from '../generic/form/use-schema-form';
import {useFormat} from '../generic/hooks/use-format';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {PhotoStrip} from '../generic/photos/PhotoStrip';
import {Text} from '../generic/Text';
import {AdviceOffer} from './AdviceOffer';
import {OrdinalTile} from './OrdinalTile';
import {carriedSummary} from './summaries';

const EXTRA_FIELDS = [
  'entryTime',
  'notes',
  'tags',
  'startPressureBar',
  'endPressureBar',
  'leadFeel',
] as const;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

interface Props {
  dive: DraftDive;
  ordinal: number;
  /** Says where the carried values came from. */
  carriedTitle: string;
  /** The sites of the earlier dives in the draft. */
  draftSites: readonly string[];
  /** Goes up each time a save stops at this dive. */
  refusals: number;
  onChange: (change: DiveChange) => void;
  onRemove?: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function OpenDive({
  dive,
  ordinal,
  carriedTitle,
  draftSites,
  refusals,
  onChange,
  onRemove,
  onLayout,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const form = useSchemaForm<DiveData>(namedDiveFormSchema, dive.values);
  const field = useDiveField(form);
  const {errors} = useFormState({control: form.control});
  const format = useFormat();
  const {values, typed, photos} = dive;

  const report = useEffectEvent(() => onChange({values: form.getValues()}));
  useEffect(
    () => form.subscribe({formState: {values: true}, callback: () => report()}),
    [form],
  );

  useEffect(() => {
    if (refusals > 0) {
      // Submitting marks the errors, focuses the first, and rechecks each as it is mended.
      void form.handleSubmit(() => {})();
    }
  }, [form, refusals]);

  return (
    <Column style={styles.card} onLayout={onLayout}>
      <Row gap="md" style={styles.head}>
        <OrdinalTile ordinal={ordinal} />
        <Column fill>
          <Text role="heading" aria-level={2} variant="heading">
            {t(`diveForm.ordinals.${ORDINALS[ordinal - 1] ?? 'later'}`)}
          </Text>
        </Column>
        {onRemove && (
          <IconButton
            icon={Trash}
            color="text"
            label={t('diveForm.removeDive')}
            onPress={onRemove}
          />
        )}
      </Row>
      <Column gap="md">
        <EssentialFields
          form={form}
          autoFocus={!values.site}
          draftSites={draftSites}
        />
        <Disclosure
          title={carriedTitle}
          summary={carriedSummary(format, values)}
          initiallyOpen={ordinal === 1 && !values.suitType}
          hasError={CARRIED_FIELDS.some(name => errors[name])}>
          <CarriedFields form={form} advice={<AdviceOffer form={form} />} />
        </Disclosure>
        <Disclosure
          title={t('diveForm.extras')}
          initiallyOpen={
            photos.length > 0 || EXTRA_FIELDS.some(name => name in typed)
          }
          hasError={EXTRA_FIELDS.some(name => errors[name])}>
          <TimeField {...field('entryTime')} />
          <PhotoStrip
            photoIds={photos.map(photo => photo.id)}
            onAdd={added => onChange({photos: [...photos, ...added]})}
            onRemove={id =>
              onChange({photos: photos.filter(photo => photo.id !== id)})
            }
          />
          <ExtraFields form={form} />
        </Disclosure>
      </Column>
    </Column>
  );
}

const useStyles = themedStyles(theme => ({
  card: {
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.hairline,
  },
  head: {minHeight: TOUCH_SIZE + space.xs, marginRight: -space.sm},
}));
