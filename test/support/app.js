// Drives the whole app through its screens. Each action returns once the app is idle again.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { App } from '@/App';
import { createFakePlatform } from './fakePlatform';
import { createOnboardedContext } from './serviceContext';

const FRAME_MS = 17;
const QUIET_FRAME_COUNT = 2;
const PRESSABLE_ROLES = /^(button|tab|radio|checkbox|switch)$/;

let runningApp = null;
const backListeners = [];

/** Advances the fake timers by `durationMs`, running the promises that they start. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances frame by frame until the database has been unused for QUIET_FRAME_COUNT frames. */
export async function waitForIdle() {
  const { statementLog } = runningApp.context.connection;
  let quietFrameCount = 0;
  while (quietFrameCount < QUIET_FRAME_COUNT) {
    const statementCount = statementLog.length;
    await advanceTime(FRAME_MS);
    quietFrameCount = statementLog.length === statementCount ? quietFrameCount + 1 : 0;
  }
}

/**
 * Launches the app on a service `context`, by default a newly onboarded one. Launching again on the
 * same context is a relaunch after process death. Returns `{ context, platform }`.
 */
export async function launchApp(context) {
  if (runningApp && !screen.isDetached) {
    screen.unmount();
  }
  AppState.addEventListener.mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
  const appContext = context ?? (await createOnboardedContext());
  runningApp = { context: appContext, platform: createFakePlatform(appContext) };
  render(<App platform={runningApp.platform} />);
  await waitForIdle();
  return runningApp;
}

/** Returns queries for what the user can reach: the open sheet, or else the screen. */
export function getActiveView() {
  const modal = screen.queryByTestId('modal');
  return modal ? within(modal) : screen;
}

/** Returns the control whose label or text is `name`, a string or a RegExp. */
export function getControl(name) {
  return getActiveView().getByRole(PRESSABLE_ROLES, { name });
}

async function sendEvent(element, eventName, ...eventArguments) {
  // The handler's promise is not awaited: it may be waiting for a dialog or a delayed write.
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
  await waitForIdle();
}

export function press(name) {
  return sendEvent(getControl(name), 'press');
}

export function openTab(name) {
  return sendEvent(within(screen.getByTestId('tab-bar')).getByLabelText(name), 'press');
}

export async function openFromMore(rowName) {
  await openTab('More');
  await press(rowName);
}

/** Replaces the text of the input labelled `label`. */
export function enterText(label, text) {
  return sendEvent(getActiveView().getByLabelText(label), 'changeText', text);
}

/** Presses the date control `name` and picks `date` in the platform's picker. */
export async function pickDate(name, date) {
  const wasSheetOpen = screen.queryByTestId('modal') !== null;
  await press(name);
  await sendEvent(screen.getByTestId('date-picker'), 'change', date);
  if (!wasSheetOpen && runningApp.platform.DatePicker.isInline) {
    await press('Done');
  }
}

/** Returns the open dialog's `{ title, message, buttons }`, or undefined. */
export function getDialog() {
  return runningApp.platform.alerts.at(-1);
}

export async function answerDialog(buttonText) {
  const { buttons } = runningApp.platform.alerts.pop();
  await act(async () => buttons.find((button) => button.text === buttonText).onPress());
  await waitForIdle();
}

/** Presses Android's Back button. */
export async function pressSystemBack() {
  const modal = screen.queryByTestId('modal');
  if (modal) {
    return sendEvent(modal, 'requestClose');
  }
  await act(async () => backListeners.findLast((listener) => listener()));
  return waitForIdle();
}

/** Brings the app back from the background, at `localTime` if it is given. */
export async function resumeApp(localTime) {
  if (localTime) {
    runningApp.context.clock.setLocalTime(localTime);
  }
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') {
        listener('active');
      }
    }
  });
  await waitForIdle();
}

/** Makes each transaction take `durationMs` of fake time; finish it with advanceTime. */
export function delayWrites(durationMs) {
  runningApp.context.connection.beforeStatement = (sql) =>
    sql === 'COMMIT' && new Promise((resolve) => setTimeout(resolve, durationMs));
}
