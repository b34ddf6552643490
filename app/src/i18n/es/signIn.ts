export const signIn = {
  welcome: {
    title: 'Mejora tu turno',
    lead: 'Encuentra un problema, prueba una solución con tu equipo y gana puntos.',
    email: 'Correo del trabajo',
    emailExample: 'nombre@empresa.com',
    sendCode: 'Enviarme un código',
    demo: 'Esta es una demostración con datos de ejemplo. Entra como:',
    demoAs: 'Entrar como {{role}} {{displayName}}',
    roles: {
      member: 'Miembro',
      manager: 'Supervisor',
      admin: 'Admin',
    },
    codeTitle: 'Escribe tu código',
    codeSent: 'Enviamos seis dígitos a {{email}}. Sirven por diez minutos.',
    code: 'Código',
    signIn: 'Entrar',
    resend: 'Enviar otro código',
    resent: 'Va en camino un código nuevo.',
    haveCode: 'Ya tengo un código',
    codeEarlier:
      'Escribe los seis dígitos que enviamos a {{email}}. Un código sirve por diez minutos.',
    codeSlow:
      'El correo a {{email}} está tardando más de lo normal. Cuando llegue, escribe aquí sus seis dígitos.',
  },
  notSetUp: {
    title: 'Tu organización todavía no está registrada',
    lead: 'Revisa que tu correo esté bien escrito, o dinos quién eres y te contactamos.',
    orgName: 'Nombre de la organización',
    contact: 'Contacto',
    contactHint: 'Por quién preguntar, con un teléfono o un correo.',
    request: 'Pedir acceso',
    sent: 'Solicitud enviada',
    sentHint: 'Podrás entrar en cuanto tu organización esté registrada.',
    backToSignIn: 'Volver para entrar',
    emailHint: '¿Está mal escrito? Corrígelo aquí para entrar.',
    continue: 'Continuar',
  },
  server: {
    choose: 'Conéctate con tu trabajo',
    current: 'Servidor: {{server}}',
    address: 'Dirección del servidor',
    hint: 'En el área de sistemas tienen esta dirección, o un código QR que puedes escanear con la cámara.',
    invalid: 'Escribe una dirección como ideas.empresa.com',
    connect: 'Conectar',
    confirmTitle: '¿Conectar con este servidor?',
    confirm:
      'Tus datos de acceso y tus ideas irán a esta dirección. Conéctate solo si es la de tu trabajo.',
    unencrypted:
      'Esta conexión no está cifrada. Úsala solo en una red de confianza.',
    signsOut: 'Se cerrará tu sesión en {{server}}.',
  },
  card: {
    open: 'Tengo una tarjeta',
    title: 'Entrar con una tarjeta',
    code: 'Código de tu tarjeta',
    codeHint: 'Doce letras y dígitos. Aquí también sirve un código de Perfil.',
    continue: 'Continuar',
    hello: 'Hola, {{name}}',
    pinLead:
      'Con tu PIN entras en las tabletas compartidas del trabajo. No se lo digas a nadie.',
    linkLead: 'Si eres tú, entra en este dispositivo.',
    switchTitle: '¿Entrar con esta tarjeta?',
    switchHint:
      'Aquí está abierta la sesión de {{name}}, y primero hay que cerrarla. Su trabajo sin enviar se conserva.',
  },
  shared: {
    title: '¿Quién sigue?',
    named: 'Dispositivo compartido: {{name}}, {{organizationName}}',
    unnamed: 'Dispositivo compartido',
    number: 'Número de empleado o correo',
    numberHint: 'Escríbelo o escanea tu gafete.',
    pinOf: 'Escribe el PIN de {{employeeNumber}}',
    noPin:
      '¿No tienes PIN o lo olvidaste? Crea uno en Perfil desde tu teléfono, o pide una tarjeta a un administrador.',
    signedInAs: 'Sesión de {{name}}',
    handOver: 'Pasar a otro',
    lockedInReview:
      'Tu sesión se cerró antes de que usaras esto, así que no se envió.',
    locking_one:
      'Se bloquea en {{count}} segundo. Toca la pantalla para seguir.',
    locking_other:
      'Se bloquea en {{count}} segundos. Toca la pantalla para seguir.',
  },
};
