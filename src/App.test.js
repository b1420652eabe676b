import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { advanceTime, launchApp, openTab, press } from '@test/support/app';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
  WRITE_STATEMENT_PATTERN,
} from '@test/support/serviceContext';
import { openSqliteConnection } from '@test/support/sqliteConnection';

async function showErrorToast() {
  const { context } = await launchApp();
  await openTab('More');
  failStatements(context, WRITE_STATEMENT_PATTERN);
  await press('Imperial');
}

test('edge case, Migration: a failure midway rolls back and shows Retry, not onboarding', async () => {
  const context = { ...(await createOnboardedContext()), connection: await openSqliteConnection() };
  failStatements(context, /user_version =/);

  await launchApp(context);

  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Leeway is not medical advice')).toBeNull();
  expect(await context.connection.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('Retry opens the same data after a failed start', async () => {
  const context = await createOnboardedContext();
  const expectedTables = await readAllTables(context);
  const restoreStatements = failStatements(context, /PRAGMA/);
  await launchApp(context);
  restoreStatements();

  await press('Retry');

  expect(screen.getByLabelText(/^Calories: 0 of 2,210/)).toBeOnTheScreen();
  expect(await readAllTables(context)).toEqual(expectedTables);
});

test('a failed profile read shows Retry, not onboarding', async () => {
  const context = await createOnboardedContext();
  failStatements(context, /FROM profile/);

  await launchApp(context);

  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
});

test('a toast is announced to screen readers', async () => {
  await showErrorToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('That didn’t save'),
  );
});

test('a toast is dismissed after its timeout', async () => {
  await showErrorToast();

  await advanceTime(10_000);

  expect(screen.queryByText(/That didn’t save/)).toBeNull();
});

test('the error boundary renders its children again on Retry', async () => {
  let renderError = new Error('Injected render failure');
  function FailingComponent() {
    if (renderError) {
      throw renderError;
    }
    return null;
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary>
      <FailingComponent />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  renderError = null;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.queryByText('Something went wrong')).toBeNull();
});
