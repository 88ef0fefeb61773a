import type { Translation } from '../translation';

export default {
  invalid: {
    form: 'निशान लगे फ़ील्ड जाँचें।',
    required: 'यह भरना ज़रूरी है।',
    tooLong: 'अधिकतम {{most, number}} अक्षर लिखें।',
    day: '{{from}} और {{to}} के बीच की तारीख डालें।',
    time: 'समय डालें।',
    wholeNumber: '{{least}} से {{most}} तक की पूरी संख्या डालें।',
    amount: 'रकम डालें, जैसे {{example}}।',
    negative: 'रकम शून्य से कम नहीं हो सकती।',
    noDecimals: '{{currency}} की रकम में दशमलव नहीं होता।',
    decimals: '{{currency}} की रकम में दशमलव के बाद अधिकतम {{most}} अंक होते हैं।',
    overCap: 'अधिकतम सीमा {{cap}} है।',
    currency: 'करेंसी का कोड लिखें, जैसे INR।',
    rating: 'रेटिंग 1 से 5 तक होती है।',
    endBeforeStart: 'आखिरी तारीख, शुरुआती तारीख के बाद की होनी चाहिए।',
    lastBeforeFirst: 'आखिरी दिन, पहले दिन से पहले नहीं हो सकता।',
    expiryBeforeOpening:
      'एक्सपायरी की तारीख, खरीद की तारीख से पहले की नहीं हो सकती।',
    expiryTooEarly: 'एक्सपायरी की तारीख {{day}} से पहले की नहीं हो सकती।',
    needsNewExpiry:
      'इस कार्ड की एक्सपायरी की तारीख {{day}} है। यह रिचार्ज इस्तेमाल करने के लिए नई तारीख चुनें।',
    beforeOpening:
      'यह कार्ड {{day}} को खरीदा गया था। तारीख इससे पहले की नहीं हो सकती।',
    openingAfterEntry:
      'खरीद की तारीख, कार्ड की पहली एंट्री ({{day}}) के बाद की नहीं हो सकती।',
    pastLatestDay:
      'यह {{day}} से आगे चला जाएगा। Stampwell इसके बाद की तारीख नहीं लेता।',
    futureVisit: 'विज़िट आने वाले समय की नहीं हो सकती।',
    termsOverlap: 'ये तारीखें {{from}} से {{to}} तक की अवधि से टकराती हैं।',
    pausesOverlap: 'ये तारीखें {{from}} से {{to}} तक के होल्ड से टकराती हैं।',
    pauseAfterEnd: 'होल्ड, कार्ड के आखिरी दिन ({{day}}) तक शुरू हो जाना चाहिए।',
    fixedByHistory: 'कार्ड में दूसरी एंट्री होने के बाद इसे बदला नहीं जा सकता।',
    openingStays: 'पहली खरीद बदलने के लिए कार्ड एडिट करें।',
    addsNothing: 'रिचार्ज से बैलेंस में कुछ जुड़ना चाहिए।',
    changesNothing: 'इससे बैलेंस में कोई बदलाव नहीं होगा।',
    refundOverPaid: 'रिफ़ंड आपके चुकाए {{paid}} से ज़्यादा नहीं हो सकता।',
    closed: 'यह कार्ड बंद है।',
    alreadyCompleted: 'इस बुकिंग की विज़िट पहले से दर्ज है।',
  },
  warnings: {
    overdraft: 'इससे बैलेंस शून्य से नीचे जाकर {{amount}} हो जाएगा।',
    closed: 'यह कार्ड {{day}} को बंद हो गया था।',
    ended: 'यह कार्ड {{day}} तक ही मान्य था।',
    paused: 'यह कार्ड {{day}} तक होल्ड पर है।',
    notStarted: 'यह कार्ड {{day}} से ही शुरू होगा।',
    bookedAfterEnd: 'यह कार्ड सिर्फ़ {{day}} तक मान्य है।',
    bookedInPast: 'यह समय बीत चुका है।',
    reminderPassed: 'रिमाइंडर का समय बीत चुका है, इसलिए वह नहीं भेजा जाएगा।',
  },
  full: {
    rowCount:
      'Stampwell में अधिकतम {{most, number}} रिकॉर्ड रह सकते हैं। जगह बनाने के लिए कोई पुराना कार्ड मिटाएँ।',
    rowBytes:
      'Stampwell में अधिकतम {{most, number}} MB के रिकॉर्ड रह सकते हैं। जगह बनाने के लिए कोई पुराना कार्ड मिटाएँ।',
    photoCount:
      'Stampwell में अधिकतम {{most, number}} फ़ोटो रह सकती हैं। जगह बनाने के लिए कुछ फ़ोटो मिटाएँ।',
    photoBytes:
      'Stampwell में अधिकतम {{most, number}} MB की फ़ोटो रह सकती हैं। जगह बनाने के लिए कुछ फ़ोटो मिटाएँ।',
  },
} satisfies Translation<'hi', 'invalid' | 'warnings' | 'full'>;
