/**
 * Resolves the CommonJS build of the icons, which needs no transform.
 * @jest-environment node
 */
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {Button} from '../../components/generic/Button';
import {FloatingButton} from '../../components/generic/FloatingButton';
import {runAsAndroid} from './support/phone';

test('on Android, a busy button keeps its accessibility label', () => {
  runAsAndroid();
  render(<Button busy label="Save" onPress={() => {}} />);

  expect(screen.getByRole('button')).toHaveProp('accessibilityLabel', 'Save');
});

test('the floating button dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<FloatingButton label="Log dive" onPress={() => {}} />);
  fireEvent.press(screen.getByText('Log dive'));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
