import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ASK_LIMITS, askSchema} from '../../models/assistant/ask';
import {radius, space, TOUCH_SIZE, typeScale} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {BareInput} from '../generic/form/BareInput';
import {FieldError} from '../generic/form/FieldFrame';
import {Icon} from '../generic/Icon';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';

const MAX_LINES = 5;

interface Props {
  text: string;
  isLocked: boolean;
  /** Absent while the diver cannot type. */
  onChange?: (text: string) => void;
  /** Absent then too, and while an answer is awaited. */
  onSend?: (question: string) => void;
}

export function Composer({
  text,
  isLocked,
  onChange,
  onSend,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const isEditable = Boolean(onChange);
  const question = text.trim();
  const issue = askSchema.shape.question.safeParse(question).error?.issues[0];

  function send(): void {
    if (!issue) {
      onSend?.(question);
    }
  }

  return (
    <Column gap="xs">
      <Row style={styles.line}>
        <View
          style={[
            styles.box,
            isFocused && isEditable && styles.focused,
            !isEditable && styles.closed,
          ]}>
          {/* An unseen copy of the text makes the box grow with it. */}
          <Text aria-hidden style={styles.copy}>
            {`${text} `}
          </Text>
          <BareInput
            multiline
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={send}
            aria-label={t('assistant.question')}
            aria-disabled={!isEditable}
            readOnly={!isEditable}
            placeholder={t('assistant.placeholder')}
            value={text}
            onChangeText={onChange}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.input, !isEditable && styles.faded]}
          />
        </View>
        <Touchable
          aria-label={t('assistant.send')}
          disabled={!onSend || Boolean(issue)}
          onPress={send}
          style={styles.send}>
          <Icon glyph={isLocked ? Lock : ArrowUp} color="onAction" size={22} />
        </Touchable>
      </Row>
      {issue && question ? (
        <FieldError
          message={
            issue.code === 'too_big'
              ? t('errors.tooLong', {max: ASK_LIMITS.textLength})
              : t('errors.unstorableText')
          }
        />
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(theme => ({
  line: {alignItems: 'flex-end'},
  box: {
    flex: 1,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: theme.fieldEdge,
  },
  focused: {
    borderColor: theme.action,
    boxShadow: `inset 0 0 0 1px ${theme.action}`,
  },
  closed: {borderColor: theme.hairline, backgroundColor: theme.panel},
  copy: {
    opacity: 0,
    overflow: 'hidden',
    minHeight: TOUCH_SIZE,
    maxHeight: MAX_LINES * typeScale.body.lineHeight + 2 * space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: space.lg,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
  faded: {color: theme.quiet},
  send: {
    alignItems: 'center',
    marginBottom: 1,
    borderRadius: radius.pill,
    backgroundColor: theme.action,
  },
}));
