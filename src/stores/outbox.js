import { create } from 'zustand';
import { outboxIn } from '../utils/outbox';
import { createDeviceStore } from './device';

/** Messages that the server has not stored yet. */
export const useOutbox = createDeviceStore('outbox', { entries: [] });

export const outbox = outboxIn(useOutbox);

/** How much of the photo that is being uploaded has gone, from 0 to 1, by its clientId. */
export const useUploadProgress = create(() => ({}));
