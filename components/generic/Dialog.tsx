import {type ReactElement, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Button, type ButtonProps} from './Button';
import {Column} from './Layout';
import {InOverlayContext, Overlay} from './Overlay';
import {Text} from './Text';

interface Props {
  title: string;
  body: string;
  actions: readonly ButtonProps[];
  cancelLabel?: string;
  onCancel: () => void;
}

/** A question, asked for as long as it is rendered. */
export function Dialog({
  title,
  body,
  actions,
  cancelLabel,
  onCancel,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // An answer may close the overlay underneath, which iOS leaves on screen for good if this one is still there.
  const leavesFirst = useContext(InOverlayContext) && Platform.OS === 'ios';
  const [answer, setAnswer] = useState<ButtonProps>();
  return (
    <Overlay
      label={title}
      onClose={onCancel}
      onFadedOut={answer?.onPress}
      style={styles.centred}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[
          styles.dialog,
          {
            marginTop: insets.top + space.xl,
            marginBottom: insets.bottom + space.xl,
          },
        ]}
        contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text color="quiet">{body}</Text>
        </Column>
        <Column gap="sm">
          {actions.map(action => (
            <Button
              key={action.label}
              {...action}
              onPress={leavesFirst ? () => setAnswer(action) : action.onPress}
            />
          ))}
          <Button
            kind="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onCancel}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles(theme => ({
  centred: {justifyContent: 'center'},
  dialog: {
    flexGrow: 0,
    marginHorizontal: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.page,
  },
  content: {gap: space.xl, padding: space.xl},
}));
