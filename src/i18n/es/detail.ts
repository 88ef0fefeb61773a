import type { Translation } from '../translation';

export default {
  detail: {
    usage: 'Nivel de uso',
    totalPaid: 'Pagado',
    costPerVisit: 'Costo por visita',
    soFar: '{{amount}} hasta ahora',
    ifAllUsed: '{{amount}} si las usas todas',
    goodThrough: 'Válida hasta',
    pausedUntil: 'En pausa hasta',
    lost: 'Perdido',
    nextBooking: 'Próxima reserva',
    history: 'Historial',
    chart: 'Evolución del saldo',
    chartSummary:
      'Evolución del saldo: {{first}} el {{from}} y {{last}} ahora.',
    logVisit: 'Añadir visita',
    topUp: 'Recargar',
    renew: 'Renovar',
    book: 'Reservar',
    edit: 'Editar',
    archive: 'Archivar',
    unarchive: 'Desarchivar',
    more: 'Más',
    buyAgain: 'Volver a comprar',
    pause: 'Pausar',
    endPause: 'Reanudar',
    shareStatement: 'Compartir estado de cuenta',
    archived: 'Tarjeta archivada',
    unarchived: 'Tarjeta desarchivada',
    pauseEnded: 'Pausa terminada',
    deleted: 'Se eliminó',
    deleteCard: '¿Eliminar esta tarjeta?',
    deleteCardHint:
      'Se eliminará la tarjeta de {{service}} en {{store}} con sus recargas, visitas, fotos y reservas. No se puede deshacer.',
    reopen: '¿Reabrir esta tarjeta?',
    reopenHint:
      'Se quitarán el cierre y el reembolso, y la tarjeta recuperará su saldo.',
    futureBookings: '¿Cancelar también sus reservas?',
    futureBookingsHint: 'Esta tarjeta tiene reservas pendientes.',
    cancelBookings: 'Cancelar reservas',
    keepBookings: 'Mantener reservas',
    deleteEntry: '¿Eliminar este movimiento?',
    deleteEntryHint:
      '{{entry}}, {{day}}. La tarjeta se volverá a calcular sin este movimiento.',
  },
  photos: {
    title: 'Fotos',
    take: 'Tomar foto',
    choose: 'Elegir fotos',
    numbered: 'Foto {{number}}',
    remove: 'Quitar foto {{number}}',
    position: 'Foto {{number}} de {{total}}',
    previous: 'Foto anterior',
    next: 'Foto siguiente',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    most: 'Una visita puede tener hasta {{most}} fotos.',
    missing: 'Falta el archivo de esta foto.',
    delete: '¿Eliminar esta foto?',
    deleteHint: 'La visita se conserva. No se puede deshacer.',
    denied: {
      camera:
        'Stampwell necesita la cámara para fotografiar un recibo. Puedes dar permiso en los ajustes o guardar la visita sin fotos.',
      library:
        'Stampwell necesita acceso a tus fotos para adjuntar un recibo. Puedes dar permiso en los ajustes o guardar la visita sin fotos.',
    },
    unavailable:
      'Esta función no está disponible en este teléfono. Puedes guardar la visita sin fotos.',
  },
} satisfies Translation<'es', 'detail' | 'photos'>;
