import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Button, type ButtonProps} from './Button';
import {Column} from './Layout';
import {Overlay} from './Overlay';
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
  return (
    <Overlay label={title} onClose={onCancel} style={styles.centred}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text color="quiet">{body}</Text>
        </Column>
        <Column gap="sm">
          {actions.map(action => (
            <Button key={action.label} {...action} />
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
    margin: space.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.page,
  },
  content: {gap: space.xl, padding: space.xl},
}));
