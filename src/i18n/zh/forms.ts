import type { Translation } from '../translation';

export default {
  fields: {
    storeName: '门店',
    serviceName: '项目',
    category: '分类',
    customCategory: '自定义分类',
    kind: '卡类型',
    currency: '币种',
    openedAt: '开卡日期',
    paidAmount: '实付金额',
    expiresAt: '到期日期',
    totalVisits: '购买次数',
    bonusVisits: '赠送次数',
    faceValue: '面值',
    bonusValue: '赠送金额',
    termStart: '开始日期',
    termEnd: '结束日期',
    alreadyUsed: '此前已用',
    memberNumber: '会员卡号',
    note: '备注',
    notes: '备注',
    card: '使用的卡',
    day: '日期',
    time: '时间',
    addedVisits: '充值次数',
    addedValue: '充值金额',
    specialist: '技师/教练',
    visitsUsed: '消费次数',
    amountUsed: '消费金额',
    rating: '评分',
    firstDay: '起始日',
    lastDay: '截止日',
  },
  form: {
    stars_other: '{{count}} 星',
    discardTitle: '放弃修改？',
    discardHint: '你填写的内容还没有保存。',
    discard: '放弃',
    warning: '确定继续吗？',
    saveAnyway: '仍要保存',
    afterwards: '保存后：{{balance}}',
  },
  cardForm: {
    new: '添加卡',
    edit: '编辑卡',
    saved: '卡已保存',
    kindHint: {
      count: '按次数使用，如 10 节课的课包。',
      value: '预存一笔钱，每次到店从中扣款。',
      period: '有效期内不限次数，如月卡、年卡。',
    },
    customCategoryHint: '自己起个分类名，如“按摩”。',
    alreadyUsedHint: '如果这张卡在添加之前已经用过，请填写。',
    surplus: '面值比实付金额多 {{amount}}。',
    countAsBonus: '记为赠送',
  },
  topUpForm: {
    edit: '编辑充值',
    saved: '充值已保存',
    expiryHint: '这张卡的有效期至{{day}}。如需更改，请选择新日期。',
  },
  visitForm: {
    edit: '编辑到店记录',
    saved: '到店记录已保存',
    logAnyway: '仍要记录',
    futureTitle: '这个时间还没到',
    bookInstead: '改为预约',
    openingTitle: '这一天还没有开卡',
    moveOpening: '提前开卡日期',
  },
  adjustmentForm: {
    matched: {
      title: '按门店校正余额',
      hint: '如果门店的记录和你的不一致，请填写门店的数字。差额会作为一条校正记入明细。',
      figure: '门店记录的余额',
      saved: '余额已校正',
    },
    noShow: {
      title: '爽约扣费',
      hint: '费用从余额中扣除，不计入到店次数。',
      figure: '本次扣除',
      saved: '爽约已记录',
    },
    closed: {
      title: '退卡退款',
      hint: '这张卡将被清零并归档。如果没有拿到退款，请填 0。',
      figure: '退款金额',
      saved: '已退卡',
    },
    correction: '校正：{{amount}}',
    loss: '计为损失：{{amount}}',
  },
  pauseForm: {
    title: '停卡',
    hint: '在门店办理停卡后记在这里，有效期会按停卡天数顺延。',
    length_other: '停卡 {{count}} 天',
    saved: '停卡已保存',
  },
} satisfies Translation<
  'zh',
  | 'fields'
  | 'form'
  | 'cardForm'
  | 'topUpForm'
  | 'visitForm'
  | 'adjustmentForm'
  | 'pauseForm'
>;
