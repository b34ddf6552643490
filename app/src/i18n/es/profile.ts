export const profile = {
  profile: {
    roleAt: '{{role}} en {{organization}}',
    name: 'Nombre',
    changeName: 'Cambiar nombre',
    addPhoto: 'Agregar foto',
    changePhoto: 'Cambiar foto',
    removePhoto: 'Quitar foto',
    teams: 'Mis equipos',
    teamsHint: 'Un administrador asigna tus equipos.',
    notifications: 'Avisos por correo',
    notificationsHint: 'Elige qué te llega por correo',
    mailUnproved:
      'Recibirás correos después de entrar con un código enviado a tu correo.',
    mailLead:
      'Todo llega a tus avisos en la app. Enviarme también un correo cuando:',
    kinds: {
      added: 'Me agregan a una idea',
      join_requested: 'Alguien pide unirse a mi idea',
      mentioned: 'Alguien me menciona',
      task_assigned: 'Me asignan una tarea',
      vote_wanted: 'Una idea necesita mi voto',
      nudged: 'Alguien me recuerda que vote',
      rejected: 'Mi idea vuelve a Probar',
      stalled: 'Mi idea está detenida',
      order_fulfilled: 'Mi pedido está listo',
      order_refused: 'Rechazan mi pedido',
      order_placed: 'Alguien pide un premio',
      asked: 'Un verificador pregunta por mi idea',
      concern_raised: 'Alguien envía una alerta de seguridad',
      check_wanted: 'Me piden revisar si una mejora sigue funcionando',
      slipped: 'Mi mejora deja de funcionar',
      reported: 'Alguien reporta una imagen o un comentario',
    },
    signOut: 'Cerrar sesión',
    unsentTitle: '¿Cerrar sesión con trabajo sin enviar?',
    unsent_one:
      'Hay {{count}} cosa sin enviar. Se queda en este dispositivo, oculta para los demás, hasta que vuelvas a entrar aquí.',
    unsent_other:
      'Hay {{count}} cosas sin enviar. Se quedan en este dispositivo, ocultas para los demás, hasta que vuelvas a entrar aquí.',
    signOutAnyway: 'Sí, cerrar sesión',
    removePhotoTitle: '¿Quitar tu foto?',
    removePhotoHint: 'Tus compañeros verán tus iniciales en su lugar.',
    withdrawing_one:
      'Retiraste {{count}} cosa y todavía no se ha quitado. Tus compañeros podrían seguir viéndola mientras no vuelvas a entrar aquí.',
    withdrawing_other:
      'Retiraste {{count}} cosas y todavía no se han quitado. Tus compañeros podrían seguir viéndolas mientras no vuelvas a entrar aquí.',
    signingIn: 'Acceso',
    limited:
      'Esta sesión empezó con un PIN o una tarjeta, así que tiene menos permisos que tu rol. Para tenerlos todos, entra en tu propio dispositivo con un código por correo. Un supervisor también puede usar ahí una tarjeta nueva.',
  },
  passkeys: {
    title: 'Llaves de acceso',
    hint: 'Entra sin código',
    lead: 'Con una llave de acceso entras con tu huella, tu cara o el bloqueo de pantalla. Agrégala solo en un dispositivo que nadie más use: quien pueda desbloquearlo puede entrar como tú.',
    unavailable:
      'Aquí no se pueden crear llaves de acceso. Siempre puedes entrar con un código.',
    add: 'Agregar llave de acceso',
    added: 'Llave de acceso agregada',
    addedAt: 'Agregada: {{time}}',
    lastUsed: 'Último uso: {{time}}',
    neverUsed: 'Sin usar todavía',
    remove: 'Quitar la llave de acceso (agregada: {{time}})',
    signIn: 'Usar llave de acceso',
    noneUsed:
      'No se usó ninguna llave de acceso. Entra con un código y luego agrega una en Perfil.',
    alreadyHere: 'Este dispositivo ya tiene tu llave de acceso.',
    failed:
      'Este dispositivo no pudo usar una llave de acceso. Puedes entrar con un código.',
    removeTitle: '¿Quitar esta llave de acceso?',
    removeHint:
      'La llave de acceso (agregada: {{time}}) dejará de funcionar. Podrás seguir entrando con un código.',
  },
  pin: {
    label: 'PIN',
    title: 'Tu PIN',
    set: 'Crear un PIN',
    change: 'Cambiar tu PIN',
    hint: 'Para las tabletas compartidas del trabajo',
    lead: 'En una tableta compartida escribes {{employeeNumber}} y este PIN. No sirve en ningún otro lugar.',
    choose: 'Elige un PIN de seis dígitos',
    again: 'Escribe otra vez el mismo PIN',
    current: 'Escribe tu PIN actual',
    differs: 'Los dos PIN no son iguales. Empieza de nuevo.',
    saved: 'Tu PIN se guardó',
  },
  phoneLink: {
    title: 'Entrar en tu teléfono',
    hint: 'Muestra un código QR para escanearlo',
    lead: 'Quien escanee el código entra como tú, así que no dejes que nadie más lo vea.',
    show: 'Mostrar el código',
    scan: 'Escanéalo con la cámara de tu teléfono, o toca “{{button}}” en el teléfono y escribe el código. Sirve una sola vez y vence en dos minutos.',
    qr: 'Código QR para entrar en tu teléfono',
  },
  everywhere: {
    title: 'Cerrar todas las sesiones',
    hint: 'Si perdiste tu teléfono',
    question: '¿Cerrar todas las sesiones?',
    message:
      'Tu sesión se cierra en todos los dispositivos, también en este, y se quitan tus llaves de acceso.',
    pin: 'También se quita el PIN si lo creaste en tu propio teléfono o computadora.',
    noMailbox:
      'También se quita el PIN si lo creaste en tu propio teléfono. Para volver a entrar, usa una tableta compartida o pide una tarjeta nueva a un administrador.',
    personHint: 'Si perdió su teléfono o su tarjeta',
    personQuestion: '¿Cerrar todas las sesiones de {{name}}?',
    personMessage:
      'Dejan de funcionar sus llaves de acceso, cualquier tarjeta sin usar y el PIN si lo creó en su propio teléfono. Se le avisa quién lo hizo.',
    done: 'Se cerraron todas las sesiones de {{name}}',
  },
};
