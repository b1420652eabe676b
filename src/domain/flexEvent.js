import { z } from 'zod/v3';
import { addDays, listDates } from './dates';
import { QUANTITIES } from './quantities';
import { createNameSchema, createValueSchema, dateSchema } from './schemas';

export const FLEX_EVENT_STATUSES = ['planned', 'done', 'cancelled'];
export const DEFAULT_FLEX_EVENT_NAME = 'Occasion';
export const MAX_SPREAD_DAYS = QUANTITIES.spreadDays.max;

/** The fields that a user enters, without the rules that depend on today or on other events. */
export const flexEventSchema = z.object({
  name: createNameSchema({ blankValue: DEFAULT_FLEX_EVENT_NAME }),
  date: dateSchema,
  extraKcal: createValueSchema(QUANTITIES.extraKcal),
  spreadDays: createValueSchema(QUANTITIES.spreadDays),
});

function getFirstReductionDate({ date, spreadDays }) {
  return addDays(date, -spreadDays);
}

export function listReductionDates(event) {
  return listDates(getFirstReductionDate(event), addDays(event.date, -1));
}

/** An upcoming event can be renamed or cancelled. */
export function isUpcomingEvent(event, currentDate) {
  return event.status === 'planned' && event.date >= currentDate;
}

/** Once the first reduction day has passed, the date, amount and spread are fixed. */
export function hasEventStarted(event, currentDate) {
  return getFirstReductionDate(event) < currentDate;
}

/** Returns whether both events adjust the same days by the same amounts. */
export function hasSameSchedule(event, otherEvent) {
  return ['date', 'extraKcal', 'spreadDays'].every((key) => event[key] === otherEvent[key]);
}
