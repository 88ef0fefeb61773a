import type { Translation } from '../translation';

export default {
  settings: {
    subtitle: 'Tus datos se quedan en este teléfono.',
    general: 'General',
    currencyHint: 'Para tarjetas nuevas',
    currencySearch: 'Nombre o código',
    language: 'Idioma',
    languageHint: 'Para la app y sus recordatorios.',
    followPhone: 'El del teléfono',
    theme: 'Tema',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    reminders: 'Recordatorios',
    smartReminders: 'Recordatorios inteligentes',
    smartRemindersHint: 'Avisan cuando toca reservar',
    leadDays: 'Anticipación',
    leadSameDay: 'El mismo día',
    lead_one: '{{count}} día antes',
    lead_many: '{{count}} de días antes',
    lead_other: '{{count}} días antes',
    expiryAlerts: 'Avisos de vencimiento',
    expiryAlertsHint: '30 y 7 días antes de vencer',
    notifications: 'Notificaciones',
    notificationsOn: 'Permitidas',
    notificationsOff: 'Desactivadas. Toca para abrir los ajustes del sistema',
    notificationsUnasked: 'Aún sin permiso. Toca para permitirlas',
    spreadsheets: 'Hojas de cálculo',
    privacy: 'Privacidad',
    appLock: 'Bloqueo de la app',
    appLockHint: 'Pide tu huella, tu rostro o tu código',
    about: 'Acerca de',
    version: 'Versión {{version}}',
    deleteAll: 'Eliminar todos los datos',
    deleteAllHint: 'Empieza de cero en este teléfono',
    deleteAllTitle: '¿Eliminar todos los datos?',
    deleteAllWarning:
      'Se eliminarán todas las tarjetas, visitas, fotos, reservas y ajustes de Stampwell en este teléfono. No se puede deshacer. Las copias de seguridad de tu nube se conservan.',
  },
  about: {
    onPhone: {
      title: 'Tus datos se quedan contigo',
      body: 'Las tarjetas, las visitas y las fotos se guardan en este teléfono. Stampwell no usa cuentas ni servidores.',
    },
    noTracking: {
      title: 'Sin anuncios ni rastreo',
      body: 'Stampwell no recopila nada sobre ti ni sobre cómo lo usas.',
    },
    leaves: {
      title: 'Solo sale lo que tú envías',
      body: 'Las copias de seguridad van a tu propio iCloud o Google Drive, y solo si pides una o activas la copia automática. Un archivo o un estado de cuenta va adonde tú lo compartas.',
    },
    credits:
      'Tipografía Inter, de Rasmus Andersson, e iconos Feather, de Cole Bemis. Las traducciones las hizo un modelo de IA.',
  },
} satisfies Translation<'es', 'settings' | 'about'>;
