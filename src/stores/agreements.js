import { dropDraft, readDraft, saveDraft, useDrafts } from './drafts';

/** Stands for the id of a draft that has been generated and never saved. */
export const NEW_DRAFT = 'draft';

// An agreement's unsaved `{fields, body}` stays on the device, so that a restart loses nothing.
const keyOf = (id) => `agreement/${id}`;

export const useUnsaved = (id) => useDrafts(({ forms }) => forms[keyOf(id)]);
export const readUnsaved = (id) => readDraft(keyOf(id));
export const keepUnsaved = (id, changes) => saveDraft(keyOf(id), changes);
export const dropUnsaved = (id) => dropDraft(keyOf(id));
