import type { Translation } from '../translation';

export default {
  app: { name: 'Stampwell', tagline: 'Aprovecha lo que pagaste.' },
  tabs: {
    Cards: 'Tarjetas',
    Bookings: 'Reservas',
    Stats: 'Resumen',
    Settings: 'Ajustes',
  },
  common: {
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    delete: 'Eliminar',
    done: 'Listo',
    save: 'Guardar',
    search: 'Buscar',
    undo: 'Deshacer',
    tryAgain: 'Reintentar',
    loading: 'Cargando',
    optional: 'Opcional',
    notSet: 'Sin definir',
    clear: 'Borrar {{field}}',
    openSettings: 'Abrir ajustes',
    noMatches: 'No hay resultados',
    failed: 'Algo salió mal y no se hizo ningún cambio. Inténtalo de nuevo.',
    loadFailed: 'No se pudo cargar.',
    gone: 'Este elemento se eliminó.',
    dayAndTime: '{{day}}, {{time}}',
    dayRange: '{{from}} – {{to}}',
  },
  patterns: {
    day: 'D [de] MMMM',
    dayAndYear: 'D [de] MMMM [de] YYYY',
    fullDay: 'D MMM YYYY',
    weekday: 'ddd D MMM',
    weekdayAndYear: 'ddd D MMM YYYY',
    month: 'MMMM',
    monthAndYear: 'MMMM [de] YYYY',
    year: 'YYYY',
    time12: 'h:mm a',
    time24: 'H:mm',
  },
  startup: {
    title: 'No se pudieron abrir tus datos',
    cannotOpen:
      'No se cambió ni se eliminó nada. Comprueba que el teléfono tenga espacio libre y que Stampwell no esté abierto dos veces, e inténtalo de nuevo.',
    newerData:
      'Se guardaron con una versión más reciente de Stampwell. Actualiza la app para abrirlos. No se hizo ningún cambio.',
  },
  lock: {
    title: 'Stampwell está bloqueado',
    hint: 'Usa tu huella, tu rostro o tu código para abrirlo.',
    unlock: 'Desbloquear',
    prompt: 'Desbloquear Stampwell',
    needsPasscode:
      'Primero configura un código, tu huella o tu rostro en los ajustes del teléfono.',
  },
} satisfies Translation<
  'es',
  'app' | 'tabs' | 'common' | 'patterns' | 'startup' | 'lock'
>;
