/** Each policy's sections, as heading and text. */
export const POLICIES = {
  'Community rules': {
    'Post only what is yours':
      'List a home that you own, manage or live in, and sell only your own things, with your own photos. Brokers and brokerage are not allowed.',
    'No money before a visit':
      'Never ask for a token, a gate pass or any fee before someone has seen the place or the item. Never ask for an OTP or a PIN.',
    'Treat people fairly':
      'Do not shut anyone out by religion or caste. No abuse, threats, sexual content or spam.',
    'Report honestly':
      "Say only what you saw. Do not name people in safety reports or share anyone's private details.",
    'If rules are broken':
      'Moderators can take content down and suspend an account. You are always told why.',
  },
  'Privacy notice': {
    'What others see':
      'Your first name, photo, badge and the month that you joined. Never your phone number or surname. A home is placed only to about 500 m.',
    'Your documents':
      'Only our moderators can open your ID, selfie and property papers, and each view is logged. We store no ID number.',
    'Your chats': 'Moderators read a chat only when one of its two members reports it.',
    'Automatic checks':
      'Software reads what you publish to find scams and abuse. A person decides anything that it doubts.',
    'Your location': 'We use it only when you ask us to find your area, and do not keep it.',
  },
};
