import type { media as english } from '../en/media.ts';

const ACCEPTED_MEDIA =
  'Envía una foto JPEG, HEIC, PNG, WebP, AVIF, GIF, TIFF o BMP, un video o una nota de voz.';

const THIS_KIND = {
  photo: 'esta foto',
  video: 'este video',
  audio: 'esta nota de voz',
};

export const media: typeof english = {
  'id_taken.upload': 'Otra subida ya tiene este id',
  'forbidden.addMedia':
    'Solo quienes participan en esta idea pueden agregar fotos y videos',
  'forbidden.addToParent':
    'Solo quien escribió esto puede agregarle fotos y videos',
  'not_found.parent': 'No se encontró a qué pertenece este archivo',
  'not_found.upload': 'No se encontró esta subida',
  'step_full.parent': ({ limit }) =>
    `Aquí caben hasta ${limit} fotos, videos y notas de voz. Primero quita uno.`,
  'forbidden.changeParentMedia': 'Solo quien agregó esto puede cambiarlo',
  step_not_reached: 'Esta idea todavía no llega a ese paso',
  reason_required: 'Escribe el motivo para quitar esto',
  media_confirmed:
    'Los verificadores ya confirmaron esto, así que se queda como está. Un administrador puede quitarlo.',
  'forbidden.changeMedia':
    'Solo quienes participan en esta idea pueden cambiar sus fotos y videos',
  'invalid_input.notMultipart': 'Envía el archivo como multipart/form-data',
  'invalid_input.brokenUpload':
    'La subida se cortó, o no es un formulario con un solo archivo',
  'invalid_input.noFile': 'El formulario no tiene un campo llamado file',
  link_expired:
    'Este enlace venció o está incompleto. Vuelve a cargar la idea.',
  'invalid_input.uploadFields': ({ faults }, word) =>
    faults.map(({ code, phrase }) => `${code}: ${word(phrase)}`).join('. '),
  step_full: ({ limit }) =>
    `En un paso caben hasta ${limit} fotos, videos y notas de voz. Primero quita uno.`,
  empty_file: 'Este archivo está vacío.',
  'unsupported_media.format': ({ format }) =>
    `${format ? `No se pueden adjuntar archivos ${format}` : 'Este archivo no es una foto ni un video'}. ${ACCEPTED_MEDIA}`,
  'unsupported_media.unknownCodec':
    'Esto se grabó en un formato que el servidor no puede leer. Expórtalo como MP4 y envía ese archivo.',
  'unsupported_media.needsFfmpeg':
    'Hay que convertir o recortar este archivo, y el servidor no tiene ffmpeg para hacerlo. Envía un JPEG o un video MP4 completo, o pide a quien maneja el servidor que instale ffmpeg.',
  'unsupported_media.avatar': 'La foto de perfil no puede ser un video.',
  damaged_media: ({ kind }) =>
    `No se puede leer ${THIS_KIND[kind]}: el archivo está dañado o incompleto.`,
  'media_limit.nothingKept':
    'La parte que elegiste está vacía o queda después del final.',
  'media_limit.heic': ({ megapixels }) =>
    `Esta foto HEIC tiene ${megapixels} megapíxeles, más de lo que el servidor puede abrir. Envíala como JPEG, o pon la cámara en 24 megapíxeles o menos.`,
  'media_limit.photoWork': ({ megapixels }) =>
    `Esta foto tiene ${megapixels} megapíxeles, más de lo que el servidor puede abrir en su formato. Hazla más pequeña y envíala de nuevo.`,
  'media_limit.animation': ({ frames }) =>
    `Esta animación tiene ${frames} cuadros, demasiados para su tamaño. Envía una más corta o un video.`,
  'media_limit.videoFrame':
    'La imagen de este video es demasiado grande para convertirla. Grábalo o expórtalo en 4K o menos.',
  'media_limit.videoWork':
    'Este video tiene demasiado detalle para convertirlo. Elige una parte más corta, o graba a 4K y 30 cuadros por segundo o menos.',
  'invalid_input.uploadTarget':
    'Upload-Metadata debe indicar ideaId y step, o bien un solo commentId, voteId o checkId',
  'invalid_input.uploadPieces':
    'Esta subida llegó en demasiadas partes. Bórrala y envíala en partes más grandes.',
  'too_many_requests.unfinishedUploads': ({ limit }) =>
    `Tienes ${limit} subidas sin terminar. Espera a que terminen o quita algunas.`,
  bad_range: ({ size }) => `Este archivo tiene ${size} bytes`,
  'storage_unavailable.full':
    'El servidor no tiene espacio para fotos y videos en este momento. Intenta más tarde.',
  'storage_unavailable.unreachable':
    'El servidor no puede acceder a sus fotos y videos en este momento. Intenta de nuevo en un rato.',
};
