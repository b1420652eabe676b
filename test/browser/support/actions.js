// User actions for browser tests, screenshot scenes and the benchmark.
// `name` and `label` are an exact string or a RegExp.

/** Returns the control named `name`. Of several, the last is the one in the topmost sheet. */
export function getControl(page, name) {
  return ['button', 'radio', 'checkbox', 'switch']
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((locator, otherLocator) => locator.or(otherLocator))
    .last();
}

export function press(page, name) {
  return getControl(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function openFromMore(page, rowName) {
  await openTab(page, 'More');
  await press(page, rowName);
}

export function enterText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Picks `date` with a date control that is on a screen, not in a sheet. */
export async function pickDate(page, name, date) {
  await press(page, name);
  await page.getByLabel('Date picker').fill(date);
  await press(page, 'Done');
  await page.getByLabel('Date picker').waitFor({ state: 'detached' });
}

/** Presses the control `name` and answers the file chooser with Playwright's `file`. */
export async function pickFile(page, name, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await press(page, name);
  await (await fileChooserPromise).setFiles(file);
}

export function failStatements(page, pattern) {
  return page.evaluate(
    (value) => Object.assign(window, { failedSqlPattern: value }) && null,
    pattern,
  );
}

export function stallStatements(page, pattern) {
  return page.evaluate(
    (value) => Object.assign(window, { stalledSqlPattern: value }) && null,
    pattern,
  );
}

/** Completes onboarding as a man of 30, 180 cm and 80 kg who wants to lose fat: 2,210 kcal, 176 g. */
export async function completeOnboarding(page) {
  await press(page, 'I understand, set up my plan');
  await press(page, /^Metric/);
  await press(page, 'Male');
  await pickDate(page, /^Date of birth/, '1996-06-01');
  await enterText(page, 'Height', '180');
  await enterText(page, 'Weight', '80');
  await press(page, 'Continue');
  await press(page, /^Moderately active/);
  await press(page, /^Lose fat,/);
  await press(page, 'Continue');
  await press(page, 'Start');
  await page.getByRole('tab', { name: 'Today' }).waitFor();
}
