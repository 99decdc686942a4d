const UNDER_TWENTY =
  'Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen';
const ONES = UNDER_TWENTY.split(' ');
const TENS = 'Zero Ten Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const PLACES = Object.entries({ Crore: 1e7, Lakh: 1e5, Thousand: 1e3, Hundred: 100 });

/** A whole number as it is said in India: 150000 → "One Lakh Fifty Thousand". */
export const numberInWords = (number) => {
  if (number < 20) return ONES[number];
  if (number < 100) {
    return TENS[Math.floor(number / 10)] + (number % 10 ? `-${ONES[number % 10]}` : '');
  }
  const [place, size] = PLACES.find(([, each]) => number >= each);
  const rest = number % size ? ` ${numberInWords(number % size)}` : '';
  return `${numberInWords(Math.floor(number / size))} ${place}${rest}`;
};

export const rupeesInWords = (amount) => `Rupees ${numberInWords(amount)} only`;
