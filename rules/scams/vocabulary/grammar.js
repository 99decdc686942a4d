/** Words that say who acts, in what order, and whether it is meant. */
export const GRAMMAR = {
  // English denies what follows; Hindi mostly denies what came before.
  not: `no not never dont doesnt didnt wont cant cannot shouldnt isnt arent neednt nobody noone
    unable refuse avoid nothing zero dnt nt neither nor no_one do_not`,
  notThat: `not/isnt/arent_possible/allowed/permitted/required/needed/necessary impossible nahi
    nahin nhi nai nahee mat mt नहीं नही मत न na_de/dena/kare/karein/karna/bheje/bhejna/bataye
    ना_दें/दे/करें/भेजें/बताएं`,
  pause: `but so just however because otherwise else or_else then until till unless before without
    lekin magar bas warna varna nahi_to/toh kyunki isliye phir fir tabhi लेकिन मगर बस वरना नहीं_तो
    क्योंकि इसलिए फिर तभी only_after/if/when/once no_problem/issue/worries dont_worry
    tension/chinta_mat`,
  self: `i ill im iam ive id_like we well let_me lemme`,
  will: `will would he she they`,
  you: `you u youll your ur aap ap aapko apko tum आप आपको please pls plz kindly`,
  selfAfter: `dunga dungi denge dege raha rha rahi rhi diya di diye deta deti dete hu hun hoon
    karunga karungi karta karenge sakta sakti chuka liya दूंगा दूंगी देंगे रहा रही दिया दिए देता
    देती हूं करूंगा करूंगी करता करेंगे सकता सकती`,
  enquiry: `do/should/must/will/would_i/we is/are_there how_much why_should/would/do
    do_you_charge/take kitna kitne kitni kyu kyun कितना कितने कितनी क्यों`,
  warning: `scam scams scammer scammers scammed fraud frauds fraudster fraudsters beware cheated
    cheaters conman phishing red_flag be_careful/alert/aware watch_out savdhan saavdhan satark thag
    thagi dhokhadhadi jhansa farzi सावधान सतर्क ठग ठगी धोखाधड़ी झांसा फ्रॉड फर्जी स्कैम
    if_anyone/someone/somebody/anybody/they
    anyone/people_who_say/says/ask/asks/claim/claims/want/wants/demand/demands agar_koi अगर_कोई
    he/she/they/someone/somebody/guy/caller/broker_asked/wanted/demanded/tried someone_called
    blocked_him/her/them maang/mang_raha/rha/rahe मांग_रहा/रहे koi_bole/kahe/mange/maange
    कोई_कहे/बोले/मांगे`,

  first: `first 1st firstly upfront beforehand pehle pahle phle pehele pahile पहले`,
  then: `then later afterwards afterward after_that phir fir tabhi tab uske_baad/bad
    baad/bad_me/mein/mai फिर तभी तब उसके_बाद बाद_में`,
  before: `before b4 befor prior ahead_of`,
  after: `on_receipt_of after aftr once when if upon as_soon_as only_after/if/when/once subject_to`,
  until: `without until till unless jab_tak जब_तक bina bagair बिना बगैर`,
  // Hindi puts these after the thing that they speak of.
  beforeThat: `se/ke/k_pehle/pahle/phle/pehele से/के_पहले`,
  afterThat: `ke/k_baad/bad hote/milte/aate/karte/krte_hi hone/milne/aane_par/pe के_बाद
    होते/मिलते/आते/करते_ही होने/मिलने_पर`,
  withoutThat: `ke/k_bina/bagair diye/bheje/kiye_bina के/दिए_बिना/बगैर`,
  inOrderTo: `to for towards`,
  forThat: `ke/k_liye/lie/liya hai/h/he/ho_to/toh के_लिए है/हो_तो`,

  urgent: `minutes within_an/one_hour now immediately urgently urgent asap today tonight quickly
    fast hurry right_away abhi turant jaldi fatafat aaj अभी तुरंत जल्दी आज फौरन`,
  threat: `otherwise or_else warna varna nahi_to/toh वरना नहीं_तो`,
  rivals: `chala_jayega/jaega चला_जाएगा will_go will_be_gone only_one/1_room/bed/flat/left
    last_room/bed/flat/chance nikal_jayega/jaega निकल_जाएगा
    many/other/several_people/parties/tenants/enquiries/clients/calls lot/lots_of_people
    another/other_party/family/person/tenant/buyer/client someone_else others high/huge_demand
    bahut/bohot/bahot/kai/kafi/aur_log kisi_aur/or aur/dusri_party बहुत/कई/और_लोग किसी_और
    दूसरी_पार्टी`,

  // Phrases in which a word of the vocabulary means something else.
  nothing: `need/needs_to_know/arrange/check/discuss/ask/withdraw
    returned/returning/back_from_abroad/london/dubai/canada/uk/usa/australia/singapore/germany
    give_me_a/some/one/two_minute/min/sec/second/moment/day/days/time do_it/the/a/this/you/u
    ask/asks_you_to will_ask_you_to see_you/u/ya/if/about/how/what let_me_see lets_see i_see
    see/check_the/my/more_photos/pics/video/payment/message/bill
    photo/photos/pic/pics/video/reading/message_dekh/dekho/dekhke/dekhkar फोटो/वीडियो_देख/देखकर/देखो
    first/1st_floor/time on/from/by_the_1st/first pehle_wale/wala/se thanks_in_advance
    day/days/week/know/inform/me_in_advance
    major_repair/repairs/issue/issues/problem/road/roads/hospitals/offices/companies/it/bus/cards/brands/concern/work/damage/scratches
    pin/area/postal/zip/ifsc/dress/promo/coupon_code पिन_कोड location/map/maps/3/2/three/two_pin
    pin_location pin_the/your_location drop_a_pin wifi_password/code wifi_ka_password
    posted_the/a/an/it/this/my/photos keep_me/you_posted pay_attention get_back/in/ready/it_done
    feel_free if_free when_free are/am/im_free why_havent/didnt/dont/not you_not
    send/give/tell/show/let/with/for/to_us metro/bus/train_pass address_proof
    lake/sea/garden/park/city/pool/hill/nice/good/great_view in_charge no_brokerage/broker/brokers
    zero_brokerage`,
};
