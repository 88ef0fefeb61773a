import type { Translation } from '../translation';

export default {
  settings: {
    subtitle: '你的数据保存在本机。',
    general: '通用',
    currencyHint: '用于新添加的卡',
    currencySearch: '名称或代码',
    language: '语言',
    languageHint: '用于应用界面和提醒。',
    followPhone: '跟随系统',
    theme: '外观',
    themes: { system: '跟随系统', light: '浅色', dark: '深色' },
    reminders: '提醒',
    smartReminders: '智能提醒',
    smartRemindersHint: '到了该去的时候建议你预约',
    leadDays: '提前天数',
    leadSameDay: '当天',
    lead_other: '提前 {{count}} 天',
    expiryAlerts: '到期提醒',
    expiryAlertsHint: '到期前 30 天和 7 天各提醒一次',
    notifications: '通知',
    notificationsOn: '已允许',
    notificationsOff: '已关闭，点按前往系统设置',
    notificationsUnasked: '尚未允许，点按开启',
    spreadsheets: '表格',
    privacy: '隐私',
    appLock: '应用锁',
    appLockHint: '打开时验证指纹、面容或锁屏密码',
    about: '关于',
    version: '版本 {{version}}',
    deleteAll: '删除所有数据',
    deleteAllHint: '在本机重新开始',
    deleteAllTitle: '删除所有数据？',
    deleteAllWarning:
      'Stampwell 中所有的卡、到店记录、照片、预约和设置都将被删除。此操作无法撤销。云端的备份不受影响。',
  },
  about: {
    onPhone: {
      title: '数据留在你手里',
      body: '卡、到店记录和照片都保存在本机。Stampwell 不需要账号，也没有服务器。',
    },
    noTracking: {
      title: '无广告，无追踪',
      body: 'Stampwell 不收集你的任何个人信息或使用情况。',
    },
    leaves: {
      title: '发不发送，由你决定',
      body: '只有在你手动备份或开启自动备份时，备份才会存入你自己的 iCloud 或 Google Drive。文件和对账单只会发到你分享的地方。',
    },
    credits:
      '字体为 Rasmus Andersson 设计的 Inter，图标为 Cole Bemis 设计的 Feather。译文由 AI 模型生成。',
  },
} satisfies Translation<'zh', 'settings' | 'about'>;
