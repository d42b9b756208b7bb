import { format } from 'date-fns/format';

/** An ISO time as the day it falls on for the student, such as "6 January 2027". */
export function formatDay(time: string): string {
  return format(new Date(time), 'd MMMM yyyy');
}
