import type { Translation } from '../translation';

export default {
  backup: {
    title: 'Copia de seguridad',
    clouds: { icloud: 'iCloud', drive: 'Google Drive' },
    now: 'Crear copia ahora',
    last: 'Última copia: {{when}}',
    never: 'Aún no hay copias',
    restore: 'Restaurar',
    restoreHint: 'Desde {{cloud}}',
    auto: 'Copia automática',
    autoHint: 'Cada semana, al abrir Stampwell',
    autoFailed: 'No se hizo la copia automática. {{reason}}',
    saveFile: 'Guardar en un archivo',
    saveFileHint: 'Conserva una copia o pasa tus datos entre iPhone y Android',
    restoreFile: 'Restaurar desde un archivo',
    restoreFileHint: 'Elige una copia que hayas guardado',
    disconnect: 'Desconectar Google',
    disconnectHint: 'Tus copias se quedan en Drive',
    disconnected: 'Google se desconectó y la copia automática se desactivó',
    done: 'Copia completada',
    restored: 'Copia restaurada',
    notMade: 'La copia no se completó',
    notRestored: 'No se restauró nada',
    leftOutTitle: 'Se omitieron algunas fotos',
    leftOut_one:
      'Faltaba {{count}} foto en este teléfono. Todo lo demás está en la copia.',
    leftOut_many:
      'Faltaban {{count, number}} de fotos en este teléfono. Todo lo demás está en la copia.',
    leftOut_other:
      'Faltaban {{count, number}} fotos en este teléfono. Todo lo demás está en la copia.',
    steps: {
      connecting: 'Conectando…',
      packing: 'Preparando la copia…',
      checking: 'Comprobando la copia…',
      uploading: 'Subiendo…',
      downloading: 'Descargando…',
      restoring: 'Restaurando…',
    },
    replace: {
      title: '¿Reemplazar la copia de la nube?',
      message:
        'En tu nube hay una copia ({{when}}) que puede tener datos que no están en este teléfono. Para recuperarlos, cancela y elige Restaurar.',
      confirm: 'Reemplazar',
    },
    confirm: {
      title: '¿Restaurar esta copia?',
      backup: 'Copia del {{when}}',
      phone: 'Ahora en este teléfono',
      missing_one: 'Faltaba {{count}} foto cuando se creó la copia.',
      missing_many:
        'Faltaban {{count, number}} de fotos cuando se creó la copia.',
      missing_other:
        'Faltaban {{count, number}} fotos cuando se creó la copia.',
      warning:
        'Al restaurar se reemplazan todos los datos de Stampwell en este teléfono. No se puede deshacer.',
    },
    counts: {
      cards_one: '{{count}} tarjeta',
      cards_many: '{{count, number}} de tarjetas',
      cards_other: '{{count, number}} tarjetas',
      visits_one: '{{count}} visita',
      visits_many: '{{count, number}} de visitas',
      visits_other: '{{count, number}} visitas',
      bookings_one: '{{count}} reserva',
      bookings_many: '{{count, number}} de reservas',
      bookings_other: '{{count, number}} reservas',
      photos_one: '{{count}} foto',
      photos_many: '{{count, number}} de fotos',
      photos_other: '{{count, number}} fotos',
    },
    older: {
      title: 'La copia más reciente está dañada',
      message:
        'Hay una anterior ({{when}}). Por ahora no se ha hecho ningún cambio.',
      confirm: 'Usar la anterior',
    },
    start: {
      button: 'Restaurar una copia',
      title: '¿Dónde está tu copia?',
      fromCloud: 'En {{cloud}}',
      fromFile: 'En un archivo',
    },
    hint: {
      never: 'Aún no hay copia.',
      stale: '30 días sin copia.',
      action: 'Crear copia',
      dismiss: 'Ocultar el aviso de copia de seguridad',
    },
    problems: {
      unavailable: 'Nube no disponible: sesión cerrada o sin conexión',
      cloudFull:
        'Tu nube está llena. Libera espacio allí e inténtalo de nuevo.',
      phoneFull:
        'Falta espacio en este teléfono. Libera unos {{megabytes, number}} MB e inténtalo de nuevo.',
      garbled: 'La copia no llegó completa a la nube. Inténtalo de nuevo.',
      stillDownloading:
        'iCloud aún está descargando tu copia. Mantén la conexión e inténtalo de nuevo en unos minutos.',
      noBackup:
        'Aún no hay copias en tu nube. Si el teléfono es nuevo, comprueba que usas la misma cuenta y espera unos minutos.',
      noCards: 'Aún no hay nada que copiar. Primero añade una tarjeta.',
      damaged:
        'Esta copia está dañada y no se puede restaurar. No se hizo ningún cambio.',
      foreign:
        'Este archivo no es una copia de Stampwell. No se hizo ningún cambio.',
      newer:
        'Esta copia se creó con una versión más reciente de Stampwell. Actualiza la app para restaurarla.',
      unverified:
        'La copia no se pudo guardar correctamente. Inténtalo de nuevo.',
      busy: 'Ya hay una copia o una restauración en curso. Espera a que termine.',
      notOurs:
        'En tu nube hay una copia ({{when}}) que puede tener datos que no están en este teléfono. Restáurala o elige Crear copia ahora para reemplazarla.',
    },
    tooLarge: {
      bytes: 'Supera los {{most, number}} GB que puede ocupar una copia.',
      rowBytes:
        'Esta copia supera los {{most, number}} MB de registros que admite Stampwell.',
      rows: 'Esta copia supera los {{most, number}} registros que admite Stampwell.',
      photos:
        'Esta copia supera las {{most, number}} fotos que admite Stampwell.',
      photoBytes:
        'Esta copia supera los {{most, number}} MB de fotos que admite Stampwell.',
    },
  },
} satisfies Translation<'es', 'backup'>;
