export const staff = {
  roster: {
    open: 'Cargar personal',
    intro:
      'Trae la lista de personal de Recursos Humanos, en un archivo de Excel o CSV. Cada persona necesita un número de empleado o un correo. Verás lo que va a pasar antes de que cambie nada.',
    choose: 'Elegir un archivo',
    paste: 'O pega las filas',
    pasteHint: 'Cópialas de una hoja de cálculo, con sus encabezados.',
    readPasted: 'Leer las filas pegadas',
    back: 'Atrás',
    next: 'Siguiente',
    columns: {
      title: '¿Qué hay en cada columna?',
      sheet: 'Hoja',
      hasHeadings: 'La fila {{line}} tiene los encabezados',
      unnamed: 'Columna {{number}}',
    },
    fields: {
      ignored: 'No se usa',
      name: 'Nombre completo',
      firstName: 'Nombre',
      lastName: 'Apellido',
      employeeNumber: 'Número de empleado',
      email: 'Correo',
      team: 'Equipo',
      role: 'Rol en esta app',
      locale: 'Idioma',
    },
    languages: {
      en: 'Inglés',
      es: 'Español',
    },
    review: {
      title: 'Lo que va a pasar',
      hint: 'Todavía no ha cambiado nada. Al cargar no se envía ningún correo.',
      newTeams_one: 'Equipo nuevo: {{names}}',
      newTeams_other: '{{count}} equipos nuevos: {{names}}',
      newAdmins_one: '{{names}} tendrá el rol de administrador.',
      newAdmins_other: 'Tendrán el rol de administrador: {{names}}',
      missing_one:
        '{{count}} persona no está en esta lista. Después decides qué hacer con su cuenta.',
      missing_other:
        '{{count}} personas no están en esta lista. Después decides qué hacer con sus cuentas.',
      load: 'Cargar',
      progress: 'Filas cargadas: {{done}} de {{total}}',
      brokeOff:
        'Puede que algunas filas ya estén cargadas. Carga de nuevo para terminar.',
    },
    rows: {
      show: 'Filas',
      groups: {
        skipped: 'Omitidas: {{total}}',
        noted: 'Por revisar: {{total}}',
        created: 'Nuevas: {{total}}',
        updated: 'Con cambios: {{total}}',
        unchanged: 'Iguales: {{total}}',
      },
      line: 'Fila {{line}}',
      change: '{{field}}: {{from}} → {{to}}',
      noName: 'Sin nombre',
      more: 'Ver más',
    },
    result: {
      title: 'La lista de personal está cargada',
      counts:
        'Nuevas: {{created}}. Con cambios: {{updated}}. Omitidas: {{skipped}}.',
      cards_one: '{{count}} persona no tiene correo y entra con tarjeta.',
      cards_other: '{{count}} personas no tienen correo y entran con tarjeta.',
      printCards: 'Imprimir tarjetas',
    },
    uninvited: {
      count_one: 'Falta invitar a {{count}} persona de una lista de personal.',
      count_other:
        'Falta invitar a {{count}} personas de una lista de personal.',
      send: 'Enviar invitaciones',
      title_one: '¿Invitar a {{count}} persona?',
      title_other: '¿Invitar a {{count}} personas?',
      message: 'Cada una recibe un correo que explica cómo entrar.',
      sent: 'Las invitaciones van en camino',
    },
    missing: {
      title: 'No están en esta lista',
      hint: 'Se quedan como están, a menos que las elijas y las desactives.',
      all: 'Elegir a todas ({{total}})',
      deactivate: 'Desactivar a las elegidas',
      ask_one: '¿Desactivar a {{count}} persona?',
      ask_other: '¿Desactivar a {{count}} personas?',
      done: 'Se desactivaron sus cuentas',
    },
  },
  cards: {
    lead: 'Con una tarjeta se puede entrar sin correo. Sirve una sola vez y vence en 14 días.',
    team: 'Equipo',
    everyone: 'Todos los de la lista',
    notSignedIn: 'No ha entrado',
    signedIn: 'Ya entró',
    hasCard: 'Su tarjeta vence el {{day}}',
    nobody: 'No hay a quién hacerle una tarjeta',
    nobodyHint:
      'Solo las personas activas pueden tener una. Agrégalas en Personas.',
    others_one:
      'Hay {{count}} persona más que no aparece. Quien todavía necesite tarjeta aparecerá cuando hagas estas.',
    others_other:
      'Hay {{count, number}} personas más que no aparecen. Quien todavía necesite tarjeta aparecerá cuando hagas estas.',
    make_zero: 'Elige a quién hacerle tarjeta',
    make_one: 'Hacer {{count}} tarjeta',
    make_other: 'Hacer {{count}} tarjetas',
    replaceTitle_one: '¿Cerrar las sesiones de {{count}} persona?',
    replaceTitle_other: '¿Cerrar las sesiones de {{count}} personas?',
    replaceHint:
      'Una tarjeta nueva cierra todas las sesiones de la persona y anula su PIN y su tarjeta anterior. Se le avisa que tú la hiciste, y queda en el registro.',
    once: 'Imprímelas ahora, porque no se podrán mostrar de nuevo. Dale cada tarjeta solo a su dueño: quien la tenga puede entrar como esa persona.',
    print: 'Imprimir',
    forPerson: 'Hacer tarjeta de acceso',
    forPersonHint: 'Para entrar por primera vez, o si olvidó su PIN',
    paper: {
      qr: 'Código QR de {{name}}',
      how: 'Escanea con tu teléfono. O abre {{site}}, toca “{{button}}” y escribe:',
      terms: 'Sirve una vez y vence el {{date}}. No se la prestes a nadie.',
    },
  },
  devices: {
    none: 'Todavía no hay dispositivos compartidos',
    noneHint:
      'Abre esta página en la tableta y regístrala. Después, cada persona entra ahí con su número y su PIN.',
    enrol: 'Registrar este dispositivo',
    enrolHint:
      'Tu sesión se cierra aquí, y desde entonces en este dispositivo solo se entra con PIN o tarjeta. Para deshacerlo, anúlalo desde otro dispositivo.',
    enrolConfirm: 'Registrar',
    name: 'Nombre',
    nameHint: 'Dónde está, por ejemplo Línea 2.',
    used: 'Último uso: {{time}} · Registrado por {{name}}',
    unused: 'Sin usar todavía · Registrado por {{name}}',
    revoke: 'Anular',
    revokeNamed: 'Anular {{name}}',
    revokeTitle: '¿Anular {{name}}?',
    revokeHint:
      'Se cierra de inmediato la sesión de quien lo esté usando, y ningún PIN sirve ahí hasta que se registre de nuevo.',
  },
};
