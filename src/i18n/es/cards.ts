import type { Translation } from '../translation';

export default {
  categories: {
    nails: 'Uñas',
    lashes: 'Pestañas',
    beauty: 'Belleza',
    gym: 'Gimnasio',
    swim: 'Natación',
    footcare: 'Cuidado de pies',
    other: 'Otros',
  },
  kinds: { count: 'Paquete', value: 'Monedero', period: 'Membresía' },
  flags: {
    usedUp: 'Agotada',
    expired: 'Vencida',
    archived: 'Archivada',
    owing: 'Con deuda',
    paused: 'En pausa',
    endingSoon: 'Por vencer',
    runningLow: 'Queda poco',
  },
  card: {
    visits_one: '{{number}} visita',
    visits_many: '{{number}} de visitas',
    visits_other: '{{number}} visitas',
    visitsLeft_one: 'Queda {{number}} visita',
    visitsLeft_many: 'Quedan {{number}} de visitas',
    visitsLeft_other: 'Quedan {{number}} visitas',
    valueLeft: 'Quedan {{amount}}',
    owing: 'Deuda de {{amount}}',
    daysLeft_one: 'Queda {{count}} día',
    daysLeft_many: 'Quedan {{count}} de días',
    daysLeft_other: 'Quedan {{count}} días',
    lastDay: 'Último día',
    starts: 'Empieza el {{day}}',
    ended: 'No quedan días',
    endedOn: 'Venció el {{day}}',
    closedOn: 'Cerrada el {{day}}',
    goodThrough: 'Válida hasta el {{day}}',
    perWeek: '{{number}} por semana',
  },
  cards: {
    add: 'Añadir tarjeta',
    filters: {
      active: 'Activas',
      ended: 'Terminadas',
      archived: 'Archivadas',
    },
    searchHint: 'Negocio, servicio o categoría',
    prepaidLeft: 'Prepago restante',
    atRisk: 'En riesgo',
    none: 'Aún no tienes tarjetas',
    noneHint:
      'Añade un paquete, un monedero o una membresía. Stampwell cuenta tus visitas y te avisa antes de que pierdas alguna.',
    empty: {
      active: 'No hay tarjetas activas',
      ended: 'No hay tarjetas vencidas ni agotadas',
      archived: 'No hay tarjetas archivadas',
    },
    emptyHint: {
      active: 'Añade una tarjeta o recarga una que haya terminado.',
      ended:
        'Las tarjetas pasan aquí al terminar, listas para recargar o volver a comprar.',
      archived:
        'Archiva una tarjeta para quitarla de la vista sin perder su historial.',
    },
    noMatchesHint: 'Prueba con menos palabras o con otro filtro.',
    checkIn: 'Ya llegué',
    checkedIn: 'Visita registrada en {{store}}',
  },
  forecast: {
    both: '{{outlook}} {{advice}}',
    onTrack: 'A tu ritmo, lo habrás usado todo para el {{day}}.',
    visits_one: 'A tu ritmo, el {{day}} te sobrará {{left}} ({{cost}}).',
    visits_many: 'A tu ritmo, el {{day}} te sobrarán {{left}} ({{cost}}).',
    visits_other: 'A tu ritmo, el {{day}} te sobrarán {{left}} ({{cost}}).',
    value: 'A tu ritmo, el {{day}} te sobrarán {{left}}.',
    valueAndCost:
      'A tu ritmo, el {{day}} te sobrarán {{left}} (que te costaron {{cost}}).',
    goEvery_one: 'Ve cada día para usarlas todas.',
    goEvery_many: 'Ve cada {{count}} de días para usarlas todas.',
    goEvery_other: 'Ve cada {{count}} días para usarlas todas.',
    tooFewDays:
      'Ni con una visita al día las usarías todas: pide más plazo en el negocio.',
    useWeekly: 'Usa {{weekly}} por semana para aprovecharlo todo.',
  },
  entries: {
    opening: 'Compra inicial',
    topUp: 'Recarga',
    renewal: 'Renovación',
    visit: 'Visita',
    pause: 'Pausa',
    alreadyUsed: 'Ya usado',
    matched: 'Ajuste de saldo',
    noShow: 'Cargo por ausencia',
    closed: 'Cierre',
    paid: 'Pago de {{amount}}',
    refunded: 'Reembolso de {{amount}}',
    bonus: '{{amount}} de regalo',
  },
  statement: {
    title: 'Estado de cuenta: {{service}} en {{store}}',
    member: 'Número de socio {{number}}',
    asOf: 'Al {{day}}',
    balance: 'Saldo: {{amount}}',
  },
} satisfies Translation<
  'es',
  | 'categories'
  | 'kinds'
  | 'flags'
  | 'card'
  | 'cards'
  | 'forecast'
  | 'entries'
  | 'statement'
>;
