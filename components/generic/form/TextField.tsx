import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../../../models/fields';
import {Suggestions} from './Suggestions';
import {TextBox} from './TextBox';
import {type FieldProps, useField} from './use-field';

type Keyboard = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'placeholder'
>;

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, Keyboard {
  suggestions?: readonly string[];
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  next,
  suggestions = [],
  ...keyboard
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const isProse = keyboard.multiline ?? false;
  const {value, onChange, labelling, input} = useField<string, Values>(
    {form, name, label, hint, next},
    t('errors.tooLong', {max: isProse ? MAX_NOTES_LENGTH : MAX_NAME_LENGTH}),
  );

  function accept(suggestion: string): void {
    onChange(suggestion);
    if (next) {
      form.setFocus(next);
    }
  }

  return (
    <TextBox
      {...labelling}
      {...(isProse ? {ref: input.ref} : input)}
      // Autocorrect would "fix" the names of reefs and buddies.
      autoCorrect={isProse}
      autoCapitalize={isProse ? 'sentences' : 'words'}
      {...keyboard}
      value={value ?? ''}
      onChangeText={text => onChange(text.trim() === '' ? null : text)}>
      <Suggestions
        names={suggestions.filter(suggestion => suggestion !== value)}
        onPick={accept}
      />
    </TextBox>
  );
}
