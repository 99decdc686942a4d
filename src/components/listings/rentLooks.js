// None is green: that colour is kept for what has been checked.
export const RENT_LOOKS = {
  far_below: { tone: 'caution', icon: 'alert-outline' },
  below: { tone: 'info', icon: 'arrow-down' },
  within: { tone: 'info', icon: 'scale-balance' },
  above: { tone: 'neutral', icon: 'arrow-up' },
};
