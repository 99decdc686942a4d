/** Words for money, and for moving it. */
export const MONEY = {
  pay: `pay paying payable transfer trf remit wire be/is/are_paid western_union jama bharo bharna
    bhariye bhar जमा भुगतान भरें भरो भरना ट्रांसफर पे_करें/करो/कर/कीजिए
    make/do/complete/clear_payment make/do/complete/clear_the/a/online/advance/full_payment
    payment/gpay/paytm/phonepe/upi/online/advance/deposit/token_karo/kro/kar/kr/kare/karein/kijiye/kariye/karna/krna/kardo/karwao/karenge/karunga/karungi/karta
    पेमेंट/फोनपे/पेटीएम/ऑनलाइन/एडवांस_करो/कर/करें/कीजिए/करना
    to/you/u/kindly/please/pls/just/must/first_deposit deposit_the/it/half/some/to/in/into
    gpay/paytm/phonepe_me`,
  // These speak of paying only when money is named beside them.
  send: `send sending snd give giving put submit gpay paytm phonepe google_pay phone_pe bhej bhejo
    bhejiye bhejna bhejne bheje bhejein bhejdo bhejde bhjo bhj bhijwa de do dena dene deni dijiye
    dijie dedo daal dal dalo daalo daliye dalna dalte dalta dalwa भेज भेजो भेजिए भेजें भेजना भेजने
    भिजवा दे दो दें देना देने देनी दीजिए डाल डालो डालिए डालें डालना डालता`,
  need: `wants padega padenge padegi lagte पड़ेगा पड़ेंगे पड़ेगी लगते need needs needed require
    required requires must compulsory mandatory collect collected chahiye chaiye lagega lagenge
    lagegi zarurat jarurat zaroorat जरूरत lagta zaruri jaruri zaroori चाहिए लगेगा लगेंगे लगेगी लगता
    जरूरी अनिवार्य`,
  money: `money amount amounts amt payment funds rs inr rupees rupee ₹ paisa paise pese pesa rupay
    rupaye rupaya rupya rakam hazar hazaar thousand पैसा पैसे रुपए रुपया रु रकम राशि हजार पेमेंट
    अमाउंट`,
  advance: `advance adv advans token tokan tokken deposit upfront
    booking/blocking/holding/reservation/security/confirmation/commitment/earnest_amount/money/fee/fees/charge/charges/amt
    the_security security_pehle/dena/deni/jama/bhej/bhejo/do half_payment bayana byana peshgi एडवांस
    टोकन बयाना पेशगी अग्रिम डिपॉजिट डिपोजिट सिक्योरिटी बुकिंग_अमाउंट/राशि
    advance/deposit/token_karo/kro/kar/kr/kijiye/kardo एडवांस_करो/कर/करें/कीजिए
    make/do_advance_payment`,
  fee: `fee fees charge charges chrg chrgs cost costs shulk फीस शुल्क चार्ज`,
  refundable: `refundable adjustable रिफंडेबल`,
  refund: `refund refunded cashback reward prize wapas vapas रिफंड वापस कैशबैक इनाम`,
  free: `free muft मुफ्त फ्री निशुल्क निःशुल्क`,
  wallet: `gpay paytm phonepe google_pay phone_pe upi bhim account/bank_number/details/detail/no
    गूगल_पे फोनपे पेटीएम यूपीआई`,
  rent: `under below upto max tak तक har_mahine हर_महीने rent kiraya kiraye bhada budget price
    monthly per_month/night/head/hour a_month pm mahina किराया किराए रेंट महीना`,
  details: `details detail figure breakup terms info information`,
  dues: `laundry food meals my/our/his/her_deposit owe owed bill bills electricity maintenance wifi
    internet gas parking painting cleaning repair repairs receipt meter dues tds cheque groceries
    milk your_share maid cook bijli pani बिल बिजली पानी मेंटेनेंस`,

  receive: `receive receiving recieve recieving recive get getting claim redeem to_collect accept
    reach reaches added release come comes land transferred be/is_yours le_lo/lijiye/lena
    ले_लो/लीजिए/लें aa/a/mil/pahunch_jayega/jayenge/jaega/jaenge/jayegi/jyega/jayga/jaye aayega
    aayenge ayega ayenge aaega aaenge aayegi milega milenge milegi lene pane paane
    आ/मिल/पहुंच_जाएगा/जाएंगे/जाएगी आएगा आएंगे आएगी मिलेगा मिलेंगे मिलेगी पाने लेने प्राप्त रिसीव`,
  credit: `credit credited crediting deposited refunded reflect
    in/into/to_your/ur_account/bank/ac/acc/wallet aapke/apke/tumhare_account/khate/bank
    account/khate_me/mein/mai_aa/aayega/aayenge/ayega/ayenge खाते/अकाउंट_में_आ/आएगा/आएंगे जमा_हो
    jama_ho transferred/sent/comes/come_to_you आपके_खाते/अकाउंट/बैंक क्रेडिट`,
  scan: `scan scann scanning skan स्कैन स्केन`,
  qr: `qr qrcode qr/bar_code barcode scanner क्यूआर बारकोड स्कैनर क्यूआर_कोड`,
  paperwork: `id agreement document documents docs copy aadhar aadhaar pan passport form printer
    menu आधार एग्रीमेंट दस्तावेज कागज`,
  pin: `digit_pin pin mpin upi/atm/card/gpay/secret_pin upi_password पिन यूपीआई/एटीएम_पिन`,
  enter: `enter entering type typing put input key_in use confirm dal daal dalo daalo daliye daaliye
    dalna dalte dale dalein डाल डालो डालिए डालें डालना डालते दर्ज एंटर`,
  approve: `press/click/tap_ok/yes/confirm approve accept authorise authorize एक्सेप्ट अप्रूव
    स्वीकार`,
  request: `request req popup pop_up notification रिक्वेस्ट अनुरोध`,
  pressPay: `click/tap/press/hit_pay/proceed click/tap/press_on/the_pay/proceed
    pay_button/dabao/dabaiye/daba pay_pe/par_click/tap पे_दबाएं/दबाओ/बटन`,
  link: `link लिंक`,

  secret: `card_number/details/detail/no debit/credit/atm_card_front/photo/number/details कार्ड_नंबर
    sms/message_from_bank sms/message_from_your/the_bank otp 0tp otps o_t_p cvv
    one_time_password/code/pin/passcode verification/security/confirmation/login/sms/secret_code
    digit/digits/अंकों_code/pin/कोड digit/ank/अंकों/अंक_ka/का_code/कोड upi/atm/card/gpay/secret_pin
    mpin banking/netbanking/upi_password ओटीपी ओ_टी_पी सीवीवी यूपीआई/एटीएम_पिन वेरिफिकेशन_कोड`,
  code: `code digit digits कोड अंक अंकों डिजिट`,
  number: `number num नंबर your/ur/gpay/phone/mobile/aapke/apke/apna/account/card/whatsapp_no`,
  inbox: `sms message msg text texted mobile phone मैसेज एसएमएस मोबाइल फोन`,
  arrived: `triggered generated sent received recieved got came aaya aya aayi gaya gya bheja mila
    आया आई गया भेजा मिला`,
  tell: `let_me_know tell share forward provide read confirm paste reply screenshot type_it/here
    may/can_i_have/get/know batao bata bataiye bataye batayein batayiye batana batado btao bta bolo
    bol boliye बताओ बता बताइए बताएं बताना बोलो बोलिए शेयर साझा`,
  what: `what_is_it what whats wat kya please pls plz क्या`,
  mine: `your_own my_otp/pin/code yourself khud खुद`,
  doorstep: `delivery/courier_boy/guy/person/agent/wale/wala swiggy zomato amazon flipkart blinkit
    zepto porter uber ola rapido driver mygate cylinder door/gate/lock/entry_code डिलीवरी_वाले/बॉय`,
};
