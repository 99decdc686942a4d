import { format } from 'date-fns/format';

/** "5 Mar 2027, 4:30 pm". */
export const formatMoment = (iso) => format(iso, 'd MMM yyyy, h:mm aaa');
