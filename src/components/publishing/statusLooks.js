const REFUSED = {
  tone: 'danger',
  icon: 'alert-circle-outline',
  advice: 'Edit it to send it again.',
};

/** How each state of a listing or an item is shown to its owner. */
export const STATUS_LOOKS = {
  draft: {
    tone: 'neutral',
    icon: 'file-edit-outline',
    advice: 'Only you can see it until you publish.',
  },
  pending_moderation: {
    tone: 'caution',
    icon: 'clock-outline',
    advice: 'We check everything before it goes live, and will tell you when it does.',
  },
  active: {
    tone: 'verified',
    icon: 'check-circle-outline',
    advice: 'People nearby can find it and write to you.',
  },
  paused: {
    tone: 'neutral',
    icon: 'pause-circle-outline',
    advice: 'Nobody can find it until you resume.',
  },
  sold: { tone: 'info', icon: 'tag-check-outline', advice: 'It is off the market.' },
  rejected: REFUSED,
  removed: REFUSED,
};
