import type { Translation } from '../translation';

export default {
  backup: {
    title: 'बैकअप',
    clouds: { icloud: 'iCloud', drive: 'Google Drive' },
    now: 'अभी बैकअप लें',
    last: 'पिछला बैकअप: {{when}}',
    never: 'अब तक कोई बैकअप नहीं',
    restore: 'रीस्टोर करें',
    restoreHint: '{{cloud}} से',
    auto: 'ऑटो-बैकअप',
    autoHint: 'हर हफ़्ते, Stampwell खोलने पर',
    autoFailed: 'ऑटो-बैकअप नहीं हुआ। {{reason}}',
    saveFile: 'फ़ाइल में सेव करें',
    saveFileHint: 'कॉपी रखें या iPhone और Android के बीच डेटा ले जाएँ',
    restoreFile: 'फ़ाइल से रीस्टोर करें',
    restoreFileHint: 'अपना सेव किया हुआ बैकअप चुनें',
    disconnect: 'Google डिसकनेक्ट करें',
    disconnectHint: 'आपके बैकअप Drive में बने रहेंगे',
    disconnected: 'Google डिसकनेक्ट हो गया और ऑटो-बैकअप बंद है',
    done: 'बैकअप पूरा हुआ',
    restored: 'बैकअप रीस्टोर हो गया',
    notMade: 'बैकअप पूरा नहीं हुआ',
    notRestored: 'कुछ भी रीस्टोर नहीं हुआ',
    leftOutTitle: 'कुछ फ़ोटो छूट गईं',
    leftOut_one: 'इस फ़ोन में {{count}} फ़ोटो नहीं मिली। बाकी सब बैकअप में है।',
    leftOut_other:
      'इस फ़ोन में {{count, number}} फ़ोटो नहीं मिलीं। बाकी सब बैकअप में है।',
    steps: {
      connecting: 'कनेक्ट हो रहा है…',
      packing: 'बैकअप तैयार हो रहा है…',
      checking: 'बैकअप की जाँच हो रही है…',
      uploading: 'अपलोड हो रहा है…',
      downloading: 'डाउनलोड हो रहा है…',
      restoring: 'रीस्टोर हो रहा है…',
    },
    replace: {
      title: 'क्लाउड का बैकअप बदलें?',
      message:
        'आपके क्लाउड में एक बैकअप ({{when}}) है, जिसमें ऐसा डेटा हो सकता है जो इस फ़ोन में नहीं है। वह डेटा वापस पाने के लिए इसे रद्द करके “रीस्टोर करें” चुनें।',
      confirm: 'बदलें',
    },
    confirm: {
      title: 'यह बैकअप रीस्टोर करें?',
      backup: '{{when}} का बैकअप',
      phone: 'अभी इस फ़ोन में',
      missing_one: 'बैकअप लेते समय {{count}} फ़ोटो नहीं मिली थी।',
      missing_other: 'बैकअप लेते समय {{count, number}} फ़ोटो नहीं मिली थीं।',
      warning:
        'रीस्टोर करने पर इस फ़ोन में Stampwell के सारे डेटा की जगह बैकअप का डेटा आ जाएगा। मौजूदा डेटा वापस नहीं लाया जा सकेगा।',
    },
    counts: {
      cards_one: '{{count}} कार्ड',
      cards_other: '{{count, number}} कार्ड',
      visits_one: '{{count}} विज़िट',
      visits_other: '{{count, number}} विज़िट',
      bookings_one: '{{count}} बुकिंग',
      bookings_other: '{{count, number}} बुकिंग',
      photos_one: '{{count}} फ़ोटो',
      photos_other: '{{count, number}} फ़ोटो',
    },
    older: {
      title: 'सबसे नया बैकअप खराब है',
      message:
        'इससे पहले का एक बैकअप ({{when}}) मौजूद है। अब तक कोई बदलाव नहीं हुआ है।',
      confirm: 'पुराना बैकअप चुनें',
    },
    start: {
      button: 'बैकअप रीस्टोर करें',
      title: 'आपका बैकअप कहाँ है?',
      fromCloud: '{{cloud}} में',
      fromFile: 'फ़ाइल में',
    },
    hint: {
      never: 'अब तक बैकअप नहीं लिया।',
      stale: '30 दिन से बैकअप नहीं लिया।',
      action: 'बैकअप लें',
      dismiss: 'बैकअप का सुझाव छिपाएँ',
    },
    problems: {
      unavailable: 'क्लाउड उपलब्ध नहीं — आप साइन आउट या ऑफ़लाइन हैं',
      cloudFull: 'आपका क्लाउड स्टोरेज भर गया है। वहाँ जगह खाली करके फिर कोशिश करें।',
      phoneFull:
        'इस फ़ोन में जगह कम है। लगभग {{megabytes, number}} MB खाली करके फिर कोशिश करें।',
      garbled: 'बैकअप क्लाउड तक सही-सलामत नहीं पहुँचा। कृपया फिर कोशिश करें।',
      stillDownloading:
        'iCloud अभी आपका बैकअप डाउनलोड कर रहा है। ऑनलाइन रहें और कुछ मिनट बाद फिर कोशिश करें।',
      noBackup:
        'आपके क्लाउड में अभी कोई बैकअप नहीं है। फ़ोन नया है, तो देख लें कि अकाउंट वही है और कुछ मिनट इंतज़ार करें।',
      noCards: 'बैकअप लेने के लिए अभी कुछ नहीं है। पहले कार्ड जोड़ें।',
      damaged: 'यह बैकअप खराब है और रीस्टोर नहीं हो सकता। कोई बदलाव नहीं हुआ है।',
      foreign: 'यह फ़ाइल Stampwell का बैकअप नहीं है। कोई बदलाव नहीं हुआ है।',
      newer:
        'यह बैकअप Stampwell के नए वर्शन से लिया गया था। इसे रीस्टोर करने के लिए ऐप अपडेट करें।',
      unverified: 'बैकअप ठीक से सेव नहीं हो सका। कृपया फिर कोशिश करें।',
      busy: 'बैकअप या रीस्टोर पहले से चल रहा है। कृपया उसके पूरा होने का इंतज़ार करें।',
      notOurs:
        'आपके क्लाउड में एक बैकअप ({{when}}) है, जिसमें ऐसा डेटा हो सकता है जो इस फ़ोन में नहीं है। उसे रीस्टोर करें या उसे बदलने के लिए “अभी बैकअप लें” चुनें।',
    },
    tooLarge: {
      bytes: 'यह बैकअप की {{most, number}} GB की सीमा से बड़ा है।',
      rowBytes:
        'इस बैकअप के रिकॉर्ड Stampwell की {{most, number}} MB की सीमा से ज़्यादा हैं।',
      rows: 'यह बैकअप Stampwell की {{most, number}} रिकॉर्ड की सीमा से बड़ा है।',
      photos: 'यह बैकअप Stampwell की {{most, number}} फ़ोटो की सीमा से बड़ा है।',
      photoBytes:
        'इस बैकअप की फ़ोटो Stampwell की {{most, number}} MB की सीमा से ज़्यादा हैं।',
    },
  },
} satisfies Translation<'hi', 'backup'>;
