import type { Translation } from '../translation';

export default {
  fields: {
    storeName: 'स्टोर',
    serviceName: 'सर्विस',
    category: 'कैटेगरी',
    customCategory: 'कैटेगरी का नाम',
    kind: 'प्रकार',
    currency: 'करेंसी',
    openedAt: 'खरीद की तारीख',
    paidAmount: 'चुकाई गई रकम',
    expiresAt: 'एक्सपायरी की तारीख',
    totalVisits: 'कुल विज़िट',
    bonusVisits: 'बोनस विज़िट',
    faceValue: 'कार्ड की वैल्यू',
    bonusValue: 'बोनस रकम',
    termStart: 'शुरुआती तारीख',
    termEnd: 'आखिरी तारीख',
    alreadyUsed: 'पहले का इस्तेमाल',
    memberNumber: 'मेंबर नंबर',
    note: 'नोट',
    notes: 'नोट्स',
    card: 'कार्ड',
    day: 'तारीख',
    time: 'समय',
    addedVisits: 'जोड़ी गई विज़िट',
    addedValue: 'जोड़ी गई रकम',
    specialist: 'एक्सपर्ट / ट्रेनर',
    visitsUsed: 'इस्तेमाल हुई विज़िट',
    amountUsed: 'इस्तेमाल हुई रकम',
    rating: 'रेटिंग',
    firstDay: 'पहला दिन',
    lastDay: 'आखिरी दिन',
  },
  form: {
    stars_one: '{{count}} स्टार',
    stars_other: '{{count}} स्टार',
    discardTitle: 'बदलाव छोड़ दें?',
    discardHint: 'आपने जो भरा है, वह सेव नहीं हुआ है।',
    discard: 'छोड़ दें',
    warning: 'क्या आगे बढ़ना है?',
    saveAnyway: 'फिर भी सेव करें',
    afterwards: 'सेव करने के बाद: {{balance}}',
  },
  cardForm: {
    new: 'नया कार्ड',
    edit: 'कार्ड एडिट करें',
    saved: 'कार्ड सेव हो गया',
    kindHint: {
      count: 'तय संख्या में विज़िट, जैसे 10 क्लास का पास।',
      value: 'जमा रकम, जिसमें से हर विज़िट का पैसा कटता है।',
      period: 'दो तारीखों के बीच अनलिमिटेड विज़िट।',
    },
    customCategoryHint: 'आपकी अपनी कैटेगरी, जैसे मसाज।',
    alreadyUsedHint: 'अगर कार्ड यहाँ जोड़ने से पहले ही इस्तेमाल हो रहा था।',
    surplus: 'कार्ड की वैल्यू आपकी चुकाई रकम से {{amount}} ज़्यादा है।',
    countAsBonus: 'इसे बोनस मानें',
  },
  topUpForm: {
    edit: 'रिचार्ज एडिट करें',
    saved: 'रिचार्ज सेव हो गया',
    expiryHint: 'कार्ड {{day}} तक मान्य है। इसे बदलने के लिए नई तारीख चुनें।',
  },
  visitForm: {
    edit: 'विज़िट एडिट करें',
    saved: 'विज़िट सेव हो गई',
    logAnyway: 'फिर भी जोड़ें',
    futureTitle: 'यह समय अभी आया नहीं है',
    bookInstead: 'इसकी बुकिंग करें',
    openingTitle: 'यह तारीख कार्ड खरीदने से पहले की है',
    moveOpening: 'खरीद की तारीख बदलें',
  },
  adjustmentForm: {
    matched: {
      title: 'स्टोर से बैलेंस मिलाएँ',
      hint: 'अगर स्टोर का हिसाब आपके हिसाब से अलग है, तो स्टोर का आँकड़ा डालें। अंतर हिस्ट्री में सुधार के तौर पर दर्ज होगा।',
      figure: 'स्टोर के हिसाब से बैलेंस',
      saved: 'बैलेंस का मिलान हो गया',
    },
    noShow: {
      title: 'न जाने का चार्ज',
      hint: 'चार्ज बैलेंस से कटता है और विज़िट में नहीं गिना जाता।',
      figure: 'चार्ज',
      saved: 'चार्ज दर्ज हो गया',
    },
    closed: {
      title: 'रिफ़ंड लेकर बंद करें',
      hint: 'इससे कार्ड खाली होकर आर्काइव हो जाएगा। कुछ वापस न मिला हो, तो 0 डालें।',
      figure: 'रिफ़ंड',
      saved: 'कार्ड बंद हो गया',
    },
    correction: 'सुधार: {{amount}}',
    loss: 'नुकसान में गिना जाएगा: {{amount}}',
  },
  pauseForm: {
    title: 'कार्ड होल्ड करें',
    hint: 'स्टोर आपका कार्ड फ़्रीज़ करे, तो यहाँ दर्ज करें। जितने दिन का होल्ड होगा, एक्सपायरी उतने दिन आगे बढ़ जाएगी।',
    length_one: '{{count}} दिन का होल्ड',
    length_other: '{{count}} दिनों का होल्ड',
    saved: 'होल्ड सेव हो गया',
  },
} satisfies Translation<
  'hi',
  | 'fields'
  | 'form'
  | 'cardForm'
  | 'topUpForm'
  | 'visitForm'
  | 'adjustmentForm'
  | 'pauseForm'
>;
