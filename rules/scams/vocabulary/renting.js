import { forms } from './verbs.js';

const HOME = 'flat/house/room/place/property/apartment';

/** Words for seeing a home, and for the reasons that someone cannot be met. */
export const RENTING = {
  see: `walkthrough walk_through have/take_a_look check_the_${HOME} see seeing visit visits
    visiting vist view viewing viewings inspect inspection tour show showing shown look_at/around
    come_and_check come_check test_ride/drive ${forms('dekh dkh dikha देख दिखा')} dekhkar dekhke
    dekhlo dekhlena dikhaya dikhega देखकर दिखाया विजिट विजिटिंग come_to_open
    open/unlock_the_door/${HOME} will_come_to_open
    flat/ghar/room/kamra/tala_khol/kholega/kholne/kholunga
    फ्लैट/घर/कमरा/ताला/मकान_खोल/खोलेगा/खोलने/खोलूंगा tours take/show/walk_you_around/through/round
    site_visit house_tour drop/stop/come_by check_it/out meetup meetups unlock_it shows_it/you/u
    do_visits/viewings dikhayi/dikhai/dikhaye_jayegi/jaegi/jayenge/jati
    दिखाई/दिखाए_जाएगी/जाएंगे/जाती come_and_open ${forms('khulwa खुलवा')} दिखेगा
    darwaza/tala/ghar/flat_khulega दरवाजा/ताला/घर_खुलेगा`,
  seen: `vacate vacating vacated seen saw visited viewed inspected showed liked met
    nice/good/great_meeting thanks/thx/you_for_showing/visiting/coming
    during_your/the/our/todays_visit after_todays/yesterdays_visit as_agreed/discussed we_agreed
    dekh_liya/li/chuke/chuka dekha देख_लिया/ली/चुके देखा mulakat मुलाकात mile_the मिले_थे
    dekhne/देखने_aaye/आए dekh/देख_hi/ही_chuke/चुके dekh/देख_ke/kar/के/कर_gaye/गए
    dekhkar/dekhke/देखकर_gaye/गए had_a_look lovely/pleasure_meeting
    following/since_your/the/our_visit you_came for_coming/visiting glad_you
    you_checked/tested/tried`,
  ifLiked: `if_you/u_like/love if_satisfied/ok/okay are/youre_satisfied/happy if_it_suits
    pasand_aaye/aye/aaya/aane/ho पसंद_आए/आया/आने/हो acha/accha/achha/thik/theek/sahi_lage
    jam_jaye/jaaye अच्छा/ठीक/सही_लगे जम_जाए if_all/everything_is_fine/ok/okay/good if_it_works
    pasand_hai/h/aa पसंद_है/आ`,
  inPerson: `sign/signing_the_agreement on_the_spot you_collect/pick face_to_face
    at/on/during_pickup/signing/handover/registration/joining/agreement in_person cash we_sign
    after_signing agreement_ke_time/baad/waqt/din after_the_agreement agreement_is_signed
    agreement_signed mil_ke/kar milke milkar एग्रीमेंट_के_समय/बाद मिलकर नकद कैश
    lete_time/samay/waqt लेते_समय/वक्त usi_din उसी_दिन check_in you_get_the_keys pay_there`,
  meet: `meet meeting come coming mil milna milne milte aane aana aao aaiye aake aakar aaunga
    aaungi aaoge aa_jao/jana/jaiye/sakta/sakti/sakte/paunga मिल मिलना मिलने मिलते आने आना आओ आइए
    आकर आऊंगा आ_जाओ/जाना/जाइए/सकता/सकती/सकते/पाऊंगा will_come aata/aati_hu/hoon/hun आता/आती_हूं
    be_there/present ${forms('milwa मिलवा')}`,
  'not-see': `why_do_you/u_want/need_to_see/come/visit tala_nahi/nhi_kholte/khulega
    ताला_नहीं_खोलते/खुलेगा`,
  'not-meet': `how_can_i_come/meet/show kaise/कैसे_aau/आऊं
    aa/आ_nahi/nhi/नहीं_sakta/sakti/paunga/paungi/सकता/सकती/पाऊंगा/पाऊंगी
    aa/आ_nahi/nhi/नहीं_sakte/payenge/सकते/पाएंगे`,
  address: `address location owner/owners_number/contact/details owner/malik_ka_number
    मालिक_का_नंबर pata पता लोकेशन एड्रेस owner/malik_ka_no owner/owners_contacts/numbers
    sharing/share/give/giving_the_flat/house/door_number`,
  entry: `visitor visitors let/allow_you_in/inside will_allow andar_jaane/jane/aane अंदर_जाने/आने
    entry appointment slot एंट्री प्रवेश अपॉइंटमेंट स्लॉट andar/अंदर naam/नाम_gate/गेट
    gate/गेट_pe/par/पर_naam/नाम name_at/on_the_gate`,
  pass: `a/the/without/your/for/bina_pass gatepass getpass pass_fee/charge/amount
    gate/get/entry/visitor/visitors/visiting/visit/society/security/access/site/clearance/viewing_pass/paas/pas/passes
    visiting/visitor/visitors/entry/visit_card/id/permit/slip/token/coupon
    pass/paas_bana/banega/banwana/banwa/banana/banane/banwane गेटपास
    गेट/एंट्री/विजिटर/विजिटिंग_पास/कार्ड पास_बनेगा/बनवाना/बनाना/बनवाने apka/aapka_pass आपका_पास
    parchi पर्ची tour/inspection_pass`,
  signUp: `registration register membership subscription verification processing application file
    form रजिस्ट्रेशन पंजीकरण मेंबरशिप वेरिफिकेशन प्रोसेसिंग फाइल फॉर्म`,
  formality: `agreement stamp notary police club gym clubhouse pool rc rto movers packers shifting
    shift luggage move/moving_in/out tempo truck एग्रीमेंट स्टाम्प पुलिस शिफ्टिंग शिफ्ट टेम्पो जिम
    stamp_duty registrar registrars school measurements measurement saman_rakhne/rakh
    सामान_रखने/रख come_for_the_keys`,
  tradesman: `plumber plumbers electrician electricians carpenter technician technicians mechanic
    service_guy/man/centre/center/wala painter mistri doctors pest urban_company guest guests
    प्लंबर मिस्त्री इलेक्ट्रीशियन मैकेनिक packers movers`,
  hold: `${forms('rok रोक')} hold block blocked reserve reserved book booked booking confirm
    secure lock keep_it/the/for is_yours remove_the_ad pakka होल्ड ब्लॉक बुक बुकिंग पक्का कन्फर्म
    pakki पक्की pre_book prebook reserving blocking holding reservation finalise finalize
    off_the_market close_the_deal/ad take_down delete_the_ad will_be_yours its_yours ad_hata
    is/its_urs save_u/you makes/make_it_yours`,

  keys: `lock_code key keys chabi chaabi chabhi chavi chabiyan chaabiyan चाबी चाभी चाबियां
    mail_the_key/keys`,
  courier: `be_posted delivery_boy/agent courier couriered couriers parcel parcelled dhl fedex
    cargo customs transport bluedart blue_dart dtdc ups ship shipped shipping dispatch dispatched
    deliver delivered delivery mailed speed/by/registered/india/will_post speedpost
    post_the/se/kar daak bhijwa कूरियर कुरियर कोरियर पार्सल डाक भिजवा स्पीड_पोस्ट डिलीवरी
    ट्रांसपोर्ट pahucha pahuncha पहुंचा tracking logistics forwarded escrow airbnb consignment
    shipment delhivery gati lorry mail_you/u/the_the/key/keys aramex rawana रवाना`,
  onDelivery: `on/after/at_delivery cod delivery_pe/par डिलीवरी_पर`,
  abroad: `the_states not_in_the_country us_me/mein bahar_desh abroad overseas foreign nri onsite
    offshore out_of_country/india out_of_the_country outside_india outside_the_country
    not_in_india on_a_ship on_ship oil_rig london uk england usa in_us the_us america canada dubai
    uae abu_dhabi qatar doha kuwait saudi oman muscat bahrain gulf singapore malaysia australia
    sydney melbourne zealand germany france italy spain ireland netherlands sweden norway
    switzerland europe japan africa toronto new_york california texas scotland manchester videsh
    bidesh india/desh/country_se/ke_bahar विदेश दुबई लंदन अमेरिका कनाडा ऑस्ट्रेलिया जर्मनी
    सिंगापुर सऊदी कतर देश/भारत/इंडिया_से/के_बाहर कुवैत इंग्लैंड यूके ओमान यूरोप जापान फ्रांस
    मलेशिया दोहा kenya nigeria ghana egypt turkey russia china korea thailand indonesia
    philippines vietnam israel poland portugal belgium denmark finland austria greece cyprus
    brazil mexico hong_kong frankfurt berlin munich paris amsterdam dublin madrid rome tokyo
    seattle chicago boston houston dallas new_jersey san_francisco vancouver perth auckland
    birmingham liverpool glasgow sharjah riyadh jeddah another/different/other_country at_sea`,
  away: `out_of_station/town/city outstation am_away in_hospital
    another/other/different_city/state not_in_town/city bahar बाहर dusre_shehar/city/state
    दूसरे_शहर अस्पताल/हॉस्पिटल/गांव_में hospital/gaon/gaav_me/mein/aaya बदली badli relocated
    travelling traveling on_tour native_place hometown far_away/from not_in_the_city
    not_in_station`,

  forces: `coast_guard security_force regiment battalion jai_hind जय_हिंद army armyman military
    paramilitary defence defense navy naval airforce air_force iaf armed_forces cisf crpf bsf itbp
    ssb nsg soldier jawan fauj fauji fouj fouji foji sena subedar havaldar havildar naik sepoy
    colonel col major capt captain lieutenant brigadier commandant canteen_card आर्मी सेना फौज
    फौजी सैनिक जवान मिलिट्री नेवी वायुसेना एयरफोर्स सीआईएसएफ सीआरपीएफ बीएसएफ सूबेदार हवलदार कर्नल
    मेजर कैप्टन at/on_the_border border/बॉर्डर_pe/par/पर`,
  posted: `posted posting deployed stationed serving transferred transfered duty border camp
    tainat पोस्टिंग तैनात ड्यूटी बॉर्डर तबादला कैंप my/got/mera_transfer transfer_ho/hua
    ट्रांसफर_हो/हुआ`,
  procedure: `rule rules procedure process protocol merchant accounts department niyam नियम
    मर्चेंट प्रोसेस`,
  // Beside a word for the forces, these show that no serving officer is speaking.
  civilian: `brother son chacha mama mera_bhai मेरा_भाई चाचा beta बेटा father dad papa pitaji
    grandfather uncle retired retire ex was were previous neighbour neighbours families near
    opposite behind colony school hospital society area quarters preferred tha पिताजी पिता पापा
    रिटायर रिटायर्ड थे था स्कूल कॉलोनी ke_paas/pass के_पास wife upstairs downstairs`,
};
