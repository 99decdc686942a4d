import { createDeviceStore } from './device';

/** Half-filled forms by key, and the photo field that last opened the camera. */
export const useDrafts = createDeviceStore('drafts', { forms: {}, pickingFor: null });

export const readDraft = (key) => useDrafts.getState().forms[key];

export const saveDraft = (key, changes) =>
  useDrafts.setState(({ forms }) => ({
    forms: { ...forms, [key]: { ...forms[key], ...changes } },
  }));

export const dropDraft = (key) =>
  useDrafts.setState(({ forms: { [key]: dropped, ...forms } }) => ({ forms }));
