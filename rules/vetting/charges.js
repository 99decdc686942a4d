import { anyOf, createReader, quoteOf } from './wording.js';

const read = createReader({
  brokerage: `brokerage brokrage brokarage brokerege brokage brokery brokeri commission commision
    comission comision kamishan dalali dalaali दलाली ब्रोकरेज कमीशन कमिशन
    broker/brokers/agent/agents/agency/consultancy/consultant/consulting/finder/finders/dealer/facilitation_fee/fees/charge/charges
    my/our_fee/fees my/our_service_charge/charges/fee ब्रोकर/एजेंट/दलाल_फीस/शुल्क/चार्ज
    broker/agent/dalal_ki/ka_fee/fees/charge ब्रोकर/एजेंट/दलाल_की/का_फीस/शुल्क/चार्ज`,
  service: 'service_charge/charges/fee/fees सर्विस_चार्ज',
  token: `token bayana byana टोकन बयाना booking/blocking/holding_amount/advance/fee/charge/charges
    बुकिंग_राशि/अमाउंट`,
  advance: 'advance एडवांस अग्रिम पेशगी',
  reserve: `to/for_book/booking/block/reserve/hold/confirm book/block/hold_karne बुक/ब्लॉक_करने
    booking_ke_liye बुकिंग_के_लिए`,
  visit: `visit visiting see seeing seen viewing like inspection agreement signing sign dekh dekhne
    dekho dekhiye dekhkar pasand देख देखने देखें देखिए देखकर पसंद एग्रीमेंट`,
  after: 'after once first then if when at on baad phir par pe बाद फिर पर',
  no: `no not dont wont never without neither nor save saves saving avoid skip why forget tired stop
    free_of/from instead_of bina बिना नो`,
  none: `zero nil none free na waived not_applicable/required/charged/needed/payable n_a nahi nahin
    nhi nai mat bachao bachaye bachayein mukt नहीं नही मत ना न जीरो शून्य मुक्त फ्री बचाएं बचाइए`,
  due: `applicable applies apply extra payable required compulsory mandatory must charge charges
    charged chargeable pay paying paid send transfer take plus with negotiable nominal minimal low
    norms standard usual additional separate lagega lagegi lagta lagti dena deni dene lenge lunga lete alag
    bhejo bheje bhejein लगेगा लगेगी लगता लगती देना देनी देने देय लागू अलग लेंगे लेते भेजें भेजो`,
  number: 'one two half fifteen ek aadha adha aadhe एक आधा आधे पंद्रह',
  span: 'day days month months din mahina mahine दिन महीना महीने माह',
  rent: 'rent kiraya किराया',
  filler: `a an the any of is are will be to or and as only just rs inr k fee fees amount money hidden
    need have has you your on we i there kind equal equivalent per ka ki ke koi bhi hai sirf bilkul kuch ya
    का की के कोई भी है सिर्फ केवल बिल्कुल या रुपए रु`,
});

// "No brokerage", "save one month's brokerage", "brokerage: nil", "dalali dene ki zarurat nahi"
const denied = (charge) =>
  anyOf(
    `(no|none) ((due|number|span|rent|advance|token|brokerage) ){0,4}(${charge}) `,
    `(${charge}) (dash |comma )?(none |no (comma |$))`,
    `(${charge}) (due ){0,2}(word )?none (?!word )`,
    `(${charge}) (due ){1,2}none `,
  );

const asked = (charge) => [
  `(${charge}) (word |dash )?(number|span|due) `,
  `(due|number|span|span rent) (${charge}) `,
];

const BROKERAGE = {
  harmless: denied('brokerage|service'),
  telling: anyOf(...asked('brokerage'), 'service number span ', 'number span (rent )?service '),
};

/** The sentence that asks for brokerage, if any does. */
export const brokerageIn = (text) => quoteOf(read(text), BROKERAGE);

const BOOKING = {
  harmless: denied('token|advance'),
  telling: anyOf(
    ...asked('token'),
    'advance (\\w+ ){0,4}reserve (?!visit )',
    'reserve (\\w+ ){0,5}advance ',
  ),
};
const ONCE_SEEN = anyOf('after (word ){0,2}visit ', 'visit (word ){0,2}after ');
const MONEY = / (number|due) /;

/** The sentence that asks for money to hold the place. An advance that is the deposit is not that. */
export const bookingAdvanceIn = (text) =>
  quoteOf(
    read(text).filter(({ gist }) => MONEY.test(gist) && gist.search(ONCE_SEEN) < 0),
    BOOKING,
  );
