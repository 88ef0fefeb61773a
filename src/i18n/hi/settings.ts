import type { Translation } from '../translation';

export default {
  settings: {
    subtitle: 'आपका डेटा इसी फ़ोन में रहता है।',
    general: 'सामान्य',
    currencyHint: 'नए कार्ड के लिए',
    currencySearch: 'नाम या कोड',
    language: 'भाषा',
    languageHint: 'ऐप और उसके रिमाइंडर के लिए।',
    followPhone: 'फ़ोन की भाषा',
    theme: 'थीम',
    themes: { system: 'सिस्टम', light: 'लाइट', dark: 'डार्क' },
    reminders: 'रिमाइंडर',
    smartReminders: 'स्मार्ट रिमाइंडर',
    smartRemindersHint: 'जाने का समय होने पर बुकिंग का सुझाव पाएँ',
    leadDays: 'कितने दिन पहले',
    leadSameDay: 'उसी दिन',
    lead_one: '{{count}} दिन पहले',
    lead_other: '{{count}} दिन पहले',
    expiryAlerts: 'एक्सपायरी अलर्ट',
    expiryAlertsHint: 'कार्ड एक्सपायर होने से 30 और 7 दिन पहले',
    notifications: 'नोटिफ़िकेशन',
    notificationsOn: 'अनुमति है',
    notificationsOff: 'बंद हैं। सिस्टम सेटिंग खोलने के लिए टैप करें',
    notificationsUnasked: 'अभी अनुमति नहीं है। देने के लिए टैप करें',
    spreadsheets: 'स्प्रेडशीट',
    privacy: 'प्राइवेसी',
    appLock: 'ऐप लॉक',
    appLockHint: 'फ़िंगरप्रिंट, चेहरे या पासकोड से ही खुलेगा',
    about: 'ऐप के बारे में',
    version: 'वर्शन {{version}}',
    deleteAll: 'सारा डेटा मिटाएँ',
    deleteAllHint: 'इस फ़ोन पर नए सिरे से शुरू करें',
    deleteAllTitle: 'सारा डेटा मिटाएँ?',
    deleteAllWarning:
      'इस फ़ोन से Stampwell के सभी कार्ड, विज़िट, फ़ोटो, बुकिंग और सेटिंग मिट जाएँगे। इन्हें वापस नहीं लाया जा सकेगा। आपके क्लाउड में रखा बैकअप बना रहेगा।',
  },
  about: {
    onPhone: {
      title: 'आपका डेटा आपके पास',
      body: 'कार्ड, विज़िट और फ़ोटो इसी फ़ोन में सेव होते हैं। Stampwell में न कोई अकाउंट है, न कोई सर्वर।',
    },
    noTracking: {
      title: 'न विज्ञापन, न ट्रैकिंग',
      body: 'Stampwell आपके या आपके इस्तेमाल के बारे में कोई जानकारी इकट्ठा नहीं करता।',
    },
    leaves: {
      title: 'बाहर वही जाता है जो आप भेजें',
      body: 'बैकअप आपके अपने iCloud या Google Drive में जाता है, और सिर्फ़ तब, जब आप बैकअप लें या ऑटो-बैकअप चालू करें। फ़ाइल या स्टेटमेंट वहीं जाता है, जहाँ आप उसे शेयर करें।',
    },
    credits:
      'फ़ॉन्ट: Rasmus Andersson का Inter। आइकन: Cole Bemis के Feather। अनुवाद AI मॉडल ने किए हैं।',
  },
} satisfies Translation<'hi', 'settings' | 'about'>;
