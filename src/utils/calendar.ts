import moment from 'moment';
import type { Day, DayRange } from '../types/time';
import { addDays, dayAt, lengthOf } from './days';

export type CalendarUnit = 'month' | 'year';

// Date.parse is far quicker than moment's own parser.
export const momentOf = (day: Day) => moment.utc(Date.parse(day));

const dayOf = (date: moment.Moment) => dayAt(date.valueOf(), 0);

export const shift = (day: Day, count: number, unit: CalendarUnit) =>
  dayOf(momentOf(day).add(count, unit));

export const periodAround = (day: Day, unit: CalendarUnit): DayRange => ({
  firstDay: dayOf(momentOf(day).startOf(unit)),
  lastDay: dayOf(momentOf(day).endOf(unit)),
});

export const monthsFrom = (firstDay: Day, months: number): DayRange => ({
  firstDay,
  lastDay: addDays(shift(firstDay, months, 'month'), -1),
});

/** A range as long as the model: in months if that is whole months, or else in days. */
export const repeatFrom = (firstDay: Day, model: DayRange): DayRange => {
  const dayAfter = momentOf(addDays(model.lastDay, 1));
  const months = dayAfter.diff(momentOf(model.firstDay), 'months');
  return monthsFrom(model.firstDay, months).lastDay === model.lastDay
    ? monthsFrom(firstDay, months)
    : { firstDay, lastDay: addDays(firstDay, lengthOf(model) - 1) };
};
