/** Words that hurry the reader, or soothe them. */
export const PRESSURE = {
  urgent: `minutes mins minute within_an/one_hour now immediately urgently urgent asap today
    tonight quickly quick fast hurry right_away expire expires abhi turant jaldi fatafat aaj अभी
    तुरंत जल्दी आज फौरन मिनट next/an/one/1/2_hour/hours within_hours instantly at_once
    straight_away eod rn`,
  threat: `otherwise or_else warna varna nahi/nhi_to/toh वरना नहीं_तो cancel cancelled lose कैंसिल
    or_its/it_gone/goes`,
  rivals: `chala/nikal_jayega/jaega चला/निकल_जाएगा will_go will_be_gone
    only_one/1_room/bed/flat/left last_room/bed/flat/chance/seat ek/1_hi_bed/room/kamra
    एक_ही_बेड/कमरा आखिरी
    many/other/several_people/parties/tenants/enquiries/clients/calls/buyers/customers
    lot/lots_of_people/calls/enquiries
    another/other_party/family/person/tenant/buyer/client/customer someone_else others
    high/huge/heavy_demand demand_is_high in_line/queue are_waiting whoever line_me/mein/lagi
    लाइन_में/लगी bahut/bohot/bahot/kai/kafi/aur_log/demand/call kisi_aur/or aur/dusri_party
    dusre_ko बहुत/कई/और_लोग किसी_और दूसरी_पार्टी दूसरे_को filling_up/fast going/selling_fast
    next_person/party/buyer/tenant/one/guy other_people/buyers/tenants/interested
    another_couple/guy/girl/student one_more_party/person/family few_beds/rooms/seats/units
    people_waiting/interested waiting_list first_come wont_last
    limited_rooms/beds/seats/period/time offer_valid/ends jo_pehle जो_पहले
    ppl/people/families/parties_already/asked/asking/interested/waiting
    is/are_finalising/finalizing/interested preference one_family/party/couple/person_is
    other_guy/girl/couple enquiries/inquiries_since/today/already
    many_customer/party/buyer/tenant/families/students customer/customers/party/parties_waiting`,
  // "So that I know you are serious"
  earnest: `serious seriousness genuine genuineness commitment time_wasters/waster/waste/pass
    timepass good_faith सीरियस टाइमपास इच्छुक really_interested no_shows show_good_faith faltu
    फालतू so_i_know that_i_know`,
  trust: `trust believe guarantee dont_worry bharosa vishwas yakin tension/chinta_mat भरोसा
    विश्वास यकीन गारंटी चिंता/टेंशन_मत निश्चिंत nishchint befikar बेफिक्र no_cheating/fraud/risk`,
  // Pictures in place of a visit.
  picturesDo: `photos/pics/pictures/video_is/are_enough/real/genuine/original/sufficient
    same/exactly_as/like_photos/pictures/video same/exactly_as_in_photos/pictures/video/the
    photo/video/फोटो/वीडियो_me/में_sab/सब jaisa/जैसा_photo/फोटो
    same/exactly/just_as/like_the_photos/pictures/video
    photos/pics/pictures/video_is/are_recent/latest/actual trust_the_photos/pics/video
    sent_is/are_enough photos/pics_are_legit come_directly directly_come/shift/move
    seedha/sidha_shift/saman सीधे/सीधा_शिफ्ट/सामान everything_is_in_the_video/photos/pics
    same/exactly/just_as/like_the_pics`,
  refundable: `refundable returnable adjustable रिफंडेबल`,
  trial: `test testing trial checking verify verification check_karne टेस्ट चेक_करने वेरिफाई
    वेरिफिकेशन`,
  again: `again once_more one_more_time dobara dubara fir/phir_se दोबारा फिर_से`,
  // Money that is said to be on its way, but for one more payment.
  stuck: `stuck on_hold held pending release unlock unfreeze activate atak atka fas fasa phas
    hold_pe/par/me अटक अटका फंस फंसा होल्ड_पर रिलीज ruk ruka रुक रुका`,
};
