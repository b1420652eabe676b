import { openApp } from './preview';

/** Loads the app again on the same data, with its clock at the local time `now`. */
export function relaunchAt(page, now) {
  const { origin, searchParams } = new URL(page.url());
  return openApp(page, `${origin}/`, { ...Object.fromEntries(searchParams), now });
}
