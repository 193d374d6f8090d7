import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type DiveData, MAX_TAGS} from '../../../models/dives/dive';
import {
  type LabelKind,
  splitLastName,
  splitNames,
  withName,
  withoutRepeats,
} from '../../../models/dives/labels';
import {MAX_NAME_LENGTH} from '../../../models/fields';
import {filterNames} from '../../../models/text';
import {suggestLabels} from '../../../services/logbook/label-service';
import {Suggestions} from '../form/Suggestions';
import {TextBox, type TextBoxProps} from '../form/TextBox';
import {TextField} from '../form/TextField';
import {type FieldProps, useField} from '../form/use-field';
import {useLiveQuery} from '../hooks/use-live-query';
import {type DiveFormProps, useDiveField} from './dive-field';

function useSuggestions(kind: LabelKind, typed: string): string[] {
  return (
    useLiveQuery({
      key: ['suggestions', kind, typed],
      topics: ['dive'],
      read: data => suggestLabels(data, kind, typed),
      keepPrevious: true,
    }) ?? []
  );
}

interface PlaceProps extends DiveFormProps, Pick<FieldProps<DiveData>, 'next'> {
  kind: 'site' | 'location';
  autoFocus?: boolean;
  /** Names from unsaved dives, suggested before those in the logbook. */
  draftNames?: readonly string[];
}

export function PlaceField({
  form,
  kind,
  draftNames = [],
  ...rest
}: PlaceProps): ReactElement {
  const field = useDiveField(form);
  const query = useWatch({control: form.control, name: kind}) ?? '';
  const loggedNames = useSuggestions(kind, query);
  const suggestions = withoutRepeats([
    ...filterNames(draftNames, query),
    ...loggedNames,
  ]);
  return <TextField {...field(kind)} {...rest} suggestions={suggestions} />;
}

interface NamesProps extends TextBoxProps {
  kind: LabelKind;
  value: string;
  onChangeText: (text: string) => void;
}

/** Names parted by commas, with suggestions for the one being typed. */
function NamesBox({kind, ...box}: NamesProps): ReactElement {
  const {last} = splitLastName(box.value);
  const chosen = splitNames(box.value);
  const matches = useSuggestions(kind, last);
  // Once the last name is a known one, any other may follow it.
  const others = useSuggestions(kind, matches.includes(last) ? '' : last);
  return (
    <TextBox autoCorrect={false} {...box}>
      <Suggestions
        icon={Plus}
        names={withoutRepeats([...matches, ...others]).filter(
          name => !chosen.includes(name),
        )}
        onPick={name => box.onChangeText(withName(box.value, name))}
      />
    </TextBox>
  );
}

export function BuddyField({form}: DiveFormProps): ReactElement {
  const {t} = useTranslation();
  const {value, onChange, labelling, input} = useField<string, DiveData>(
    useDiveField(form)('buddy'),
    t('errors.tooLong', {max: MAX_NAME_LENGTH}),
  );
  return (
    <NamesBox
      {...labelling}
      {...input}
      kind="buddy"
      autoCapitalize="words"
      value={value ?? ''}
      onChangeText={text => onChange(text.trim() === '' ? null : text)}
    />
  );
}

export function TagsField({form}: DiveFormProps): ReactElement {
  const {t} = useTranslation();
  const {value, onChange, labelling, input} = useField<string[], DiveData>(
    useDiveField(form)('tags'),
    t('diveForm.tooManyTags', {max: MAX_TAGS, length: MAX_NAME_LENGTH}),
  );
  const [text, setText] = useState(value?.join(', ') ?? '');

  function type(typed: string): void {
    setText(typed);
    onChange(splitNames(typed));
  }

  return (
    <NamesBox
      {...labelling}
      {...input}
      kind="tag"
      autoCapitalize="none"
      placeholder={t('diveForm.tagsExample')}
      value={text}
      onChangeText={type}
    />
  );
}
