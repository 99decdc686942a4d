import { anyOf, createReader, quoteOf } from './wording.js';

const read = createReader({
  group: `hindu hindus hinduon muslim muslims muslimo muslimon moslem moslems muslman mohammedan
    mohammedans musalman musalmaan musalmano musalmanon christian christians catholic catholics isai
    sikh sikhs jain jains parsi parsis buddhist buddhists jew jews bohra bohras sunni sunnis shia
    shias sanatani brahmin brahmins brahman brahmans bramhin bramhins iyer iyers iyengar iyengars
    lingayat lingayats maratha marathas rajput rajputs kshatriya baniya bania jat jats dalit dalits
    harijan harijans sc obc sc_st savarna swarn minorities general/reserved/open_category
    upper/high/higher/lower/low/scheduled/backward/forward/general_caste/castes/cast
    same/our/own/other_caste/castes/cast/religion/religions/faith/faiths
    unchi/uchi/oonchi/neechi/nichi/chhoti/dusri/dusre/apni/apne/hamari/hamare_jati/jaati/jaat/dharm/dharam
    हिंदू हिन्दू हिंदु हिंदुओं हिन्दुओं मुस्लिम मुस्लिमों मुसलमान मुसलमानों ईसाई ईसाइयों सिख सिखों जैन
    ब्राह्मण ब्राह्मणों राजपूत बनिया दलित दलितों हरिजन सवर्ण सवर्णों सनातनी एससी ओबीसी
    ऊंची/उच्च/नीची/निचली/छोटी/अनुसूचित/दूसरी/दूसरे/अन्य/अपनी/अपने/हमारी/हमारे_जाति/जात/धर्म`,
  thing: `temple temples mandir derasar church mosque masjid gurudwara college school university
    hospital colony nagar road street lane chowk bank hall bhavan centre center mahal heights towers
    food foods meal meals thali cooking cuisine kitchen menu diet option options restaurant cafe
    khana bhojan tiffin newspaper festival festivals wedding calendar god gods idol idols books owner
    ritual rituals prayer prayers puja pooja
    मंदिर कॉलेज स्कूल कॉलोनी नगर अस्पताल धर्मशाला भोजन खाना थाली`,
  title: 'mr mrs ms dr shri call contact near opposite behind am im श्री',
  only: 'only strictly exclusively reserved restricted sirf keval kewal सिर्फ केवल फक्त',
  alone: 'hi ही',
  wanted: `prefer prefers preferred prefered preferable preferably preference priority wanted required
    looking_for must/should_be chahiye chaiye prathmikta चाहिए प्राथमिकता वरीयता`,
  for: 'for',
  theirs: 'ke_liye के_लिए हेतु',
  no: 'no not dont doesnt wont cannot cant never nahi nahin nhi na mat नहीं नही न ना मत',
  barred: `excuse except avoid prohibited banned barred unwelcome stay/keep_away mana chhodkar
    not_allowed/accepted/entertained/welcome/permitted need_not
    chodkar door_rahe/rahein मना वर्जित निषेध छोड़कर दूर_रहें क्षमा`,
  open: `all any every everyone anyone irrespective regardless alike also too not_only/just bar problem
    issue issues restriction restrictions discrimination discriminate matter objection no_preference
    not_restricted sab sabhi sabka bhedbhav bhed farak fark dikkat सब सभी सबका भेदभाव भेद फर्क दिक्कत पाबंदी`,
  word: 'ideal/good/convenient/perfect/great_for',
  others: 'bachelor bachelors pets dogs smokers students foreigners non_veg/vegetarians बैचलर',
  or: 'or and nor ya aur या और',
  filler: `to a an the of from is are be will would we it this please pls kindly strict given give rent
    rented renting let allow allowed accept available open entry family families tenant tenants people
    person persons community caste religion couple couples girl girls boy boys men women ladies male
    female working married small decent good pure veg vegetarian vegetarians non flat house home room
    gujarati marwari marathi maharashtrian punjabi sindhi bengali tamil telugu kannada malayali
    kerala goan north south indian
    ko ke ki ka log logo logon parivar pariwar wale walo walon ghar makan kamra kiraye kirayedar par pe
    shakahari को के की का लोग लोगों परिवार परिवारों वाले वालों घर मकान कमरा फ्लैट किराए किराएदार पर शाकाहारी
    शुद्ध समाज समुदाय जाति धर्म कृपया sampark संपर्क अनुमति`,
});

const GROUPS = '(group (or |comma )?){0,5}group ';

const EXCLUSION = {
  harmless: anyOf(
    // "Jain temple", "Jain food only", "call Mr Jain only"
    'group thing (for group )?',
    'title (word )?group ',
    // "Hindu or Muslim no bar", "not only for Hindus"
    `${GROUPS}(no )?(word )?open `,
    `for ${GROUPS}(or |comma )open `,
    `open (for )?${GROUPS}(?!no |barred |only )`,
  ),
  telling: anyOf(
    '(only|wanted|no|barred|for) (others (or )?)?group ',
    '(only|wanted) dash group ',
    'group (others )?(only|alone|wanted|theirs|barred) ',
    // "Muslims and bachelors not allowed", but not "we are Jains and no smoking please"
    'group ((or )?others )?(title |dash )?(barred |no (?!others |word word word ))',
    'group comma (word )?no title ',
    // "No bachelors, Muslims or pets"
    'no ((others|word) (comma |or ){1,2}){1,4}group (or |comma |$)',
  ),
};

/** The sentence that shuts people out, or picks them, by religion or caste, if any does. */
export const exclusionIn = (text) => quoteOf(read(text), EXCLUSION);
