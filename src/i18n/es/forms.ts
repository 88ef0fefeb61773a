import type { Translation } from '../translation';

export default {
  fields: {
    storeName: 'Negocio',
    serviceName: 'Servicio',
    category: 'Categoría',
    customCategory: 'Categoría propia',
    kind: 'Tipo',
    currency: 'Moneda',
    openedAt: 'Fecha de compra',
    paidAmount: 'Importe pagado',
    expiresAt: 'Vencimiento',
    totalVisits: 'Visitas incluidas',
    bonusVisits: 'Visitas de regalo',
    faceValue: 'Saldo incluido',
    bonusValue: 'Saldo de regalo',
    termStart: 'Fecha de inicio',
    termEnd: 'Fecha de fin',
    alreadyUsed: 'Ya usado',
    memberNumber: 'Número de socio',
    note: 'Nota',
    notes: 'Notas',
    card: 'Tarjeta',
    day: 'Fecha',
    time: 'Hora',
    addedVisits: 'Visitas añadidas',
    addedValue: 'Saldo añadido',
    specialist: 'Especialista',
    visitsUsed: 'Visitas usadas',
    amountUsed: 'Importe usado',
    rating: 'Calificación',
    firstDay: 'Primer día',
    lastDay: 'Último día',
  },
  form: {
    stars_one: '{{count}} estrella',
    stars_many: '{{count}} de estrellas',
    stars_other: '{{count}} estrellas',
    discardTitle: '¿Descartar los cambios?',
    discardHint: 'Lo que escribiste no se ha guardado.',
    discard: 'Descartar',
    warning: '¿Quieres continuar?',
    saveAnyway: 'Guardar igual',
    afterwards: 'Al guardar: {{balance}}',
  },
  cardForm: {
    new: 'Nueva tarjeta',
    edit: 'Editar tarjeta',
    saved: 'Tarjeta guardada',
    kindHint: {
      count: 'Un número de visitas, como 10 clases.',
      value: 'Saldo a favor del que se descuenta cada visita.',
      period: 'Visitas ilimitadas entre dos fechas.',
    },
    customCategoryHint: 'Una categoría tuya, como Masajes.',
    alreadyUsedHint: 'Si empezaste a usar la tarjeta antes de añadirla aquí.',
    surplus: 'El saldo incluido supera en {{amount}} lo que pagaste.',
    countAsBonus: 'Contar como regalo',
  },
  topUpForm: {
    edit: 'Editar recarga',
    saved: 'Recarga guardada',
    expiryHint:
      'La tarjeta es válida hasta el {{day}}. Elige una fecha para cambiarlo.',
  },
  visitForm: {
    edit: 'Editar visita',
    saved: 'Visita guardada',
    logAnyway: 'Añadir igual',
    futureTitle: 'Ese momento aún no ha llegado',
    bookInstead: 'Crear reserva',
    openingTitle: 'Es anterior a la compra de la tarjeta',
    moveOpening: 'Mover fecha de compra',
  },
  adjustmentForm: {
    matched: {
      title: 'Ajustar saldo',
      hint: 'Si las cuentas del negocio no coinciden con las tuyas, escribe su cifra. La diferencia queda en el historial como un ajuste.',
      figure: 'Saldo según el negocio',
      saved: 'Saldo ajustado',
    },
    noShow: {
      title: 'Cargo por ausencia',
      hint: 'El cargo se descuenta del saldo y no cuenta como visita.',
      figure: 'Cargo',
      saved: 'Ausencia registrada',
    },
    closed: {
      title: 'Cerrar con reembolso',
      hint: 'La tarjeta queda en cero y se archiva. Escribe 0 si no te devolvieron nada.',
      figure: 'Reembolso',
      saved: 'Tarjeta cerrada',
    },
    correction: 'Ajuste: {{amount}}',
    loss: 'Se cuenta como perdido: {{amount}}',
  },
  pauseForm: {
    title: 'Pausar tarjeta',
    hint: 'Para cuando el negocio congela tu tarjeta. El vencimiento se aplaza lo que dure la pausa.',
    length_one: 'Pausa de {{count}} día',
    length_many: 'Pausa de {{count}} de días',
    length_other: 'Pausa de {{count}} días',
    saved: 'Pausa guardada',
  },
} satisfies Translation<
  'es',
  | 'fields'
  | 'form'
  | 'cardForm'
  | 'topUpForm'
  | 'visitForm'
  | 'adjustmentForm'
  | 'pauseForm'
>;
