import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Settings } from 'luxon';
import { Alert, Platform } from 'react-native';
import { createClock } from './clock';
import { DatePicker } from './DatePicker';
import { dialogs } from './dialogs';
import { haptics } from './haptics';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
});

describe('clock', () => {
  function setDeviceZone(timeZone) {
    jest.restoreAllMocks();
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, timeZone }),
      );
  }
  const clock = createClock(() => Date.parse('2026-12-31T23:30:00Z'));

  test.each([
    ['Europe/Berlin', '2027-01-01', 0],
    ['America/Los_Angeles', '2026-12-31', 15],
    ['Pacific/Auckland', '2027-01-01', 12],
  ])('follows a change of zone to %s', (timeZone, expectedDate, expectedHour) => {
    setDeviceZone(timeZone);

    expect([clock.getCurrentDate(), clock.getCurrentHour()]).toEqual([expectedDate, expectedHour]);
  });

  test('timestamps are in UTC', () => {
    expect(clock.getCurrentTimestamp()).toBe('2026-12-31T23:30:00.000Z');
  });
});

describe('DatePicker', () => {
  const PROPS = { value: '1960-01-01', minimumDate: '1936-01-15', maximumDate: '2011-01-14' };

  function renderNativePicker(props) {
    render(<DatePicker {...PROPS} {...props} />);
    return Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  }

  test('passes the value and the minimum as local noon', () => {
    expect(renderNativePicker()).toMatchObject({
      value: new Date(1960, 0, 1, 12),
      minimumDate: new Date(1936, 0, 15, 12),
    });
  });

  describe('edge case, Date picker: in New York', () => {
    beforeEach(() => {
      Settings.defaultZone = 'America/New_York';
    });
    afterEach(() => {
      Settings.defaultZone = 'system';
    });

    test('opens at noon on the given day', () => {
      expect(renderNativePicker().value).toEqual(new Date('1960-01-01T12:00-05:00'));
    });

    test.each([
      ['2026-10-06T00:00-04:00', '2026-10-06'],
      ['2026-10-06T23:00-04:00', '2026-10-06'],
      ['1960-01-01T00:00-05:00', '1960-01-01'],
      ['1960-01-01T23:00-05:00', '1960-01-01'],
    ])('reports a pick at %s as %s', (pickedTime, expectedDate) => {
      const onChange = jest.fn();

      renderNativePicker({ onChange }).onValueChange({}, new Date(pickedTime));

      expect(onChange).toHaveBeenCalledWith(expectedDate);
    });
  });
});

describe('dialogs', () => {
  function openConfirmation() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
    const result = dialogs.confirm({ title: 'Delete?', confirmLabel: 'Delete' });
    const [, , [cancelButton, confirmButton], { onDismiss }] = alert.mock.lastCall;
    return { result, cancelButton, confirmButton, onDismiss };
  }

  test('the confirm button resolves with true', async () => {
    const { result, confirmButton } = openConfirmation();

    confirmButton.onPress();

    expect(await result).toBe(true);
  });

  test('the cancel button resolves with false', async () => {
    const { result, cancelButton } = openConfirmation();

    cancelButton.onPress();

    expect(await result).toBe(false);
  });

  test('Android’s Back button resolves with false', async () => {
    const { result, onDismiss } = openConfirmation();

    onDismiss();

    expect(await result).toBe(false);
  });
});

test('unavailable haptics do not fail the caller', async () => {
  selectionAsync.mockRejectedValue(new Error('Haptics are unavailable'));

  await expect((async () => haptics.notifySelected())()).resolves.toBeUndefined();
});
