import { ERASED_WITHIN_DAYS } from '../../../rules/privacy';

/** Each policy's sections, as heading and text. */
export const POLICIES = {
  'Community rules': {
    'Be yourself':
      'You must be 18 or over. Use your own number, name and documents, and keep one account.',
    'Post only what is yours':
      'List a home that you own, manage or live in, and sell only your own things, with your own photos. Brokers and brokerage are not allowed.',
    'Keep it true and lawful':
      'Give the real rent, deposit and condition, and take a listing down once it is let or sold. No stolen or illegal goods.',
    'No money before a visit':
      'Never ask for a token, a gate pass or any fee before someone has seen the place or the item. Never ask for an OTP or a PIN.',
    'Treat people fairly':
      'Do not shut anyone out by religion or caste. No abuse, threats, sexual content or spam.',
    'Report honestly':
      "Say only what you saw. Do not name people in safety reports or share anyone's private details.",
    'If rules are broken':
      'Moderators can take content down and suspend an account. You are always told why. Deleting an account and joining again lifts no suspension or block.',
  },
  'Privacy notice': {
    'What we keep, and why':
      'Your number, to sign you in. Your name, city and photo, for your profile. Whatever you post, save, send or draft, so that it is there when you come back.',
    'What others see':
      'Your first name, photo, badge and the month that you joined. Never your phone number or surname. A home is placed only to about 500 m. Safety and fraud reports never show who sent them.',
    'Your documents':
      'We use your ID, selfie and property papers only to verify you. Only our moderators can open them, and each view is logged. We store no ID number.',
    'Your chats':
      'Software checks messages for signs of a scam, to warn you. Moderators read a chat only when one of its two members reports it. Chats are not end-to-end encrypted.',
    'Automatic checks':
      'Software reads what you publish to find scams and abuse. A person decides anything that it doubts.',
    'Your location':
      'We use your position only when you ask us to find your area. We keep the area that you choose, and not the position.',
    'Who else handles it':
      'A text service gets your number, to send your code. A notification service gets your alerts. An AI model gets what you publish, and what you enter for an estimate or an agreement. Advertisers get nothing.',
    'How long we keep it': `Until you delete your account. It is then erased within ${ERASED_WITHIN_DAYS} days. The text of your messages, your safety reports and confirmed fraud entries stay, tied to nobody. If you are suspended, blocked or under a report, so does a scrambled form of your number.`,
    'Your rights':
      'From Profile you can correct your details, download your data, or withdraw your consent by deleting your account. If we do not settle a complaint, you can take it to the Data Protection Board of India.',
  },
};
