import type { Translation } from '../translation';

export default {
  stats: {
    subtitle: 'देखें, पैसा कहाँ जाता है।',
    spans: { month: 'महीना', year: 'साल', all: 'अब तक' },
    previous: 'पिछला',
    next: 'अगला',
    empty: 'आँकड़े देखने के लिए विज़िट जोड़ें',
    emptyHint: 'आपका खर्च, आपकी विज़िट और बिना इस्तेमाल पड़े कार्ड यहाँ दिखेंगे।',
    totalPaid: 'कुल भुगतान',
    visits: 'विज़िट',
    lost: 'एक्सपायरी से नुकसान',
    refunds: 'रिफ़ंड',
    paidByCategory: 'हर कैटेगरी का भुगतान',
    paidByMonth: 'हर महीने का भुगतान',
    visitsByCategory: 'हर कैटेगरी की विज़िट',
    unused: 'बिना इस्तेमाल पड़े कार्ड',
    showAll: 'सभी {{total, number}} देखें',
    idle_one: '{{count}} दिन से कोई विज़िट नहीं',
    idle_other: '{{count}} दिनों से कोई विज़िट नहीं',
    neverUsed: 'अब तक कोई विज़िट नहीं',
    neverUsedFor_one: '{{count}} दिन में एक भी विज़िट नहीं',
    neverUsedFor_other: '{{count}} दिनों में एक भी विज़िट नहीं',
  },
} satisfies Translation<'hi', 'stats'>;
