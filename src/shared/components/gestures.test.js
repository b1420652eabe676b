import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getControl, launchApp, openTab, waitForIdle } from '@test/support/app';
import { addWeights } from '@test/support/progressFixtures';
import { createOnboardedContext } from '@test/support/serviceContext';
import { colors } from '../theme';
import { BarChart } from './BarChart';

describe('WeekSelector', () => {
  test.each([
    ['left', -500, 'Thursday 21 January 2027'],
    ['right', 500, 'Thursday 7 January 2027'],
  ])('a swipe to the %s moves the selection by one week', async (_, velocityX, dayName) => {
    await launchApp();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('week-swipe'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, velocityX },
        { state: State.ACTIVE, velocityX },
        { state: State.END },
      ]),
    );
    await waitForIdle();

    expect(getControl(dayName)).toBeChecked();
  });
});

describe('TimeSeriesChart', () => {
  const sendTouchEvent = (eventName, locationX) =>
    fireEvent(screen.getByLabelText(/^Weight chart/), eventName, { nativeEvent: { locationX } });

  beforeEach(async () => {
    const context = await createOnboardedContext();
    await addWeights(context, { '2026-12-18': [82, 89], '2026-12-31': [81, 87] });
    await launchApp(context);
    await openTab('Progress');
  });

  test('a drag shows the reading nearest to the touch', () => {
    sendTouchEvent('responderGrant', 0);
    expect(screen.getByText('Logged 82.0 kg')).toBeOnTheScreen();

    sendTouchEvent('responderMove', 180);

    expect(screen.getByText('Logged 81.0 kg')).toBeOnTheScreen();
  });

  test('a touch that becomes a scroll shows no reading', () => {
    sendTouchEvent('responderGrant', 0);

    sendTouchEvent('responderTerminate');

    expect(screen.queryByText('Logged 82.0 kg')).toBeNull();
  });
});

describe('BarChart', () => {
  const BARS = [
    { key: 'monday', label: 'M', value: 1, color: colors.calories, description: 'Monday: 1' },
    { key: 'tuesday', label: 'T', value: 2, color: colors.calories, description: 'Tuesday: 2' },
  ];
  const tapBar = (key) => fireEvent(screen.getByTestId(`bar-${key}`), 'responderRelease');

  beforeEach(() => {
    render(<BarChart bars={BARS} summary="Calories" caption="By day" />);
  });

  test('a tap replaces the caption with the description of its bar', () => {
    tapBar('tuesday');

    expect(screen.getByText('Tuesday: 2')).toBeOnTheScreen();
    expect(screen.queryByText('By day')).toBeNull();
  });

  test('a second tap restores the caption', () => {
    tapBar('tuesday');

    tapBar('tuesday');

    expect(screen.getByText('By day')).toBeOnTheScreen();
  });
});
