import type { Translation } from '../translation';

export default {
  stats: {
    subtitle: 'En qué se va el dinero.',
    spans: { month: 'Mes', year: 'Año', all: 'Todo' },
    previous: 'Anterior',
    next: 'Siguiente',
    empty: 'Añade visitas para ver estadísticas',
    emptyHint:
      'Aquí verás tus gastos, tus visitas y las tarjetas que no estás usando.',
    totalPaid: 'Total pagado',
    visits: 'Visitas',
    lost: 'Perdido al vencer',
    refunds: 'Reembolsos',
    paidByCategory: 'Pagos por categoría',
    paidByMonth: 'Pagos por mes',
    visitsByCategory: 'Visitas por categoría',
    unused: 'Tarjetas sin usar',
    showAll: 'Ver las {{total, number}}',
    idle_one: '{{count}} día sin visitas',
    idle_many: '{{count}} de días sin visitas',
    idle_other: '{{count}} días sin visitas',
    neverUsed: 'Aún sin visitas',
    neverUsedFor_one: 'Aún sin visitas tras {{count}} día',
    neverUsedFor_many: 'Aún sin visitas tras {{count}} de días',
    neverUsedFor_other: 'Aún sin visitas tras {{count}} días',
  },
} satisfies Translation<'es', 'stats'>;
