// A Hindi verb is a stem and an ending, and the ending says who acts.
const ENDINGS = {
  any: [
    '- o e en ein iye iyega na ne ni te oge enge do dena dijiye',
    '- ो े ें िए िएगा ना ने नी ते ोगे ेंगे',
  ],
  afterVowel: [
    '- o e ye yein en iye iyega na ne ni te oge yenge yega do dena',
    '- ओ ए एं इए इएगा ना ने नी ते ओगे एंगे एगा',
  ],
};
const OWN_ENDINGS = {
  any: ['unga ungi ta ti u', 'ूंगा ूंगी ता ती ूं'],
  afterVowel: ['unga ungi ta ti u', 'ऊंगा ऊंगी ता ती ऊं'],
};

const inflected = (table, stems) =>
  stems
    .split(' ')
    .flatMap((stem) => {
      const [latin, devanagari] = /a$|ा$/.test(stem) ? table.afterVowel : table.any;
      const endings = (/^[a-z]/.test(stem) ? latin : devanagari).split(' ');
      return endings.map((ending) => stem + ending.replace('-', ''));
    })
    .join('/');

/** The forms in which the speaker acts, as a vocabulary's choice: "bhejunga/bhejta/…". */
export const ownForms = (stems) => inflected(OWN_ENDINGS, stems);

/** Every form but the past. */
export const forms = (stems) => `${inflected(ENDINGS, stems)}/${ownForms(stems)}`;

export const DOING = 'kar kr karwa kara कर करवा करा';
export const SENDING = 'bhej bhj bhijwa daal dal dalwa भेज भिजवा डाल डलवा';
export const TELLING = 'bata bta bol बता बोल';

/** What makes a verb of a noun: "payment karo". */
export const DO = `${forms(DOING)}/karke/karna/karlo/करके/kijiye/kijie/kijiyega/कीजिए/कीजिएगा`;
