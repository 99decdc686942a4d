/** Ready-made wording, at most nine of each: a digit picks one. All but `summary` address the person. */
export const REASONS = {
  kyc: [
    'We could not read your ID. Retake it in good light, with all four corners showing.',
    'Your selfie does not match the photo on your ID.',
    'The name on your ID differs from the name that you gave.',
    'Your Aadhaar number is showing. Send a masked Aadhaar, or another ID.',
    'Your property document must show your name and the address.',
  ],
  propertyCheck: [
    "The address on the document is not this listing's street address.",
    "The document is not in your name. Add the owner's authorisation letter.",
    'We could not read the document. Retake it in good light, with the whole page showing.',
    'The bill is too old. Send one from the last three months.',
  ],
  listing: [
    'Do not ask for money before a visit.',
    'Pakka is for owners and flatmates. Brokers and brokerage are not allowed.',
    'A home cannot be refused by religion or caste. Remove that condition.',
    'The photos must be your own, and of this home.',
    'The rent or the details are misleading.',
    'It names a phone number or UPI ID that has been used in a fraud.',
  ],
  item: [
    'Do not ask for payment before the buyer has seen the item.',
    'This cannot be sold on Pakka.',
    'The photos must be your own, and of this item.',
    'The price or the condition is misleading.',
    'It names a phone number or UPI ID that has been used in a fraud.',
  ],
  words: [
    'It is advertising or spam.',
    'It abuses or threatens someone.',
    "It shares another person's private details.",
    'It attacks people for their religion, caste or origin.',
    'It is false or misleading.',
  ],
  conduct: [
    'Do not ask anyone for money, a code or a QR scan before a visit.',
    'Abuse and harassment are not allowed on Pakka.',
    'Do not send advertising or offer brokerage.',
    'Use your own name and photo.',
  ],
  fraudReport: [
    'The evidence does not show this number or UPI ID. Send a screenshot that does.',
    'We need their phone number or UPI ID, and evidence.',
    'This reads as a disagreement, not a fraud.',
    'You have already reported this.',
  ],
  summary: [
    'Took a token amount for a home, then stopped replying.',
    'Posed as the owner of a home, and asked for a deposit.',
    'Charged a visiting or gate-pass fee for a home that was never shown.',
    'Took payment for an item that was never handed over.',
  ],
  dispute: [
    'The number has changed hands since it was reported.',
    'Your evidence shows that the money was returned.',
    'On a second look, the evidence does not support the entry.',
  ],
  suspend: [
    'You asked people for money under false pretences.',
    'You abused or harassed other people.',
    'You used documents that are not your own.',
    'You kept breaking the community rules after a warning.',
  ],
  restore: [
    'We looked again, and the suspension was a mistake. We are sorry.',
    'Your suspension is over. Please keep to the community rules.',
  ],
};
