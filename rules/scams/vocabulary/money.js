import { DO, SENDING, forms } from './verbs.js';

const APPS = 'gpay/paytm/phonepe/phonepay/googlepay/upi/फोनपे/पेटीएम/गूगलपे/यूपीआई';

/** Words for money, and for moving it. */
export const MONEY = {
  pay: `pay pays paying payable transfer transferring trf remit wire be/is/are_paid western_union
    jama ${forms('bhar भर')} जमा भुगतान ट्रांसफर पे_${DO} make/do/complete/clear_payment
    make/do/complete/clear_the/a/online/advance/full_payment
    to/you/u/kindly/please/pls/just/must/first_deposit deposit_the/it/half/some/to/in/into
    ${APPS}_me you/can/please/kindly_cover shell_out put_down देय`,
  // These speak of paying only when money is named beside them.
  send: `send sending snd give giving put submit clear drop ${APPS} google_pay ${forms(SENDING)}
    bhejde de do dena dene deni doge dijiye dijie dedo dekar दे दो दें देना देने देनी दोगे दीजिए
    देकर dega देगा complete cover dijiyega दीजिएगा please/pls/kindly_move`,
  need: `wants take takes padega padenge padegi lagte पड़ेगा पड़ेंगे पड़ेगी लगते need needs needed
    needful require required requires must compulsory mandatory collected chahiye chaiye lagega
    lagenge lagti lagegi zarurat jarurat zaroorat जरूरत आवश्यकता lagta zaruri jaruri zaroori चाहिए
    लगेगा लगेंगे लगेगी लगता लगती जरूरी अनिवार्य leti leta lete लेती लेता लेते lega लेगा`,
  money: `money amount amounts amt payment pymt funds rs inr rupees rupee ₹ paisa paise pese pesa
    rupay rupaye rupaya rupya rakam hazar hazaar thousand lakh पैसा पैसे रुपए रुपया रु रकम राशि
    हजार पेमेंट अमाउंट sau hundred सौ bucks`,
  advance: `advance adv advans token tokan tokken deposit upfront prebooking
    booking/blocking/holding/reservation/security/confirmation/commitment/earnest/caution_amount/money/fee/fees/charge/charges/amt
    security_pehle/dena/deni half_payment/amount bayana byana peshgi एडवांस टोकन बयाना पेशगी
    अग्रिम डिपॉजिट डिपोजिट सिक्योरिटी बुकिंग_अमाउंट/राशि make/do_advance_payment
    aadha/adha/aadhe/आधा/आधे/आधी_payment/paisa/paise/पेमेंट/पैसा/पैसे/रकम up_front prepay
    prepayment prepaid pre_payment/paid down/part/partial/initial_payment half_now signing_amount
    bayane बयाने`,
  fee: `fee fees fis charge charges charj chrg chrgs cost costs shulk kharcha gst tax insurance
    फीस शुल्क चार्ज खर्चा खर्च जीएसटी इंश्योरेंस बीमा टैक्स`,
  refund: `refund refunded cashback reward prize return returned reversed
    get/send/come/comes/money/it_back wapas vapas wapis lauta रिफंड वापस लौटा कैशबैक इनाम रिटर्न
    reversal reverse reimbursed`,
  doubled: `double dugna both dono दोगुना दुगना डबल दोनों`,
  balance: `balance remaining rest baki baaki बाकी old previous pichla pichle purana पिछला पिछले
    hisab हिसाब`,
  paid: `paid`,
  free: `free muft मुफ्त फ्री निशुल्क निःशुल्क pay/costs/cost/charge_nothing
    cost/costs_you_nothing`,
  wallet: `${APPS} google_pay phone_pe bhim account/bank_number/details/detail/no गूगल/फोन_पे
    online ऑनलाइन this/is/isi_number/account इस/इसी_नंबर`,
  rent: `under upto max har_mahine हर_महीने rent kiraya kiraye bhada budget price monthly
    per_month/night/head/hour/day a/every_month pm mahina किराया किराए रेंट महीना this/last_months
    is/agle/pichle_mahine इस/अगले/पिछले_महीने`,
  details: `details detail figure breakup terms info information photo photos pics video
    screenshot proof फोटो वीडियो स्क्रीनशॉट`,
  dues: `laundry food meals mess my/our/his/her_deposit owe owed bill bills electricity
    maintenance wifi internet gas parking cleaning repair repairs receipt meter dues tds cheque
    groceries split milk your/ur_share hissa maid cook bijli pani doodh बिल बिजली पानी मेंटेनेंस
    दूध हिस्सा udhar lend loan उधार सफाई safai cylinder सिलेंडर splitwise paint cleaner kamwali
    bai कामवाली sticker late_fee auto/ऑटो_ka/का/wala/वाला`,

  receive: `receive receiving recieve recieving recive get gets getting claim redeem collect
    accept reach reaches added release comes will_come land transferred be/is_yours
    le_lo/lijiye/lena lelo ले_लो/लीजिए/लें
    aa/a/mil/pahunch_jayega/jayenge/jaega/jaenge/jayegi/jyega/jayga/jaye aajayega aajayenge aayega
    aayenge ayega ayenge aaega aaenge aayegi milega milenge milegi lene pane paane
    आ/मिल/पहुंच_जाएगा/जाएंगे/जाएगी आएगा आएंगे आएगी मिलेगा मिलेंगे मिलेगी पाने लेने प्राप्त रिसीव
    complete_it take_your/ur releases`,
  credit: `credit credited crediting deposited refunded reflect
    in/into/to_your/ur_account/bank/ac/acc/wallet aapke/apke/tumhare_account/khate/bank
    account/khate_me/mein/mai_aa/aayega/aayenge/ayega/ayenge खाते/अकाउंट_में_आ/आएगा/आएंगे जमा_हो
    jama_ho transferred/sent/comes/come_to_you आपके_खाते/अकाउंट/बैंक क्रेडिट जुड़ेंगे जुड़ judenge
    add/added_to/in_your/ur not/wont_debit/deduct not/wont_be_debited/deducted
    katega/katenge/कटेगा/कटेंगे_nahi/nhi/नहीं receiving_qr/code/barcode/scanner will_come_to_you/u
    aapke/apke_khata आपके_खाता get_paid`,
};
