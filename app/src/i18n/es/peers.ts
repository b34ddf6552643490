export const peers = {
  voting: {
    confirm: 'Confirmar',
    reject: 'Rechazar',
    rejectTitle: '¿Rechazar este resultado?',
    rejectMessage:
      'La idea vuelve a Probar y se borran sus votos. Un motivo ayuda en el siguiente intento.',
    rejectAction: 'Sí, rechazar',
    reasonsLabel: 'Motivos comunes',
    comment: 'Comentario',
    pays_one: 'Con cualquier voto ganas {{count, number}} punto.',
    pays_other: 'Con cualquier voto ganas {{count, number}} puntos.',
    paysNothing: 'Este voto no da puntos.',
    noResultYet: 'Todavía no hay un resultado que confirmar.',
    voted_confirm: 'Confirmado',
    voted_reject: 'Devuelta a Probar',
    votedAndWon: '{{outcome}}. {{won}}',
    changed: 'La evidencia acaba de cambiar. Léela de nuevo y luego vota.',
    peers: 'Verificación de compañeros',
    tally: 'Confirmaciones: {{count}} de {{needed}}',
    confirmedWhen: 'Confirmó: {{when}}',
    rejectedWhen: 'Rechazó: {{when}}',
    notCounted: 'Después se unió a la idea, así que esto ya no cuenta',
    awaitsResult:
      'Se pedirá el voto de los compañeros en cuanto haya un resultado.',
    openToTeam:
      'Puede votar cualquier persona de {{team}} que no participe en la idea.',
    tooFew:
      'Esta idea tiene que esperar: en la organización hay muy pocas personas que no participan en ella. Un administrador puede invitar a más compañeros.',
    candidates: 'Quién podría confirmar',
    nudge: 'Recordarle',
    nudgeName: 'Recordarle a {{name}}',
    nudged: 'Se le recordó hoy',
    sentBack: '{{name}} la devolvió',
    oldResult:
      'Este sigue siendo el resultado del intento que se devolvió. Cámbialo por lo que encontraste esta vez.',
    noReason: 'No se dio un motivo. Pregunta en el Chat.',
    attempts: 'Intentos anteriores',
    attempt: 'Intento {{number}}',
    outcome_rejected: 'Rechazado: {{when}}',
    outcome_changed: 'Cambió después de una confirmación, {{when}}',
    countedEarlier: {
      confirm:
        'Tu voto ya había llegado como “Confirmar”. Un voto no se puede cambiar.',
      reject:
        'Tu voto ya había llegado como “Rechazar”. Un voto no se puede cambiar.',
    },
    addAsComment: 'Agregar como comentario',
    basisTitle: '¿Cómo sabes que funciona?',
    basis: {
      saw: 'Lo vi',
      tried: 'Lo probé',
      read: 'Lo leí',
    },
    basisWhen: {
      saw: 'Lo vio funcionar, {{when}}',
      tried: 'Lo probó, {{when}}',
      read: 'Lo leyó, {{when}}',
    },
    basisCount: {
      saw: 'Visto por {{count}}',
      tried: 'Probado por {{count}}',
      read: 'Leído por {{count}}',
    },
    basisSends: 'Tu respuesta confirma el resultado.',
    addPhoto: 'Agregar tu propia foto',
    pastDailyLimit:
      'Este voto cuenta, pero no da puntos: llegaste al límite de votos con puntos en 24 horas.',
    awaitsNewResult:
      'Esta idea se devolvió. Se pedirá el voto de los compañeros cuando haya un resultado nuevo.',
    openToEveryone:
      'En {{team}} quedan muy pocos compañeros que puedan votar, así que puede votar toda la organización.',
    commonReasons: [
      'No pude ver la mejora.',
      'Falta medir antes y después.',
      'La prueba fue muy corta.',
      'Causa otro problema.',
    ],
    // "No es seguro" also means "it is not certain", which a verifier in doubt would choose.
    unsafe: 'Es peligroso.',
    unsafeTooLate:
      'Tu rechazo llegó tarde y no contó, pero tu alerta de seguridad sí se envió.',
    unsafeNotRaised:
      'Tu alerta de seguridad no se envió. Abre la idea y toca “Avisar de un peligro”.',
    unsafeRaises:
      'Esto también envía una alerta de seguridad. Se avisa de inmediato al equipo y a sus supervisores.',
  },
  queue: {
    position_one: '{{count}} idea espera tu voto',
    position_other: '{{count}} ideas esperan tu voto',
    positionMore: 'Más de {{count}} ideas esperan tu voto',
    trialOn: 'Prueba del {{date}}',
    sentBackBefore: 'Por qué {{name}} devolvió un intento anterior',
    open: 'Abrir la idea completa',
    upNext: 'Siguen',
    empty: 'Nada por verificar',
    emptyHint:
      'Cuando un compañero anote un resultado, aparecerá aquí para que votes.',
    list: 'Ideas que esperan tu voto',
  },
  questions: {
    title: 'Preguntas',
    ask: 'Hacer una pregunta',
    askMessage:
      'La respuesta llega a tus avisos, y puedes votar después. Preguntar no da puntos.',
    field: 'Tu pregunta',
    send: 'Enviar',
    sent: 'Pregunta enviada',
    asked: '{{name}} preguntó, {{when}}',
    askedEarlier: '{{name}} preguntó por el intento {{round}}, {{when}}',
    answered: '{{name}} respondió, {{when}}',
    waiting: 'Sin respuesta todavía',
    answer: 'Responder',
    answerName: 'Responder a {{name}}',
    answerField: 'Tu respuesta',
    answerSent: 'Respuesta enviada',
    pass: 'No es mi área',
    passSent: 'Se pasó a otros',
    passed: 'La pasaste a otros porque no es tu área. Todavía puedes votar.',
  },
  concerns: {
    title_one: 'Alerta de seguridad',
    title_other: '{{count}} alertas de seguridad',
    raise: 'Avisar de un peligro',
    raiseMessage:
      'Se avisa de inmediato a quienes participan en esta idea y a los supervisores del equipo. Si alguien está en peligro ahora, detén el trabajo y avisa en persona a un supervisor.',
    field: '¿Qué podría salir mal?',
    raiseAction: 'Enviar alerta',
    offline: 'Para esto hace falta conexión. Avisa en persona a un supervisor.',
    raised: 'Alerta de seguridad enviada',
    by: '{{name}}, {{when}}',
    ofReject: 'Se rechazó porque es peligrosa.',
    meaning:
      'La idea no se puede copiar hasta que quien envió la alerta, o un supervisor, la cierre.',
    close: 'Cerrar con una nota',
    closeName: 'Cerrar con una nota la alerta que envió {{name}}',
    closeTitle: '¿Cerrar esta alerta de seguridad?',
    noteField: '¿Por qué ya no hay peligro?',
    closeAction: 'Cerrar alerta',
    closed: 'Alerta de seguridad cerrada',
    ofSourceTitle: 'Alerta de seguridad en la idea original',
    ofSource: 'Léela antes de seguir con esta copia.',
    openSource: 'Abrir la original',
  },
  hold: {
    title: '¿Sigue funcionando?',
    notDue:
      'Desde el {{date}}, un compañero puede revisar si sigue funcionando.',
    yourTurn: 'Ve a ver si sigue funcionando como cuando se terminó.',
    check: 'Revisar si sigue funcionando',
    question: '¿Sigue funcionando? Revisar no da puntos.',
    outcome: {
      held: 'Sí funciona',
      slipped: 'Ya no funciona',
    },
    sheetTitle: {
      held: 'Sigue funcionando',
      slipped: 'Dejó de funcionar',
    },
    sheetMessage: {
      held: 'Se avisará a quienes hicieron la mejora.',
      slipped:
        'Se avisará a quienes hicieron la mejora y a los supervisores del equipo.',
    },
    addPhoto: 'Agregar una foto de hoy',
    comment: '¿Qué viste?',
    send: 'Enviar',
    thanks: 'Gracias por revisar',
    countedEarlier: {
      held: 'Tu respuesta ya había llegado como “Sí funciona”.',
      slipped: 'Tu respuesta ya había llegado como “Ya no funciona”.',
    },
    found: {
      held: 'Vio que sigue funcionando, {{when}}',
      slipped: 'Vio que dejó de funcionar, {{when}}',
    },
    followUp: 'Crear idea de seguimiento',
    followUpRow: 'Seguimiento',
    follows: 'Da seguimiento a una mejora que dejó de funcionar',
  },
};
