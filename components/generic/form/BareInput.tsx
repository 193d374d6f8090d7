import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps} from 'react-native';
import {fonts, space, TOUCH_SIZE, typeScale} from '../../../stylesheets/tokens';
import {themedStyles, useTheme} from '../../../stylesheets/use-theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Typing in the app's font and colours, filling a box that its parent draws. */
export function BareInput({style, ...rest}: BareInputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const {t} = useTranslation();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={theme.quiet}
      cursorColor={theme.action}
      // React Native adds this key above iOS's number pads, and words it in English.
      inputAccessoryViewButtonLabel={t(
        rest.enterKeyHint === 'next' ? 'actions.next' : 'actions.done',
      )}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(theme => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
