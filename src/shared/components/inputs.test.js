import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { ErrorMessage } from './ErrorMessage';
import { TextInput } from './TextInput';

test('an input in a title style has its size but no lineHeight', () => {
  render(<TextInput aria-label="Name" variant="title" />);

  const style = StyleSheet.flatten(screen.getByLabelText('Name').props.style);

  expect(style.fontSize).toBe(28);
  expect(style).not.toHaveProperty('lineHeight');
});

test('a new error is announced once on iOS, and left to its live region on Android', () => {
  render(<ErrorMessage />);

  screen.rerender(<ErrorMessage message="Enter a name." />);
  screen.rerender(<ErrorMessage message="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['Enter a name.']], android: [] }),
  );
});
