import type { Translation } from '../translation';

export default {
  stats: {
    subtitle: '看看钱都花在了哪里。',
    spans: { month: '月', year: '年', all: '全部' },
    previous: '上一时段',
    next: '下一时段',
    empty: '记录到店后即可查看统计',
    emptyHint: '你的支出、到店次数和闲置的卡都会显示在这里。',
    totalPaid: '总支出',
    visits: '到店次数',
    lost: '过期损失',
    refunds: '退款',
    paidByCategory: '分类支出',
    paidByMonth: '每月支出',
    visitsByCategory: '分类到店次数',
    unused: '闲置的卡',
    showAll: '查看全部 {{total, number}} 张',
    idle_other: '已有 {{count}} 天没去',
    neverUsed: '还没去过',
    neverUsedFor_other: '{{count}} 天了，还没去过',
  },
} satisfies Translation<'zh', 'stats'>;
