import type { Translation } from '../translation';

export default {
  app: { name: 'Stampwell', tagline: 'पूरा पैसा वसूल करें।' },
  tabs: {
    Cards: 'कार्ड',
    Bookings: 'बुकिंग',
    Stats: 'आँकड़े',
    Settings: 'सेटिंग',
  },
  common: {
    back: 'वापस',
    cancel: 'रद्द करें',
    close: 'बंद करें',
    delete: 'मिटाएँ',
    done: 'हो गया',
    save: 'सेव करें',
    search: 'खोजें',
    undo: 'वापस लें',
    tryAgain: 'फिर कोशिश करें',
    loading: 'लोड हो रहा है',
    optional: 'वैकल्पिक',
    notSet: 'सेट नहीं है',
    clear: '{{field}} हटाएँ',
    openSettings: 'सेटिंग खोलें',
    noMatches: 'आपकी खोज से कुछ नहीं मिला',
    failed: 'यह नहीं हो पाया और कोई बदलाव नहीं हुआ। कृपया फिर कोशिश करें।',
    loadFailed: 'यह लोड नहीं हो सका।',
    gone: 'इसे मिटाया जा चुका है।',
    dayAndTime: '{{day}}, {{time}}',
    dayRange: '{{from}} – {{to}}',
  },
  patterns: {
    day: 'D MMMM',
    dayAndYear: 'D MMMM YYYY',
    fullDay: 'D MMM YYYY',
    weekday: 'ddd, D MMM',
    weekdayAndYear: 'ddd, D MMM YYYY',
    month: 'MMMM',
    monthAndYear: 'MMMM YYYY',
    year: 'YYYY',
    time12: 'A h:mm',
    time24: 'HH:mm',
  },
  startup: {
    title: 'आपका डेटा नहीं खुल सका',
    cannotOpen:
      'कुछ भी बदला या मिटाया नहीं गया है। देख लें कि फ़ोन में जगह खाली है और Stampwell एक ही बार खुला है, और फिर कोशिश करें।',
    newerData:
      'इसे Stampwell के नए वर्शन से सेव किया गया था। इसे खोलने के लिए ऐप अपडेट करें। कोई बदलाव नहीं हुआ है।',
  },
  lock: {
    title: 'Stampwell लॉक है',
    hint: 'इसे फ़िंगरप्रिंट, चेहरे या पासकोड से खोलें।',
    unlock: 'अनलॉक करें',
    prompt: 'Stampwell अनलॉक करें',
    needsPasscode: 'पहले फ़ोन की सेटिंग में पासकोड या बायोमेट्रिक लॉक सेट करें।',
  },
} satisfies Translation<
  'hi',
  'app' | 'tabs' | 'common' | 'patterns' | 'startup' | 'lock'
>;
