import * as z from 'zod';
import { uuid } from './fields.js';

export const MAX_SAVED = 500;
export const MAX_COMPARED = 3;

export const savedIdsReply = z.object({ ids: z.array(uuid) });
