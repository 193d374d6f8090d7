import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../Text';
import {BareInput, type BareInputProps} from './BareInput';
import {FieldBox, FieldFrame, type Labelling} from './FieldFrame';

export interface TextBoxProps
  extends Labelling, Omit<BareInputProps, 'children'> {
  unit?: string;
  /** Under the box, such as suggestions. */
  children?: ReactNode;
}

/** A labelled input that is not tied to a form. */
export function TextBox({
  label,
  hint,
  error,
  unit,
  children,
  onFocus,
  onBlur,
  style,
  ...input
}: TextBoxProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          // iOS keeps the caret above the keyboard only in a box that grows instead of scrolling.
          scrollEnabled={!input.multiline}
          style={[input.multiline && styles.multiline, style]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {unit ? <Text color="quiet">{unit}</Text> : null}
      </FieldBox>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 96, textAlignVertical: 'top'},
});
