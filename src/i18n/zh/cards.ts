import type { Translation } from '../translation';

export default {
  categories: {
    nails: '美甲',
    lashes: '美睫',
    beauty: '美容',
    gym: '健身',
    swim: '游泳',
    footcare: '足疗',
    other: '其他',
  },
  kinds: { count: '次卡', value: '储值卡', period: '期限卡' },
  flags: {
    usedUp: '已用完',
    expired: '已过期',
    archived: '已归档',
    owing: '已透支',
    paused: '停卡中',
    endingSoon: '即将到期',
    runningLow: '即将用完',
  },
  card: {
    visits_other: '{{number}} 次',
    visitsLeft_other: '剩余 {{number}} 次',
    valueLeft: '剩余 {{amount}}',
    owing: '透支 {{amount}}',
    daysLeft_other: '剩余 {{count}} 天',
    lastDay: '最后一天',
    starts: '{{day}}生效',
    ended: '无剩余天数',
    endedOn: '已于{{day}}到期',
    closedOn: '已于{{day}}退卡',
    goodThrough: '有效期至{{day}}',
    perWeek: '每周 {{number}} 次',
  },
  cards: {
    add: '添加卡',
    filters: {
      active: '使用中',
      ended: '已过期 / 已用完',
      archived: '已归档',
    },
    searchHint: '门店、项目或分类',
    prepaidLeft: '剩余价值',
    atRisk: '可能浪费',
    none: '还没有卡',
    noneHint:
      '添加一张次卡、储值卡或期限卡。Stampwell 帮你记下每次到店，在过期浪费之前提醒你。',
    empty: {
      active: '没有使用中的卡',
      ended: '没有过期或用完的卡',
      archived: '没有已归档的卡',
    },
    emptyHint: {
      active: '添加一张卡，或给过期、用完的卡充值。',
      ended: '过期或用完的卡会放在这里，可以充值或再办一张。',
      archived: '归档可以把卡收起来，明细仍会保留。',
    },
    noMatchesHint: '试试减少关键词，或换个筛选条件。',
    checkIn: '签到',
    checkedIn: '已在{{store}}签到',
  },
  forecast: {
    both: '{{outlook}}{{advice}}',
    onTrack: '按目前的节奏，到{{day}}可以全部用完。',
    visits_other: '按目前的节奏，到{{day}}还会剩 {{left}}（{{cost}}）。',
    value: '按目前的节奏，到{{day}}还会剩 {{left}}。',
    valueAndCost:
      '按目前的节奏，到{{day}}还会剩 {{left}}（折合实付 {{cost}}）。',
    goEvery_other: '每 {{count}} 天去一次就能用完。',
    tooFewDays: '即使每天去一次也用不完，可以问问门店能否延期。',
    useWeekly: '每周消费 {{weekly}} 就能用完。',
  },
  entries: {
    opening: '开卡',
    topUp: '充值',
    renewal: '续卡',
    visit: '到店',
    pause: '停卡',
    alreadyUsed: '此前已用',
    matched: '按门店校正',
    noShow: '爽约扣费',
    closed: '退卡',
    paid: '实付 {{amount}}',
    refunded: '退款 {{amount}}',
    bonus: '赠送 {{amount}}',
  },
  statement: {
    title: '对账单：{{store}}的{{service}}',
    member: '会员卡号 {{number}}',
    asOf: '截至{{day}}',
    balance: '剩余 {{amount}}',
  },
} satisfies Translation<
  'zh',
  | 'categories'
  | 'kinds'
  | 'flags'
  | 'card'
  | 'cards'
  | 'forecast'
  | 'entries'
  | 'statement'
>;
