export const staff = {
  cards: {
    lead: 'Con una tarjeta se puede entrar sin correo. Sirve una sola vez, dentro de 14 días.',
    team: 'Equipo',
    everyone: 'Todos los de la lista',
    notSignedIn: 'No ha entrado',
    signedIn: 'Ya entró',
    hasCard: 'Tiene tarjeta hasta el {{day}}',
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
      terms: 'Sirve una vez, hasta el {{date}}. No se la prestes a nadie.',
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
