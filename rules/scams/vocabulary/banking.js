import { TELLING, forms } from './verbs.js';

const BANK_PIN = 'mpin upi/atm/card/gpay/phonepe/paytm/secret_pin upi_password यूपीआई/एटीएम_पिन';

/** Words for what lets money out of an account. */
export const BANKING = {
  scan: `scan scann scanning skan scen स्कैन स्केन`,
  qr: `qr qrcode qr/bar_code barcode scanner क्यूआर बारकोड स्कैनर क्यूआर/qr/बार_कोड
    receiving_qr/code/barcode/scanner`,
  paperwork: `agreement document documents docs copy aadhar aadhaar pan passport form printer menu
    आधार एग्रीमेंट दस्तावेज कागज आईडी your/my/an/photo/ur_id id_proof/card`,
  pin: `digit_pin pin passcode password पिन पासवर्ड ${BANK_PIN}`,
  enter: `enter entering type typing put input key_in punch fill use confirm
    ${forms('dal daal laga डाल लगा')} दर्ज एंटर verify validate authenticate`,
  approve: `press/click/tap_ok/yes/confirm approve accept authorise authorize एक्सेप्ट अप्रूव
    स्वीकार`,
  request: `request req popup pop_up notification mandate in_your/ur_app रिक्वेस्ट अनुरोध
    नोटिफिकेशन prompt collect_request payment_request pops_up`,
  pressPay: `click/tap/press/hit_pay/proceed click/tap/press_on/the_pay/proceed
    shows/says/showing_pay pay/proceed_button/dabao/dabaiye/daba/likha
    pay/proceed_pe/par_click/tap पे/pay_दबाएं/दबाओ/दबाइए/बटन पे/pay_पर_क्लिक
    pay/पे_ka/का/wala/वाला_button/बटन`,
  link: `link लिंक page url`,

  secret: `card_number/details/detail/no debit/credit/atm_card card_ka/ki_number/photo/detail
    कार्ड_नंबर एटीएम/डेबिट/क्रेडिट_कार्ड sms/message_from_bank sms/message_from_your/the_bank otp
    0tp otps o_t_p cvv one_time_password/code/pin/passcode
    verification/security/confirmation/login/sms/secret/whatsapp_code
    digit/digits/अंकों_code/pin/कोड digit/ank/अंकों/अंक/डिजिट_ka/का_code/कोड ${BANK_PIN}
    banking/netbanking/bank_password/login/user ओटीपी ओ_टी_पी सीवीवी वेरिफिकेशन_कोड anydesk
    teamviewer quicksupport screen_share/sharing स्क्रीन_शेयर any_desk rustdesk expiry_date
    एनीडेस्क your/ur/apni_screen card_photo/pic/front/photos/picture`,
  code: `code digit digits ank कोड अंक अंकों डिजिट`,
  number: `number numbers num नंबर
    your/ur/gpay/phone/mobile/aapke/apke/apna/account/card/whatsapp_no
    ka/kis/isi/mera/mere/my/contact_no`,
  inbox: `sms message msg text texted mobile phone मैसेज एसएमएस मोबाइल फोन phone_pe फोन_पे`,
  arrived: `triggered generated sent texted received recieved got came went landed has/have_come
    aaya aya aayi aaye gaya gya bheja mila आया आई आए गया भेजा मिला recvd rcvd
    just_got/received/recvd/sent/came aayela ayela`,
  tell: `let_me_know tell share forward provide read confirm paste reply revert dictate screenshot
    type_it/here may/can_i_have/get/know ${forms(`${TELLING} likh लिख`)} batayiye शेयर साझा
    फॉरवर्ड ${forms('suna सुना')} padh padhkar padhke पढ़कर पढ़ pass_me`,
  what: `what_is_it what whats wat kya please pls plz क्या`,
  mine: `your_own yourself khud खुद portal website at_your_end wahi वहीं`,
  // Those who rightly ask for a code.
  doorstep: `swiggy zomato amazon flipkart blinkit dunzo zepto porter uber ola rapido cab driver
    cylinder door/lock/lift_code डिलीवरी/गैस/कूरियर_वाले/बॉय/वाला सिलेंडर ड्राइवर
    delivery/courier/gas_boy/guy/person/agent/wale/wala/man delivery_partner
    code_for/of_the_door/lift/lock/main/wifi netflix hotstar gas_booking`,
  gate: `gate guard guards watchman security mygate nobrokerhood gate/entry_code गेट गार्ड चौकीदार
    सिक्योरिटी/security_वाले/गार्ड/wale/guard`,
};
