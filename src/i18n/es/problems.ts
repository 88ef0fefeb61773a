import type { Translation } from '../translation';

export default {
  invalid: {
    form: 'Revisa los campos marcados.',
    required: 'Este campo es obligatorio.',
    tooLong: 'Usa {{most, number}} caracteres como máximo.',
    day: 'Indica una fecha entre el {{from}} y el {{to}}.',
    time: 'Indica una hora.',
    wholeNumber: 'Escribe un número entero entre {{least}} y {{most}}.',
    amount: 'Escribe un importe, como {{example}}.',
    negative: 'El importe no puede ser negativo.',
    noDecimals: 'Los importes en {{currency}} no llevan decimales.',
    decimals:
      'Los importes en {{currency}} llevan {{most}} decimales como máximo.',
    overCap: 'El máximo es {{cap}}.',
    currency: 'Usa un código de moneda, como USD.',
    rating: 'La calificación va de 1 a 5.',
    endBeforeStart: 'La fecha de fin debe ser posterior a la de inicio.',
    lastBeforeFirst: 'El último día no puede ser anterior al primero.',
    expiryBeforeOpening:
      'El vencimiento no puede ser anterior a la fecha de compra.',
    expiryTooEarly: 'El vencimiento no puede ser anterior al {{day}}.',
    needsNewExpiry:
      'El vencimiento de esta tarjeta es el {{day}}. Indica uno nuevo para usar esta recarga.',
    beforeOpening:
      'Esta tarjeta se compró el {{day}}. La fecha no puede ser anterior.',
    openingAfterEntry:
      'La fecha de compra no puede ser posterior al primer movimiento de la tarjeta, del {{day}}.',
    pastLatestDay:
      'Eso pasaría del {{day}}, la última fecha que admite Stampwell.',
    futureVisit: 'No se puede añadir una visita futura.',
    termsOverlap: 'Se superpone con el periodo del {{from}} al {{to}}.',
    pausesOverlap: 'Se superpone con la pausa del {{from}} al {{to}}.',
    pauseAfterEnd:
      'La pausa debe empezar a más tardar el {{day}}, último día de la tarjeta.',
    fixedByHistory:
      'No se puede cambiar cuando la tarjeta ya tiene otros movimientos.',
    openingStays: 'Para cambiar la compra inicial, edita la tarjeta.',
    addsNothing: 'Una recarga tiene que añadir algo.',
    changesNothing: 'El saldo quedaría igual.',
    refundOverPaid: 'El reembolso no puede superar lo que pagaste: {{paid}}.',
    closed: 'Esta tarjeta está cerrada.',
    alreadyCompleted: 'Esta reserva ya tiene una visita.',
  },
  warnings: {
    overdraft: 'El saldo quedará en negativo: {{amount}}.',
    closed: 'Esta tarjeta se cerró el {{day}}.',
    ended: 'Esta tarjeta era válida hasta el {{day}}.',
    paused: 'Esta tarjeta está en pausa hasta el {{day}}.',
    notStarted: 'Esta tarjeta no empieza hasta el {{day}}.',
    bookedAfterEnd: 'La tarjeta solo es válida hasta el {{day}}.',
    bookedInPast: 'Esa hora ya pasó.',
    reminderPassed: 'La hora del recordatorio ya pasó, así que no se enviará.',
  },
  full: {
    rowCount:
      'Stampwell admite hasta {{most, number}} registros. Elimina una tarjeta antigua para liberar espacio.',
    rowBytes:
      'Stampwell admite hasta {{most, number}} MB de registros. Elimina una tarjeta antigua para liberar espacio.',
    photoCount:
      'Stampwell admite hasta {{most, number}} fotos. Elimina algunas para liberar espacio.',
    photoBytes:
      'Stampwell admite hasta {{most, number}} MB de fotos. Elimina algunas para liberar espacio.',
  },
} satisfies Translation<'es', 'invalid' | 'warnings' | 'full'>;
