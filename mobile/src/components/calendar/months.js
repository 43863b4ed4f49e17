import { eachDay, formatDayLong, shiftDay } from '../../utils/days';

// A month is a `YYYY-MM` string.
export const monthOf = (day) => day.slice(0, 7);

export const firstDayOf = (month) => `${month}-01`;

export const nextMonth = (month) => monthOf(shiftDay(`${month}-28`, 4));

export const previousMonth = (month) =>
  monthOf(shiftDay(firstDayOf(month), -1));

export const daysOf = (month) =>
  eachDay(firstDayOf(month), shiftDay(firstDayOf(nextMonth(month)), -1));

/** "October 2027" */
export const monthTitle = (month) =>
  formatDayLong(firstDayOf(month)).split(' ').slice(2).join(' ');
