import type { Translation } from '../translation';

export default {
  categories: {
    nails: 'नेल्स',
    lashes: 'आईलैश',
    beauty: 'ब्यूटी',
    gym: 'जिम',
    swim: 'स्विमिंग',
    footcare: 'फ़ुट केयर',
    other: 'अन्य',
  },
  kinds: { count: 'पैकेज', value: 'वॉलेट', period: 'मेंबरशिप' },
  flags: {
    usedUp: 'खत्म',
    expired: 'एक्सपायर',
    archived: 'आर्काइव',
    owing: 'बकाया',
    paused: 'होल्ड पर',
    endingSoon: 'जल्द एक्सपायर',
    runningLow: 'कम बैलेंस',
  },
  card: {
    visits_one: '{{number}} विज़िट',
    visits_other: '{{number}} विज़िट',
    visitsLeft_one: '{{number}} विज़िट बाकी',
    visitsLeft_other: '{{number}} विज़िट बाकी',
    valueLeft: '{{amount}} बाकी',
    owing: 'बकाया {{amount}}',
    daysLeft_one: '{{count}} दिन बाकी',
    daysLeft_other: '{{count}} दिन बाकी',
    lastDay: 'आखिरी दिन',
    starts: '{{day}} से शुरू',
    ended: 'कोई दिन बाकी नहीं',
    endedOn: '{{day}} को एक्सपायर हुआ',
    closedOn: '{{day}} को बंद हुआ',
    goodThrough: '{{day}} तक मान्य',
    perWeek: 'हफ़्ते में {{number}} बार',
  },
  cards: {
    add: 'कार्ड जोड़ें',
    filters: {
      active: 'चालू',
      ended: 'एक्सपायर / खत्म',
      archived: 'आर्काइव',
    },
    searchHint: 'स्टोर, सर्विस या कैटेगरी',
    prepaidLeft: 'बची प्रीपेड रकम',
    atRisk: 'जोखिम में',
    none: 'अभी कोई कार्ड नहीं है',
    noneHint:
      'कोई पास, पैकेज या मेंबरशिप जोड़ें। Stampwell आपकी विज़िट गिनता है और उनके बेकार जाने से पहले आपको बता देता है।',
    empty: {
      active: 'कोई चालू कार्ड नहीं है',
      ended: 'कोई कार्ड एक्सपायर या खत्म नहीं हुआ',
      archived: 'आर्काइव में कोई कार्ड नहीं है',
    },
    emptyHint: {
      active: 'कार्ड जोड़ें या खत्म हो चुके कार्ड को रिचार्ज करें।',
      ended:
        'एक्सपायर या खत्म होने पर कार्ड यहाँ आते हैं, ताकि आप उन्हें रिचार्ज कर सकें या फिर खरीद सकें।',
      archived: 'आर्काइव करने पर कार्ड सूची से हट जाता है और उसकी हिस्ट्री बनी रहती है।',
    },
    noMatchesHint: 'कम शब्द लिखें या दूसरा फ़िल्टर चुनें।',
    checkIn: 'चेक इन',
    checkedIn: '{{store}} में चेक इन हो गया',
  },
  forecast: {
    both: '{{outlook}} {{advice}}',
    onTrack: 'इस रफ़्तार से {{day}} तक पूरा बैलेंस इस्तेमाल हो जाएगा।',
    visits_one: 'इस रफ़्तार से {{day}} को {{left}} ({{cost}}) बची रह जाएगी।',
    visits_other: 'इस रफ़्तार से {{day}} को {{left}} ({{cost}}) बची रह जाएँगी।',
    value: 'इस रफ़्तार से {{day}} को {{left}} बचे रह जाएँगे।',
    valueAndCost:
      'इस रफ़्तार से {{day}} को {{left}} बचे रह जाएँगे (जिनके लिए आपने {{cost}} दिए थे)।',
    goEvery_one: 'सभी इस्तेमाल करने के लिए रोज़ जाएँ।',
    goEvery_other: 'सभी इस्तेमाल करने के लिए हर {{count}} दिन में जाएँ।',
    tooFewDays: 'रोज़ जाने पर भी सभी इस्तेमाल नहीं होंगी: स्टोर से और समय माँगें।',
    useWeekly: 'पूरा बैलेंस इस्तेमाल करने के लिए हर हफ़्ते {{weekly}} खर्च करें।',
  },
  entries: {
    opening: 'पहली खरीद',
    topUp: 'रिचार्ज',
    renewal: 'रिन्यूअल',
    visit: 'विज़िट',
    pause: 'होल्ड',
    alreadyUsed: 'पहले का इस्तेमाल',
    matched: 'स्टोर से मिलान',
    noShow: 'न जाने का चार्ज',
    closed: 'बंद किया',
    paid: 'भुगतान {{amount}}',
    refunded: 'रिफ़ंड {{amount}}',
    bonus: 'बोनस {{amount}}',
  },
  statement: {
    title: 'स्टेटमेंट: {{store}} में {{service}}',
    member: 'मेंबर नंबर {{number}}',
    asOf: '{{day}} तक का हिसाब',
    balance: 'बैलेंस {{amount}}',
  },
} satisfies Translation<
  'hi',
  | 'categories'
  | 'kinds'
  | 'flags'
  | 'card'
  | 'cards'
  | 'forecast'
  | 'entries'
  | 'statement'
>;
