export const CATEGORY_ICONS = {
  plumbing: 'water-pump',
  electrical: 'lightning-bolt-outline',
  appliance: 'washing-machine',
  structural: 'wall',
  pest: 'bug-outline',
  other: 'wrench-outline',
};

export const URGENCY_LOOKS = {
  low: { tone: 'neutral', icon: 'arrow-down', advice: 'It can wait a week or two.' },
  medium: { tone: 'neutral', icon: 'equal', advice: 'It should be fixed within a few days.' },
  high: {
    tone: 'caution',
    icon: 'arrow-up',
    advice: 'It needs someone today or tomorrow.',
  },
  emergency: { tone: 'danger', icon: 'alert', advice: 'Your landlord is alerted at once.' },
};

export const STATUS_LOOKS = {
  open: { tone: 'caution', icon: 'clock-outline' },
  acknowledged: { tone: 'info', icon: 'eye-outline' },
  in_progress: { tone: 'info', icon: 'hammer-wrench' },
  resolved: { tone: 'verified', icon: 'check' },
  closed: { tone: 'neutral', icon: 'check-all' },
};
