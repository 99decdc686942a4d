import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { MINUTE } from '../../rules/time';

/** "5 Mar 2027", from a calendar date or a time. */
export const formatDate = (iso) => format(parseISO(iso), 'd MMM yyyy');

/** "5 Mar 2027, 4:30 pm". */
export const formatMoment = (time) => format(time, 'd MMM yyyy, h:mm aaa');

/** "Mar 2027", from "2027-03". */
export const formatMonth = (iso) => format(parseISO(iso), 'MMM yyyy');

/** YYYY-MM-DD from a Date's local fields. Its UTC fields are a day behind in India until 05:30. */
export const toCalendarDate = (date) => format(date, 'yyyy-MM-dd');

export const timeAgo = (iso, now = new Date()) =>
  now - parseISO(iso) < MINUTE
    ? 'just now'
    : formatDistanceStrict(parseISO(iso), now, { addSuffix: true, roundingMethod: 'floor' });

/** Positions are blurred by about 500 m, so nothing finer is claimed. */
export const formatDistance = (km) => (km < 1 ? 'under 1 km' : `${Math.round(km)} km`);
