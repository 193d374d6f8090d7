/**
 * Resolves the CommonJS build of the icons, which needs no transform.
 * @jest-environment node
 */
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Keyboard, Modal} from 'react-native';
import {Dialog} from '../../components/generic/Dialog';
import {Sheet} from '../../components/generic/Sheet';
import {i18n} from '../../translation';
import {runAsAndroid} from './support/phone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function renderSheet({onClose = () => {}, children = null} = {}) {
  render(
    <I18nextProvider i18n={i18n}>
      <Sheet title="Edit row" onClose={onClose}>
        {children}
      </Sheet>
    </I18nextProvider>,
  );
}

function renderDialogInSheet(onDiscard: () => void) {
  renderSheet({
    children: (
      <Dialog
        title="Discard changes?"
        body="The row has changed."
        actions={[{label: 'Discard', onPress: onDiscard}]}
        onCancel={() => {}}
      />
    ),
  });
}

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("Android's back button closes a sheet", () => {
  const onClose = jest.fn();
  renderSheet({onClose});
  fireEvent(screen.getByText('Edit row'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("VoiceOver's escape gesture closes a sheet", () => {
  const onClose = jest.fn();
  renderSheet({onClose});
  fireEvent(screen.getByText('Edit row'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS, a nested dialog runs its action only after its dismissal', () => {
  const onDiscard = jest.fn();
  renderDialogInSheet(onDiscard);

  fireEvent.press(screen.getByText('Discard'));
  expect(onDiscard).not.toHaveBeenCalled();

  const [, dialogModal] = screen.UNSAFE_getAllByType(Modal);
  act(() => dialogModal.props.onDismiss());
  expect(onDiscard).toHaveBeenCalledTimes(1);
});

test('on Android, a nested dialog runs its action immediately', () => {
  runAsAndroid();
  const onDiscard = jest.fn();
  renderDialogInSheet(onDiscard);
  fireEvent.press(screen.getByText('Discard'));

  expect(onDiscard).toHaveBeenCalledTimes(1);
});
