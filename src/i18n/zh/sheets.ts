import type { Translation } from '../translation';

export default {
  sheets: {
    import: '导入表格',
    importHint: '从 CSV 文件添加卡',
    export: '导出表格',
    exportHint: '两个 CSV 文件：先导出卡，再导出明细',
    exporting: '正在准备文件…',
    nothingToExport: '还没有可导出的卡。',
    heading: '核对你的卡',
    subtitle: '点按“导入”之前不会保存任何内容。',
    confirm: '导入',
    confirmCards_other: '导入 {{count, number}} 张卡',
    importing: '正在导入…',
    imported_other: '已导入 {{count, number}} 张卡',
    unreadable: '无法导入这个文件',
    chooseAnother: '选择其他文件',
    line: '第 {{line}} 行',
    sameAs: '与第 {{line}} 行相同',
    skipped: '已跳过',
    paidOn: '{{day}}实付 {{amount}}',
    sections: {
      unknown: '未识别的列',
      columns: '列',
      problems: '有问题的行',
      cards: '新增的卡',
      existing: '已有的卡',
    },
    counts: {
      cards: '新增：{{number}}',
      problems: '有问题：{{number}}',
      existing: '跳过：{{number}}',
      leftOut: '不导入的列：{{number}}',
    },
    hints: {
      unknown: '请指定每一列的内容，否则不会导入。',
      columns: '表格中每一列对应的内容。',
      problems: '这些行不会导入。请在表格中改正后重新导入。',
      cards: '它们在“卡包”中会这样显示。',
      existing: '这些卡在应用中保持不变。',
    },
    allColumns: '显示所有列',
    unnamedColumn: '第 {{number}} 列',
    columnExample: '例如：{{text}}',
    leaveOut: '不导入',
    currencyHint: '用于未注明币种的行',
    undated_other:
      '有 {{count, number}} 张卡没有开卡日期，将记为今天；如果卡上有已过去的日期，则取最早的一个。',
    questions: {
      dateOrder: '第 {{line}} 行的“{{text}}”是哪一天？',
      decimalMark: '第 {{line}} 行的“{{text}}”是多少？',
      hint: '你的选择将用于整张表格。',
      whole: '{{number}}，没有小数',
      fraction: '{{number}}，后面是小数',
    },
    columns: {
      balance: '余额',
      archived: '已归档',
      parts: '拆分笔数',
      entry: '记录类型',
      refund: '退款',
      change: '变动',
      bonus: '赠送',
    },
    words: {
      yes: '是, 对',
      no: '否, 不是',
      nothing:
        '无, 没有, 暂无, 不限, 不限次, 永久, 永久有效, 长期, 长期有效, 无期限',
      total: '合计, 总计, 小计, 共计, 汇总',
    },
    file: {
      tooLarge: '表格不能超过 {{most, number}} MB，请拆分成较小的文件。',
      tooManyRows: '表格不能超过 {{most, number}} 行，请拆分成较小的文件。',
      notText:
        '这是工作簿，或不是 UTF-8 编码的文本。请在表格软件中另存为“CSV UTF-8”，再选择该文件。',
      empty: '这张表格里没有卡。',
      noHeader:
        '这张表格没有表头。请在卡的上方加一行列名，如“门店”“项目”“实付金额”“购买次数”。',
      quotes:
        '第 {{line}} 行有未闭合或位置不对的引号。请删掉它，或将表格重新另存为“CSV UTF-8”。',
      secondTable:
        '从第 {{line}} 行起是另一张表，列与前面的不同。请将每张表单独保存为一个文件。',
      history: '这是导出的明细文件。要导入卡，请选择与它一同导出的卡文件。',
      missingColumn: '缺少“{{field}}”列，每张卡都需要这一项。',
      doubledColumn: '有多列对应“{{field}}”，请只保留一列。',
    },
    row: {
      at: '{{field}}：{{reason}}',
      atText: '{{field}}“{{text}}”：{{reason}}',
      ragged:
        '这一行的单元格比列数多。请给含有分隔符的文字或金额加上英文双引号。',
      date: '请写明年、月、日，如 2027-03-31。',
      serial: '这个日期被保存成了数字。请将该列设为日期格式后重新保存。',
      notCard: '这一行不是一张卡，卡需要有门店、项目和实付金额。',
      mixedDates:
        '第 {{first}} 行和第 {{second}} 行的月、日顺序不同，无法确定这个日期。请按 2027-03-31 的格式填写。',
      oneOf: '请填写以下之一：{{choices}}。',
      noKind: '请填写此项，或填写“购买次数”“面值”“结束日期”之一。',
      notOfKind: '{{kind}}没有这一项。请清空单元格，或更改“卡类型”。',
      otherCurrency: '与这一行的币种（{{currency}}）不一致。',
      unclearSign: '多个币种使用这个符号。请选择一种，或在“币种”列中填写代码。',
      shortened:
        '这个数字可能被表格软件截短了。请将单元格设为文本格式，再输入完整的数字。',
      balance: '请填写卡的余额，最多 {{most}}。',
      balanceDiffers:
        '按其他单元格计算应剩 {{balance}}。请改正那些单元格，或清空此项。',
    },
  },
} satisfies Translation<'zh', 'sheets'>;
