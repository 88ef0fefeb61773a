import type { Translation } from '../translation';

export default {
  app: { name: 'Stampwell', tagline: '花过的钱，都用起来。' },
  tabs: {
    Cards: '卡包',
    Bookings: '预约',
    Stats: '统计',
    Settings: '设置',
  },
  common: {
    back: '返回',
    cancel: '取消',
    close: '关闭',
    delete: '删除',
    done: '完成',
    save: '保存',
    search: '搜索',
    undo: '撤销',
    tryAgain: '重试',
    loading: '加载中',
    optional: '选填',
    notSet: '未设置',
    clear: '清除{{field}}',
    openSettings: '去设置',
    noMatches: '没有找到相关结果',
    failed: '操作未成功，数据没有改动。请重试。',
    loadFailed: '加载失败。',
    gone: '该内容已被删除。',
    dayAndTime: '{{day}} {{time}}',
    dayRange: '{{from}}至{{to}}',
  },
  patterns: {
    day: 'M月D日',
    dayAndYear: 'YYYY年M月D日',
    fullDay: 'YYYY年M月D日',
    weekday: 'M月D日 ddd',
    weekdayAndYear: 'YYYY年M月D日 ddd',
    month: 'M月',
    monthAndYear: 'YYYY年M月',
    year: 'YYYY年',
    time12: 'Ah:mm',
    time24: 'HH:mm',
  },
  startup: {
    title: '无法打开你的数据',
    cannotOpen:
      '数据没有被改动或删除。请确认手机还有可用空间，且没有重复打开 Stampwell，然后重试。',
    newerData:
      '这些数据由更新版本的 Stampwell 保存，请更新应用后再打开。数据没有改动。',
  },
  lock: {
    title: 'Stampwell 已锁定',
    hint: '请使用指纹、面容或锁屏密码解锁。',
    unlock: '解锁',
    prompt: '解锁 Stampwell',
    needsPasscode: '请先在手机设置中设定锁屏密码、指纹或面容。',
  },
} satisfies Translation<
  'zh',
  'app' | 'tabs' | 'common' | 'patterns' | 'startup' | 'lock'
>;
