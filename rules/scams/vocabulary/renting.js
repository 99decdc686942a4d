/** Words for seeing a home, and for the reasons that someone cannot be met. */
export const RENTING = {
  see: `walkthrough walk_through have_a_look check_the_flat/house/room/place/property/apartment see
    seeing visit visits visiting vist view viewing viewings inspect inspection tour show showing
    shown look_at come_and_check dekh dekho dekhe dekhne dekhna dekhiye dekhkar dekhke dekhunga
    dekhungi dekhenge dekhlo dekhlena dikha dikhane dikhana dikhate dikhaunga dikhaungi dikhayenge
    dikhaya dikhayega dikhega देख देखो देखे देखें देखने देखना देखिए देखकर देखूंगा दिखा दिखाने दिखाना
    दिखाते दिखाऊंगा दिखाऊंगी दिखाएंगे दिखाया दिखाएगा विजिट विजिटिंग come_to_open
    open/unlock_the_door/flat/house/room/apartment`,
  seen: `vacate vacating vacated seen saw visited viewed inspected showed liked met
    nice/good/great_meeting thanks/thx/you_for_showing/visiting/coming
    during/after_your/the/our/todays_visit as_agreed/discussed we_agreed dekh_liya/li/chuke/chuka
    dekha देख_लिया/ली/चुके देखा`,
  ifLiked: `if_you/u_like/love if_satisfied/ok/okay are/youre_satisfied/happy if_it_suits
    pasand_aaye/aye/aaya/aane/ho पसंद_आए/आया/आने/हो`,
  inPerson: `sign_the_agreement on_the_spot you_collect/pick
    at/on/during_pickup/signing/handover/delivery/registration in_person cash we_sign after_signing
    agreement_ke_time/baad/waqt/din after_the_agreement agreement_is_signed mil_ke/kar milke milkar
    एग्रीमेंट_के_समय/बाद मिलकर नकद`,
  meet: `meet meeting mil milna milne aane मिल मिलना मिलने आने`,
  address: `address location owner_number/contact/details owners_number/contact pata पता लोकेशन
    एड्रेस`,
  entry: `visitor visitors let/allow_you_in/inside andar_jaane/jane/aane अंदर_जाने/आने entry
    appointment slot एंट्री प्रवेश अपॉइंटमेंट`,
  pass: `a/the/without_pass gatepass getpass
    gate/get/entry/visitor/visitors/visiting/visit/society/security/access/guest/site/clearance/viewing_pass/paas/pas/passes
    visiting/visitor/visitors/entry/visit_card/id/permit/slip/token/coupon
    pass/paas_bana/banega/banwana/banwa/banana/banane गेटपास गेट/एंट्री/विजिटर/विजिटिंग_पास/कार्ड
    पास_बनेगा/बनवाना/बनाना`,
  signUp: `registration register membership subscription verification processing application
    रजिस्ट्रेशन पंजीकरण मेंबरशिप`,
  formality: `agreement stamp notary police club gym clubhouse office movers packers shifting shift
    move_in/out moving tempo truck एग्रीमेंट स्टाम्प पुलिस शिफ्टिंग`,
  tradesman: `plumber plumbers electrician electricians carpenter technician technicians mechanic
    painter mistri doctors pest urban_company guests प्लंबर मिस्त्री इलेक्ट्रीशियन`,
  hold: `rokna रोकना hold block reserve book booking confirm secure lock keep_it/the is_yours rok
    pakka होल्ड ब्लॉक बुक बुकिंग रोक पक्का`,

  keys: `lock_code key keys chabi chaabi chabhi chavi chabiyan chaabiyan चाबी चाभी चाबियां`,
  courier: `be_posted delivery_boy/agent courier couriered couriers parcel parcelled dhl fedex
    bluedart blue_dart dtdc ups ship shipped shipping dispatch dispatched deliver delivered delivery
    mail mailed speed/by/registered/india/will_post speedpost post_the/se/kar daak bhijwa कूरियर
    कुरियर कोरियर पार्सल डाक भिजवा स्पीड_पोस्ट`,
  abroad: `the_states not_in_the_country us_me/mein bahar_desh abroad overseas foreign nri onsite
    offshore out_of_country/india out_of_the_country outside_india outside_the_country not_in_india
    on_a_ship on_ship oil_rig london uk england usa in_us the_us america canada dubai uae abu_dhabi
    qatar doha kuwait saudi oman muscat bahrain gulf singapore malaysia australia sydney melbourne
    zealand germany france italy spain ireland netherlands sweden norway switzerland europe japan
    africa toronto new_york california texas scotland manchester videsh bidesh
    india/desh/country_se/ke_bahar विदेश दुबई लंदन अमेरिका कनाडा ऑस्ट्रेलिया जर्मनी सिंगापुर सऊदी
    कतर देश/भारत/इंडिया_से/के_बाहर`,
  away: `cant/cannot_come unable_to_come out_of_station/town/city outstation
    another/other/different_city/state not_in_town/city bahar बाहर dusre_shehar दूसरे_शहर`,

  forces: `coast_guard security_force regiment battalion jai_hind जय_हिंद army armyman military
    paramilitary defence defense navy naval airforce air_force iaf armed_forces cisf crpf bsf itbp
    ssb nsg soldier jawan fauj fauji fouj fouji foji sena subedar havaldar havildar naik sepoy
    colonel col major capt captain lieutenant brigadier commandant canteen_card आर्मी सेना फौज फौजी
    सैनिक जवान मिलिट्री नेवी वायुसेना एयरफोर्स सीआईएसएफ सीआरपीएफ बीएसएफ सूबेदार हवलदार कर्नल मेजर
    कैप्टन`,
  posted: `posted posting deployed stationed transferred transfered duty border camp tainat पोस्टिंग
    तैनात ड्यूटी बॉर्डर तबादला`,
  // Beside a word for the forces, these show that no serving officer is speaking.
  civilian: `brother chacha mama mera_bhai मेरा_भाई चाचा father dad papa pitaji grandfather uncle
    retired retire ex was were previous neighbour near opposite behind colony school hospital
    society area quarters preferred tha पिताजी पिता पापा रिटायर रिटायर्ड थे था स्कूल कॉलोनी
    ke_paas/pass के_पास`,
};
