import type { Translation } from '../translation';

export default {
  invalid: {
    form: '请检查标出的内容。',
    required: '此项必填。',
    tooLong: '最多 {{most, number}} 个字符。',
    day: '请输入{{from}}至{{to}}之间的日期。',
    time: '请输入时间。',
    wholeNumber: '请输入 {{least}} 到 {{most}} 之间的整数。',
    amount: '请输入金额，如 {{example}}。',
    negative: '金额不能为负数。',
    noDecimals: '{{currency}} 金额不能有小数。',
    decimals: '{{currency}} 金额最多 {{most}} 位小数。',
    overCap: '不能超过 {{cap}}。',
    currency: '请使用币种代码，如 CNY。',
    rating: '评分应为 1 到 5。',
    endBeforeStart: '结束日期必须晚于开始日期。',
    lastBeforeFirst: '截止日不能早于起始日。',
    expiryBeforeOpening: '到期日期不能早于开卡日期。',
    expiryTooEarly: '到期日期不能早于{{day}}。',
    needsNewExpiry:
      '这张卡的到期日期是{{day}}。请设置新的到期日期，这笔充值才能使用。',
    beforeOpening: '这张卡于{{day}}开卡，日期不能比这更早。',
    openingAfterEntry: '开卡日期不能晚于这张卡的第一条记录（{{day}}）。',
    pastLatestDay: '这会超出 Stampwell 支持的最晚日期（{{day}}）。',
    futureVisit: '到店时间不能晚于现在。',
    termsOverlap: '与{{from}}至{{to}}的有效期重叠。',
    pausesOverlap: '与{{from}}至{{to}}的停卡时间重叠。',
    pauseAfterEnd: '停卡最晚须从有效期的最后一天（{{day}}）开始。',
    fixedByHistory: '这张卡已有其他记录，此项不能再修改。',
    openingStays: '开卡记录请在“编辑卡”中修改。',
    addsNothing: '充值和赠送不能都为 0。',
    changesNothing: '这样余额不会有任何变化。',
    refundOverPaid: '退款不能超过实付的 {{paid}}。',
    closed: '这张卡已退卡。',
    alreadyCompleted: '这个预约已有到店记录。',
  },
  warnings: {
    overdraft: '余额将透支，变为 {{amount}}。',
    closed: '这张卡已于{{day}}退卡。',
    ended: '这张卡已于{{day}}到期。',
    paused: '这张卡停卡至{{day}}。',
    notStarted: '这张卡要到{{day}}才生效。',
    bookedAfterEnd: '超出了这张卡的有效期（至{{day}}）。',
    bookedInPast: '这个时间已经过去了。',
    reminderPassed: '提醒时间已过，不会发送提醒。',
  },
  full: {
    rowCount:
      'Stampwell 最多可保存 {{most, number}} 条记录。请删除旧卡来腾出空间。',
    rowBytes:
      'Stampwell 最多可保存 {{most, number}} MB 的记录。请删除旧卡来腾出空间。',
    photoCount:
      'Stampwell 最多可保存 {{most, number}} 张照片。请删除一些来腾出空间。',
    photoBytes:
      'Stampwell 最多可保存 {{most, number}} MB 的照片。请删除一些来腾出空间。',
  },
} satisfies Translation<'zh', 'invalid' | 'warnings' | 'full'>;
