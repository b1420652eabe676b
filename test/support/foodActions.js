import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { enterText, getControl, openTab, press, waitForIdle } from './app';

const ROW_WIDTH = 350;

export async function openPicker(meal = 'lunch') {
  await openTab('Food');
  await press(`Add to ${meal}`);
}

/** Fills the picker's New form with `textsByLabel`. */
export async function fillNewFood(textsByLabel) {
  await press('New');
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

/** Returns the spoken labels of the food or entry rows on the screen, in order. */
export function listRowLabels() {
  return screen
    .queryAllByLabelText(/^[^,:]+, [^,]+\s· [\d,]+\skcal/)
    .map((row) => row.props.accessibilityLabel.replaceAll('\u00a0', ' '))
    .filter((label) => !label.startsWith('Same as'));
}

/** Drags the entry row `name` by `translationX` points and releases it. */
export async function swipeEntry(name, translationX = -200) {
  let detector = getControl(name);
  fireEvent(detector, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
  while (
    detector.type !== GestureDetector ||
    detector.props.gesture.handlerName !== 'PanGestureHandler'
  ) {
    detector = detector.parent;
  }
  await act(async () =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await waitForIdle();
}
