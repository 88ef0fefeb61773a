import type { Translation } from '../translation';

export default {
  sheets: {
    import: 'Importar hoja',
    importHint: 'Añade tarjetas desde un archivo CSV',
    export: 'Exportar hojas',
    exportHint: 'Dos archivos CSV: tus tarjetas y luego su historial',
    exporting: 'Preparando los archivos…',
    nothingToExport: 'Aún no hay tarjetas que exportar.',
    heading: 'Revisa tus tarjetas',
    subtitle: 'No se guarda nada hasta que toques Importar.',
    confirm: 'Importar',
    confirmCards_one: 'Importar {{count, number}} tarjeta',
    confirmCards_many: 'Importar {{count, number}} de tarjetas',
    confirmCards_other: 'Importar {{count, number}} tarjetas',
    importing: 'Importando…',
    imported_one: '{{count, number}} tarjeta importada',
    imported_many: '{{count, number}} de tarjetas importadas',
    imported_other: '{{count, number}} tarjetas importadas',
    unreadable: 'No se puede importar este archivo',
    chooseAnother: 'Elegir otro archivo',
    line: 'Línea {{line}}',
    sameAs: 'Igual a la línea {{line}}',
    skipped: 'Omitida',
    paidOn: 'Pago de {{amount}} el {{day}}',
    sections: {
      unknown: 'Columnas no reconocidas',
      columns: 'Columnas',
      problems: 'Filas con problemas',
      cards: 'Tarjetas nuevas',
      existing: 'Ya están en Stampwell',
    },
    counts: {
      cards: 'Nuevas: {{number}}',
      problems: 'Con problemas: {{number}}',
      existing: 'Omitidas: {{number}}',
      leftOut: 'Columnas omitidas: {{number}}',
    },
    hints: {
      unknown: 'Indica qué contiene cada una; si no, se omitirá.',
      columns: 'Lo que contiene cada columna de la hoja.',
      problems:
        'Estas no se importan. Corrígelas en la hoja y vuelve a importarla.',
      cards: 'Así se verán en la pantalla Tarjetas.',
      existing: 'Estas se quedan como están en la app.',
    },
    allColumns: 'Ver todas las columnas',
    unnamedColumn: 'Columna {{number}}',
    columnExample: 'Por ejemplo: {{text}}',
    leaveOut: 'Omitir',
    currencyHint: 'Para las filas que no la indican',
    undated_one:
      '{{count, number}} tarjeta no tiene fecha de compra. Se usará la de hoy, o su fecha más antigua si ya pasó.',
    undated_many:
      '{{count, number}} de tarjetas no tienen fecha de compra. En cada una se usará la de hoy, o su fecha más antigua si ya pasó.',
    undated_other:
      '{{count, number}} tarjetas no tienen fecha de compra. En cada una se usará la de hoy, o su fecha más antigua si ya pasó.',
    questions: {
      dateOrder: '¿Qué fecha es “{{text}}” en la línea {{line}}?',
      decimalMark: '¿Cuánto es “{{text}}” en la línea {{line}}?',
      hint: 'Tu respuesta se aplica a toda la hoja.',
      whole: '{{number}}, sin decimales',
      fraction: '{{number}} con decimales',
    },
    columns: {
      balance: 'Saldo',
      archived: 'Archivada',
      parts: 'Partes',
      entry: 'Movimiento',
      refund: 'Reembolso',
      change: 'Variación',
      bonus: 'Regalo',
    },
    words: {
      yes: 'Sí, s, verdadero, x',
      no: 'No, n, falso',
      nothing:
        'n/d, no aplica, ninguno, ninguna, nunca, no vence, no caduca, sin vencimiento, sin caducidad, sin límite, ilimitado, ilimitadas',
      total: 'total, totales, subtotal, total general, suma',
    },
    file: {
      tooLarge:
        'Una hoja puede ocupar hasta {{most, number}} MB. Divídela en archivos más pequeños.',
      tooManyRows:
        'Una hoja puede tener hasta {{most, number}} filas. Divídela en archivos más pequeños.',
      notText:
        'Es un libro de hojas de cálculo o un texto que no está en UTF-8. Guárdalo como “CSV UTF-8” desde tu programa y elige ese archivo.',
      empty: 'Esta hoja no contiene tarjetas.',
      noHeader:
        'A esta hoja le falta la fila con los nombres de las columnas. Añádela encima de las tarjetas, con nombres como Negocio, Servicio, Importe pagado y Visitas incluidas.',
      quotes:
        'La línea {{line}} tiene unas comillas sin cerrar o fuera de lugar. Quítalas o vuelve a guardar la hoja como “CSV UTF-8”.',
      secondTable:
        'En la línea {{line}} empieza otra tabla con columnas distintas. Guarda cada tabla en un archivo aparte.',
      history:
        'Este es un historial exportado. Para importar tarjetas, elige el archivo de tarjetas que se exportó con él.',
      missingColumn:
        'Falta la columna “{{field}}”, que todas las tarjetas necesitan.',
      doubledColumn:
        'Hay más de una columna de “{{field}}”. Omite todas menos una.',
    },
    row: {
      at: '{{field}}: {{reason}}',
      atText: '{{field}} “{{text}}”: {{reason}}',
      ragged:
        'Esta fila tiene más celdas que columnas. Pon entre comillas los textos o importes que contengan el separador.',
      date: 'Escribe una fecha con día, mes y año, como 2027-03-31.',
      serial:
        'Esta fecha se guardó como número. Aplica formato de fecha a su columna y vuelve a guardar.',
      notCard:
        'Esto no es una tarjeta: debe tener negocio, servicio e importe pagado.',
      mixedDates:
        'Las líneas {{first}} y {{second}} ponen el día y el mes en distinto orden, así que esta fecha no está clara. Escríbela como 2027-03-31.',
      oneOf: 'Usa una de estas opciones: {{choices}}.',
      noKind:
        'Indícalo, o completa Visitas incluidas, Saldo incluido o Fecha de fin.',
      notOfKind:
        'Una tarjeta de tipo {{kind}} no lleva este dato. Vacía la celda o cambia el Tipo.',
      otherCurrency: 'No está en {{currency}}, la moneda de la fila.',
      unclearSign:
        'Varias monedas usan este símbolo. Elige una o pon su código en una columna Moneda.',
      shortened:
        'Puede que el programa de hojas de cálculo haya acortado este número. Aplica formato de texto a la celda y escribe todos sus dígitos.',
      balance: 'Escribe lo que queda en la tarjeta: {{most}} como máximo.',
      balanceDiffers:
        'Las otras celdas dan un saldo de {{balance}}. Corrígelas o vacía esta.',
    },
  },
} satisfies Translation<'es', 'sheets'>;
