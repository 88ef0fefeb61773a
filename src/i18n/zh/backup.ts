import type { Translation } from '../translation';

export default {
  backup: {
    title: '备份',
    clouds: { icloud: 'iCloud', drive: 'Google Drive' },
    now: '立即备份',
    last: '上次备份：{{when}}',
    never: '还没有备份',
    restore: '恢复',
    restoreHint: '从 {{cloud}} 恢复',
    auto: '自动备份',
    autoHint: '每周一次，在打开 Stampwell 时进行',
    autoFailed: '自动备份未执行。{{reason}}',
    saveFile: '保存为文件',
    saveFileHint: '留存副本，或在 iPhone 与安卓手机之间迁移',
    restoreFile: '从文件恢复',
    restoreFileHint: '选择你保存过的备份',
    disconnect: '断开 Google 账号',
    disconnectHint: '备份仍会保留在 Drive 中',
    disconnected: '已断开 Google 账号，自动备份已关闭',
    done: '备份完成',
    restored: '已恢复备份',
    notMade: '备份未完成',
    notRestored: '未恢复任何数据',
    leftOutTitle: '部分照片未备份',
    leftOut_other:
      '有 {{count, number}} 张照片在本机找不到，其余内容均已备份。',
    steps: {
      connecting: '正在连接…',
      packing: '正在准备备份…',
      checking: '正在检查备份…',
      uploading: '正在上传…',
      downloading: '正在下载…',
      restoring: '正在恢复…',
    },
    replace: {
      title: '替换云端备份？',
      message:
        '云端已有一份备份（{{when}}），其中可能有本机没有的数据。如需找回这些数据，请取消并选择“恢复”。',
      confirm: '替换',
    },
    confirm: {
      title: '恢复这份备份？',
      backup: '备份（{{when}}）',
      phone: '本机现有',
      missing_other: '备份时已有 {{count, number}} 张照片缺失。',
      warning: '恢复会替换 Stampwell 在本机的所有数据。此操作无法撤销。',
    },
    counts: {
      cards_other: '{{count, number}} 张卡',
      visits_other: '{{count, number}} 条到店记录',
      bookings_other: '{{count, number}} 个预约',
      photos_other: '{{count, number}} 张照片',
    },
    older: {
      title: '最新的备份已损坏',
      message: '还有一份较早的备份（{{when}}）。目前数据没有改动。',
      confirm: '使用较早的备份',
    },
    start: {
      button: '恢复备份',
      title: '你的备份在哪里？',
      fromCloud: '在 {{cloud}} 中',
      fromFile: '在文件中',
    },
    hint: {
      never: '还没有备份过。',
      stale: '已有 30 天没备份。',
      action: '去备份',
      dismiss: '关闭备份提示',
    },
    problems: {
      unavailable: '云端不可用：未登录或未联网',
      cloudFull: '云端存储空间已满，请清理后重试。',
      phoneFull: '手机存储空间不足，请腾出约 {{megabytes, number}} MB 后重试。',
      garbled: '备份未能完整上传到云端，请重试。',
      stillDownloading: 'iCloud 仍在下载你的备份。请保持联网，几分钟后重试。',
      noBackup:
        '云端还没有备份。如果这是新手机，请确认登录的是同一个账号，并稍等几分钟。',
      noCards: '还没有可备份的内容，请先添加卡。',
      damaged: '这份备份已损坏，无法恢复。数据没有改动。',
      foreign: '这个文件不是 Stampwell 的备份。数据没有改动。',
      newer: '这份备份由更新版本的 Stampwell 创建，请更新应用后再恢复。',
      unverified: '备份未能正确写入，请重试。',
      busy: '正在备份或恢复，请等待完成。',
      notOurs:
        '云端已有一份备份（{{when}}），其中可能有本机没有的数据。你可以恢复它，或选择“立即备份”将其替换。',
    },
    tooLarge: {
      bytes: '超出了备份 {{most, number}} GB 的大小上限。',
      rowBytes: '这份备份的记录超出了 Stampwell 的 {{most, number}} MB 上限。',
      rows: '这份备份的记录超出了 Stampwell 的 {{most, number}} 条上限。',
      photos: '这份备份的照片超出了 Stampwell 的 {{most, number}} 张上限。',
      photoBytes:
        '这份备份的照片超出了 Stampwell 的 {{most, number}} MB 上限。',
    },
  },
} satisfies Translation<'zh', 'backup'>;
