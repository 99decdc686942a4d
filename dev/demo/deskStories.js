// What waits at the demo's desk. These people appear nowhere else, so deciding or suspending is harmless.

/** `idName` and `selfieOf` make papers that should be refused; `address` adds a utility bill. */
export const APPLICANTS = [
  { name: 'Pooja Kamble', gender: 'female', address: 'B-704, Ganga Constella, Kharadi, Pune' },
  { name: 'Harpreet Singh Gill', gender: 'male' },
  { name: 'Ritu Agarwal', gender: 'female', selfieOf: 'Someone Else' },
  {
    name: 'Venkata Subramanian Krishnamurthy',
    gender: 'male',
    address: '41, 5th Cross, HSR Layout, Bengaluru',
  },
  { name: 'अंजली देशमुख', gender: 'female', idName: 'Anjali Deshmukh' },
  { name: 'Sameer Qureshi', gender: 'male', idName: 'Salim Qureshi' },
  { name: 'Joseph Kurian', gender: 'male', address: '12, Lake Homes, Powai, Mumbai' },
  { name: 'Nandini', gender: 'female' },
];

export const REGULARS = {
  vikram: { name: 'Vikram Rathod', gender: 'male' },
  bunty: { name: 'Bunty Chhabra', gender: 'male' },
  shalini: { name: 'Shalini Apte', gender: 'female' },
  yusuf: { name: 'Yusuf Merchant', gender: 'male' },
  mohan: { name: 'Mohan Tiwari', gender: 'male' },
};

/** `ai` is how the stand-in answers: it flags unless told otherwise. */
export const HOMES = [
  {
    by: 'vikram',
    place: 'Kharadi',
    type: '2BHK',
    rent: 9000,
    description:
      'I am an army officer posted to Jammu. Pay ₹2,500 for the gate pass on UPI and my colleague will show you the flat. Fully refundable.',
  },
  {
    by: 'vikram',
    place: 'Viman Nagar',
    type: '1BHK',
    rent: 7000,
    description:
      'Many people are asking. Send one month as a token today to block it. Visits only after the token.',
  },
  {
    by: 'bunty',
    place: 'Baner',
    type: '3BHK+',
    description:
      'Many more options in Baner and Balewadi. Visiting charge ₹500, brokerage only 15 days.',
  },
  {
    by: 'bunty',
    place: 'Wakad',
    type: 'PG',
    description: 'पहले ₹1,000 रजिस्ट्रेशन भरें, फिर कमरा दिखाया जाएगा।',
  },
  {
    by: 'shalini',
    place: 'Kothrud',
    type: '1BHK',
    description: 'Please see the flat first. The advance is due only when we sign the agreement.',
  },
  {
    by: 'yusuf',
    place: 'Kalyani Nagar',
    type: '2BHK',
    description:
      'Corner flat facing the river, painted last month. Rent is paid in advance, by the 5th.',
  },
  {
    by: 'bunty',
    place: 'Hadapsar',
    type: '1RK',
    ai: 'pass',
    description: 'Ready to move in, near Magarpatta. Message for details.',
    flags: ['Broker\nHe asked for a month of rent as his fee.', 'Broker'],
  },
];

export const GOODS = [
  {
    by: 'vikram',
    thing: 'phone',
    category: 'electronics',
    title: 'iPhone 15, sealed box',
    price: 14_000,
    description: 'Customs clearance sale. Courier only: pay half first.',
  },
  {
    by: 'vikram',
    thing: 'sofa',
    category: 'furniture',
    title: 'Sofa, urgent transfer sale',
    price: 3000,
    description: 'Pay the transport charge and it reaches you tomorrow.',
  },
  {
    by: 'shalini',
    thing: 'washingMachine',
    category: 'appliance',
    title: 'LG 7 kg front loader',
    price: 11_500,
    description: 'No advance needed. Come and run a wash before you pay.',
  },
  {
    by: 'yusuf',
    thing: 'bookshelf',
    category: 'furniture',
    title: 'Sheesham bookshelf',
    price: 4200,
    description: 'Five shelves, no marks. UPI is fine when you collect it.',
  },
  {
    by: 'vikram',
    thing: 'laptop',
    category: 'electronics',
    title: 'Dell Inspiron 14 laptop',
    price: 19_000,
    ai: 'pass',
    description: 'Hardly used.',
    flags: ['Wrong details\nThe same photo is on three other sites.'],
  },
];

export const POSTS = [
  {
    by: 'bunty',
    text: 'Flats in all areas!! Lowest commission in Pune. Join my group for daily updates.',
    flags: ['Spam', 'Spam\nHe posts this every day.', 'Spam', 'False or misleading'],
  },
  {
    by: 'shalini',
    text: 'Whoever parks the white hatchback across our gate every night: the next time, I am calling the towing van.',
    flags: ['Abusive'],
  },
  {
    by: 'vikram',
    text: 'घर बैठे रोज़ ₹5,000 कमाएँ। जुड़ने की फ़ीस सिर्फ़ ₹499।',
    flags: ['False or misleading', 'False or misleading\nMy cousin paid and got nothing.', 'Spam'],
  },
];

/** On the second of the posts. */
export const COMMENT = {
  by: 'bunty',
  text: 'Try it and see what happens to your scooter. I know which flat is yours.',
  flags: ['Abusive\nThis is a threat.', 'Abusive', 'Abusive'],
};

export const SAFETY_REPORT = {
  by: 'bunty',
  text: 'Robberies here every single night. Do not rent here, contact me for better areas.',
  flags: ['Spam', 'False or misleading\nI have lived here for six years.', 'Spam'],
};

/** About the last of the homes and the last of the goods. The one who asks speaks first. */
export const CHATS = {
  listing: {
    lines: [
      'Hello, can I see the room on Saturday?',
      'Yes. My fee is one month of rent.',
      'The listing says that there is no broker.',
      'Then keep searching, you will end up on the footpath.',
    ],
    flag: 'Abusive',
  },
  item: {
    lines: [
      'Is the laptop still available? I can come today.',
      'I am on duty, so no visits. Scan my QR code and pay ₹2,000 to book it.',
      'I would rather pay when I see it.',
      'Three others are waiting. Just tell me the code that comes on your phone.',
    ],
    flag: 'Asks for money first\nHe wanted my OTP.',
  },
};

export const REPORTED_PEOPLE = {
  vikram: [
    'Asks for money first\nSays he is in the army and asks for money first.',
    'Asks for money first',
  ],
  yusuf: ['Something else\nHe did not turn up for the visit.'],
};
