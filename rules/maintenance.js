import * as z from 'zod';
import { personReply } from './accounts.js';
import { choice, id, oneOf, optional, paragraph, timestamp, uploads, uuid } from './fields.js';
import { roleQuery, ROLES } from './properties.js';
import { DAY, shifted } from './time.js';

export const CATEGORIES = {
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  appliance: 'Appliance',
  structural: 'Structural',
  pest: 'Pest control',
  other: 'Other',
};
/** From the least to the most pressing. */
export const URGENCIES = { low: 'Low', medium: 'Medium', high: 'High', emergency: 'Emergency' };
export const STATUSES = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};
export const STAGES = { ongoing: 'Ongoing', done: 'Done' };

export const MAX_REQUEST_PHOTOS = 10;
export const REOPEN_DAYS = 7;
export const BATCH_MINUTES = 15;

/** Every change of status. The server's answer and the app's buttons both come from here. */
export const MOVES = [
  { from: 'open', to: 'acknowledged', by: 'admin', label: 'Acknowledge' },
  { from: 'acknowledged', to: 'in_progress', by: 'admin', label: 'Start work' },
  { from: 'in_progress', to: 'resolved', by: 'admin', label: 'Mark resolved' },
  { from: 'resolved', to: 'open', by: 'tenant', label: 'Reopen', reopens: true },
  { from: 'resolved', to: 'closed', by: 'tenant', label: 'Close request' },
];

export const moveTo = (status) => MOVES.find(({ to }) => to === status);

/** The last moment at which a resolved request can be reopened. */
export const reopenDeadline = ({ resolvedAt }) => shifted(resolvedAt, REOPEN_DAYS * DAY);

/**
 * What stands in the way of a move, or null if nothing does. `request` is
 * `{status, resolvedAt, tenancyEnded}` with the `role` of whoever wants to move it.
 */
export const obstacleTo = (move, request, now) => {
  if (move.by !== request.role) return 'not_your_move';
  if (move.from !== request.status) return 'wrong_status';
  if (move.reopens && request.tenancyEnded) return 'tenancy_ended';
  if (move.reopens && now > reopenDeadline(request)) return 'too_late';
  return null;
};

export const nextStatuses = (request, now) =>
  MOVES.filter((move) => !obstacleTo(move, request, now)).map(({ to }) => to);

export const highestUrgency = (requests) =>
  Object.keys(URGENCIES).findLast((level) => requests.some(({ urgency }) => urgency === level));

const NO_HOME = 'Choose the home.';
export const requestInput = z.object({
  propertyId: z.string(NO_HOME).min(1, NO_HOME).pipe(id),
  category: choice(CATEGORIES, 'Choose the kind of problem.'),
  urgency: choice(URGENCIES, 'Choose how urgent it is.'),
  description: paragraph({ missing: 'Describe the problem.', max: 2000 }),
  photos: uploads({ max: MAX_REQUEST_PHOTOS }).default([]),
});

export const moveInput = z.object({
  status: choice(STATUSES, 'This is not a status.'),
  note: optional(paragraph({ max: 500 })),
});

export const requestQuery = roleQuery.extend({
  propertyId: optional(id),
  stage: optional(choice(STAGES, 'Choose ongoing or done.')),
});

export const requestReply = z.object({
  id: uuid,
  propertyId: uuid.nullable(),
  address: z.string(),
  tenantId: uuid,
  tenant: personReply.nullable(),
  admin: personReply.nullable(),
  role: oneOf(ROLES).meta({ description: "The caller's side" }),
  tenancyEnded: z.boolean(),
  category: oneOf(CATEGORIES),
  urgency: oneOf(URGENCIES),
  description: z.string(),
  photos: z.array(z.string()),
  status: oneOf(STATUSES),
  nextStatuses: z.array(oneOf(STATUSES)).meta({ description: 'What the caller may set just now' }),
  resolvedAt: timestamp.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const requestWithTimelineReply = requestReply.extend({
  timeline: z.array(
    z.object({
      status: oneOf(STATUSES),
      by: oneOf(ROLES),
      note: z.string().nullable(),
      createdAt: timestamp,
    }),
  ),
});
