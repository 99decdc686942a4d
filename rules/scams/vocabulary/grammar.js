import { DO, DOING, SENDING, TELLING, ownForms } from './verbs.js';

const OTHERS = 'he/she/they/someone/somebody/guy/caller/broker/buyer/man/person/fellow/who';

const BUT_FIRST = `before_that but_first usse/uske/isse/par/pr/lekin/magar_pehle/pahle/phle उससे/उसके/पर/लेकिन/मगर_पहले`;

/** Words that say who acts, in what order, and whether it is meant. */
export const GRAMMAR = {
  // English denies what follows; Hindi mostly denies what came before.
  not: `no not never dont doesnt didnt wont cant cannot couldnt wouldnt shouldnt isnt arent neednt
    havent hasnt nobody noone unable refuse refused avoid nothing zero dnt nt neither nor no_one
    do_not skip no_point/use`,
  no: `no`,
  notThat: `not/isnt/arent_possible/allowed/permitted/required/needed/necessary
    not/wont_be_possible impossible nil nahi nahin nhi nai nahee nhin ni mat mt thodi mushkil नहीं
    नही मत न मुश्किल na_de/dena/kare/karein/karna/bheje/bhejna/bataye ना_दें/दे/करें/भेजें/बताएं
    kya_jarurat/zarurat क्या_जरूरत is/are_off`,
  pause: `but so however because since otherwise else or_else then until till unless before
    without lekin magar bas bs warna varna nahi/nhi_to/toh kyunki isliye phir fir tabhi tab लेकिन
    मगर बस वरना नहीं_तो क्योंकि इसलिए फिर तभी तब only_after/if/when/once
    no_problem/issue/worries/tension dont_worry tension/chinta_mat चिंता/टेंशन_मत ${BUT_FIRST}
    bina bagair बिना बगैर`,
  just: `just simply`,
  or: `or ya या`,

  self: `i ill im iam ive id_like we well let_me lemme id`,
  me: `me us here`,
  toMe: `mujhe muje mujhko mereko hume hame yaha yahan idhar मुझे हमें यहां`,
  will: `will would shall can could ill well id_like ready/happy/willing_to id`,
  they: `he she they`,
  thatOne: `wo woh vo usne वो वह वे उसने`,
  you: `you u youll aap ap aapko apko tum आप आपको तुम please pls plz kindly`,
  your: `your ur aapke apke aapka apka aapki apki apna apne tumhare आपके आपका आपकी अपना अपने`,
  helper: DO,
  andThen: `karke करके`,
  // "Dena hoga" states the terms; "de do" wants the money now.
  owing: `hoga hogi honge hota hoti payable be/is/are_paid होगा होगी होंगे होता होती देय dene देने`,
  selfAfter: `dunga dungi denge dege raha rha rahi rhi diya di diye deta deti dete hu hun hoon du
    doon karenge sakta sakti chuka liya kiya kia dia paunga paungi lunga lungi दूंगा दूंगी दूं
    देंगे रहा रही दिया दिए दी देता देती हूं करेंगे सकता सकती किया लिया लूंगा पाऊंगा
    ${ownForms(`${DOING} ${SENDING} ${TELLING}`)}`,
  enquiry: `do/should/must/will/would/can/shall_i/we are_there is_there_a/an/any how_much
    why_should/would/is do_you_charge/take kitna kitne kitni kyu kyun kyon कितना कितने कितनी क्यों
    hai/h/hoga/lagega/padega/hu/lagta/lagegi_kya है/होगा/लगेगा/पड़ेगा_क्या why_do/does
    do_people/they/owners/societies`,
  opensQuestion: `kya क्या does did`,
  warning: `scam scams scammer scammers scammed fraud frauds fraudster fraudsters beware cheated
    duped fake cheater cheaters cheats conman phishing trick trap suspicious fishy red_flag
    be_careful/alert/aware watch_out walk_away savdhan saavdhan satark thag thagi dhokhadhadi
    jhansa farzi सावधान सतर्क ठग ठगी धोखाधड़ी झांसा फ्रॉड फर्जी स्कैम
    if_anyone/someone/somebody/anybody/they
    anyone/people_who_say/says/ask/asks/claim/claims/want/wants/demand/demands
    anyone/people_asking/claiming/saying/posing agar_koi अगर_कोई
    ${OTHERS}_asked/wanted/demanded/tried/claimed/claiming/posing/pretending
    ${OTHERS}_is/was/were/kept/keeps_asking/demanding someone_called blocked/reported_him/her/them
    i_blocked/reported/lost maang/mang_raha/rha/rahe/rahi मांग_रहा/रहे/रही
    bol/keh_raha/rha/rahi_tha/thi बोल/कह_रहा/रही_था/थी usne_bola/kaha उसने_बोला/कहा koi_bole/kahe
    कोई_कहे/बोले mange/maange/bole/kahe_to/toh मांगे/कहे/बोले_तो ke/k_naam_pe/par_paise
    के_नाम_पर_पैसे bach_ke/k बच_के बचकर was/were/been/got_asked/told_to wary shady
    dhoka/धोखा_hai/है he/she/they_says/say/said/claims mana_kar_diya मना_कर_दिया maange maanga
    mange manga मांगे मांगा reported/reporting_you/this maangne/mangne_wale/walon/walo
    मांगने_वाले/वालों asked/asking/asks_me/us_for
    asked/asking/asks/told/telling/wants/wanted_me/us_to_pay/scan/send/share/transfer/enter
    saying/claiming_he/hes/she/shes/they someone/somebody_messaged/texted
    mujhse/मुझसे_bola/kaha/बोला/कहा illegal bad_idea unsafe risky not_something/happening no_way
    galat_hai गलत_है posing/pretending_as/to heads_up`,

  first: `first 1st firstly upfront beforehand pehle pahle phle pehele pahile pele पहले up_front
    ${BUT_FIRST}`,
  butFirst: BUT_FIRST,
  then: `then after_that only_then phir fir tabhi tbhi tab uske_baad/bad फिर तभी तब उसके_बाद
    after_only to/toh_hi तो_ही`,
  later: `later afterwards afterward baad/bad_me/mein/mai/m बाद_में`,
  before: `before b4 befor prior ahead_of`,
  after: `on_receipt_of on_receiving after aftr once when if upon as_soon_as
    only_after/if/when/once/on subject_to only_to/for_those/people only_for jab जब
    to/for_those/people_who`,
  until: `without until till unless jab_tak जब_तक bina bagair बिना बगैर w_o`,
  // Hindi puts these after the thing that they speak of.
  beforeThat: `se/ke/k_pehle/pahle/phle/pehele से/के_पहले`,
  afterThat: `ke/k_baad/bad hote/milte/aate/karte/krte_hi hone/milne/aane_par/pe
    aane_ke/k_baad/bad आने_के_बाद के_बाद होते/मिलते/आते/करते_ही होने/मिलने/आने_पर`,
  withoutThat: `ke/k_bina/bagair diye/bheje/kiye_bina के/दिए_बिना/बगैर`,
  inOrderTo: `to for towards`,
  forThat: `ke/k_liye/lie/liya hai/h/he/ho_to/toh के_लिए है/हो_तो hetu हेतु`,
  day: `tomorrow tmrw weekend next_week/month monday tuesday wednesday thursday friday saturday
    sunday evening morning anytime whenever kal parso shaam subah kabhi_bhi agle कल परसों शाम सुबह
    रविवार सोमवार शनिवार संडे अगले कभी_भी`,
  // What else a "before" or "after" may be about.
  errand: `call ring inform ping whatsapp bring carry sign decide discuss talk baat कॉल बात`,

  // Phrases in which a word of the vocabulary means something else.
  nothing: `need/needs_to_know/arrange/check/discuss/ask/withdraw
    returned/returning/back/bought/imported_from/in_abroad/london/dubai/canada/uk/usa/australia/singapore/germany
    give_me_a/some/one/two_minute/min/sec/second/moment/day/days/time/call do_it/the/a/this/you/u
    ask/asks_you_to will_ask_you_to see_you/u/ya/if/about/how/what let_me_see lets_see i_see
    see/check/seen/saw_the/my/more_photos/pics/pictures/video/payment/message/bill
    see/seen_photos/pics/video saw/seen/liked_your/ur/the_ad/post/listing
    photo/photos/pic/pics/video/reading/message/ad_dekh/dekho/dekhke/dekhkar/dekha
    फोटो/वीडियो_देख/देखकर/देखो app/it_is_showing
    first/1st_floor/time/month/months/owner/come/serve/week on/from/by_the_1st/first
    pehle_wale/wala/se thanks_in_advance day/days/week/hour/know/inform/me_in_advance
    major_repair/repairs/issue/issues/problem/road/roads/hospitals/offices/companies/it/bus/cards/brands/concern/work/damage/scratches/plus
    pin/area/postal/zip/ifsc/dress/promo/coupon/error_code पिन_कोड
    location/map/maps/3/2/three/two/charging_pin pin_location pin_the/your_location/address
    drop_a_pin wifi_password/code wifi_ka_password वाईफाई_का_पासवर्ड
    posted_the/a/an/it/this/my/photos keep_me/you_posted pay_attention get_in/ready get_it_done
    feel_free if_free when_free are/am/im_free why_havent/didnt/dont/not you_not
    metro/bus/train/parking_pass address_proof your/ur/email/office_address
    lake/sea/garden/park/city/pool/hill/nice/good/great_view in_charge full/single_charge
    no_brokerage/broker/brokers zero_brokerage do_mahine/din/saal/log/room/baje/minute/month
    दो_महीने/दिन/साल/लोग/कमरे/बजे/मिनट why_do_you_need/want/ask tv/match/movie_dekhne
    card/id/कार्ड/आईडी_dekh/dekho/देख/देखो hum/हम/aap/आप_dono/दोनों both_of/side/sides
    dono/दोनों_side/taraf/तरफ double_bed/door/sharing/room/occupancy/check youll/will_see_a/an/one
    show_you_the_bill/bills/receipt/papers transfer_fee/fees/clause/charges/orders/order
    ill/will_confirm tell_me_when/if/once let_me_know_when/if/once verify/identify_yourself
    you/u/i/we_reach code_word dekho/dekhiye_ji/bhai/sir/madam/yaar देखो/देखिए_जी/भाई/सर
    registration/agreement/parking/delivery/lift_slot/appointment i_trust_you
    and_confirm_once/after/me/here book_the/a/an/my_cab/auto/ticket/tickets/tempo/gas/porter
    ticket/cab/gas/टिकट/गैस_book/बुक a/new/the/bike_lock lock_in block_a/b/c/d
    see/show_your/ur/the/any/my_amount/money/payment/message/msg/charges/screenshot/call see_all
    show_me_the_screenshot/receipt/bill screenshot/receipt/bill/रसीद/बिल_dikha/दिखा major_part
    army_canteen_se by/accept_debit/credit_card/cards your/ur_phone/mobile_number cantt
    final/joint/exit/out_inspection show/showing_it_to_anyone/others/other/anybody stop_showing
    anyone/anybody/anything_else kisi/aur_ko_nahi/nhi_dikhaunga/dikhaungi/dikhayenge
    किसी/और_को_नहीं_दिखाऊंगा/दिखाऊंगी/दिखाएंगे`,
};
