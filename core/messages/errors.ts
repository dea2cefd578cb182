import {
  MAX_AUTOGRAPH_SIDE,
  MAX_COMMENTS,
  MAX_DOCUMENTS,
  MAX_FIELDS,
  MAX_FOLLOW_UPS,
  MAX_LOGO_BYTES,
  MAX_LOGO_MEGAPIXELS,
  MAX_MARKS,
  MAX_MEMBERS,
  MAX_PARTICIPANTS,
  MAX_PDF_BYTES,
  MAX_TEAMS,
  MAX_TEMPLATES,
  MAX_WEBHOOKS,
  MIN_MARK_SIDE,
} from '../limits';
import type { Translated } from '../locale';
import { MAX_SHEET_BYTES } from '../fields/sheet';

const MAX_LOGO_MEGABYTES = MAX_LOGO_BYTES / 1024 / 1024;
const MAX_PDF_MEGABYTES = MAX_PDF_BYTES / 1024 / 1024;

/** One for each `Problem` in errors.ts. */
export const ERROR_MESSAGES = {
  invalid_request: { en: 'The request is not valid', es: 'La solicitud no es válida' },
  unauthenticated: { en: 'Sign in to continue', es: 'Inicia sesión para continuar' },
  invalid_code: {
    en: 'The code is wrong or has expired',
    es: 'El código es incorrecto o ya venció',
  },
  too_many_wrong_codes: {
    en: 'Too many wrong codes. Ask for a new one',
    es: 'Demasiados códigos incorrectos. Pide uno nuevo',
  },
  email_undeliverable: {
    en: 'The mail server refuses this address. Check how it is spelled',
    es: 'El servidor de correo rechaza esta dirección. Revisa que esté bien escrita',
  },
  account_suspended: {
    en: 'This account is suspended. Ask whoever runs this service',
    es: 'Esta cuenta está suspendida. Consulta a quien administra el servicio',
  },
  forbidden: { en: 'Your role does not allow this', es: 'Tu rol no permite hacer esto' },
  sender_not_allowed: {
    en: 'This account can sign here but not send envelopes. Ask whoever runs this service',
    es: 'Esta cuenta puede firmar aquí, pero no enviar sobres. Pídelo a quien administra el servicio',
  },
  browser_signing_disabled: {
    en: 'This service accepts signatures only from the phone app',
    es: 'Este servicio solo acepta firmas desde la app del teléfono',
  },
  tls_required: {
    en: 'This service answers only over HTTPS',
    es: 'Este servicio solo responde por HTTPS',
  },
  not_found: {
    en: 'This does not exist, or you take no part in it',
    es: 'Esto no existe o no participas en ello',
  },
  no_document: { en: 'Add at least one document', es: 'Agrega al menos un documento' },
  no_signatory: { en: 'Add at least one signatory', es: 'Agrega al menos un firmante' },
  duplicate_email: {
    en: 'This e-mail is already in the envelope',
    es: 'Este correo ya está en el sobre',
  },
  too_many_documents: {
    en: `An envelope holds at most ${MAX_DOCUMENTS} documents`,
    es: `Un sobre admite hasta ${MAX_DOCUMENTS} documentos`,
  },
  too_many_participants: {
    en: `An envelope holds at most ${MAX_PARTICIPANTS} participants`,
    es: `Un sobre admite hasta ${MAX_PARTICIPANTS} participantes`,
  },
  not_draft: {
    en: 'This envelope has been sent and cannot be changed or deleted',
    es: 'Este sobre ya se envió y no se puede modificar ni eliminar',
  },
  draft_changed: {
    en: 'This draft has changed since you last saw it. Check it and send it again',
    es: 'Este borrador cambió desde la última vez que lo viste. Revísalo y vuelve a enviarlo',
  },
  idempotency_conflict: {
    en: 'This Idempotency-Key was already used for another request',
    es: 'Esta Idempotency-Key ya se usó para otra solicitud',
  },
  not_in_progress: { en: 'This envelope is not in progress', es: 'Este sobre no está en curso' },
  not_your_turn: {
    en: 'It is not your turn to act on this envelope',
    es: 'No es tu turno en este sobre',
  },
  not_correctable: {
    en: 'A signature or an approval rests on this. Correct it and send the envelope again',
    es: 'Una firma o una aprobación depende de este dato. Corrígelo y envía el sobre de nuevo',
  },
  deadline_passed: { en: 'The deadline has already passed', es: 'La fecha límite ya pasó' },
  hash_mismatch: {
    en: 'The signature is not over this envelope’s documents',
    es: 'La firma no corresponde a los documentos de este sobre',
  },
  invalid_signature: {
    en: 'The signature is not valid for this envelope. Open it again and sign',
    es: 'La firma no es válida para este sobre. Ábrelo de nuevo y vuelve a firmar',
  },
  certificate_expired: {
    en: 'The certificate has expired. Renew your e.firma with SAT',
    es: 'El certificado ya venció. Renueva tu e.firma ante el SAT',
  },
  certificate_not_yet_valid: {
    en: 'The certificate is not valid yet',
    es: 'El certificado todavía no está vigente',
  },
  certificate_untrusted: {
    en: 'The certificate was not issued by an authority that this service trusts',
    es: 'El certificado no fue emitido por una autoridad de confianza para este servicio',
  },
  certificate_revoked: {
    en: 'The certificate has been revoked. Sign with your current e.firma',
    es: 'El certificado está revocado. Firma con tu e.firma vigente',
  },
  certificate_not_efirma: {
    en: 'This certificate is not an e.firma. An invoice seal (CSD) signs only invoices',
    es: 'Este certificado no es una e.firma. Un sello digital (CSD) solo sirve para facturar',
  },
  not_ready: {
    en: 'The signed files are not ready yet',
    es: 'Los archivos firmados todavía no están listos',
  },
  too_large: { en: 'The request is too large', es: 'La solicitud es demasiado grande' },
  not_pdf: { en: 'Only PDF files can be added', es: 'Solo se pueden agregar archivos PDF' },
  pdf_password_protected: {
    en: 'This PDF is protected by a password',
    es: 'Este PDF está protegido con contraseña',
  },
  tax_id_mismatch: {
    en: 'Certificate does not belong to the expected signer',
    es: 'El certificado no pertenece al firmante esperado',
  },
  rate_limited: {
    en: 'Too many attempts. Wait a while and try again',
    es: 'Demasiados intentos. Espera un poco e inténtalo de nuevo',
  },
  budget_exceeded: {
    en: 'Sending this would exceed the team’s monthly budget of NOM-151 records. Ask an admin to raise it, void envelopes that are no longer needed, or wait until next month',
    es: 'Este envío rebasaría el presupuesto mensual de constancias NOM-151 del equipo. Pide a un administrador que lo aumente, anula los sobres que ya no hagan falta o espera al próximo mes',
  },
  exports_busy: {
    en: 'You already have two exports running. Try again once one has finished',
    es: 'Ya tienes dos exportaciones en curso. Inténtalo de nuevo cuando termine una',
  },
  uploads_busy: {
    en: 'Too many files are being received right now. Try again in a moment',
    es: 'Se están recibiendo demasiados archivos. Inténtalo de nuevo en un momento',
  },
  internal_error: {
    en: 'Something went wrong on our side, try again',
    es: 'Algo falló de nuestro lado, inténtalo de nuevo',
  },
  certificate_status_unavailable: {
    en: 'Could not confirm certificate status, try again',
    es: 'No se pudo confirmar el estado del certificado, inténtalo de nuevo',
  },
  timestamp_unavailable: {
    en: 'Could not get a time stamp, try again',
    es: 'No se pudo obtener el sello de tiempo, inténtalo de nuevo',
  },
  conservation_unavailable: {
    en: 'Could not get the conservation record, try again',
    es: 'No se pudo obtener la constancia de conservación, inténtalo de nuevo',
  },
  storage_unavailable: {
    en: 'File storage is not answering, try again',
    es: 'El almacenamiento de archivos no responde, inténtalo de nuevo',
  },
  mail_unavailable: {
    en: 'Could not send the e-mail, try again',
    es: 'No se pudo enviar el correo, inténtalo de nuevo',
  },
  pdf_locked_against_opening: {
    en: 'This PDF needs a password to open. Add a copy without the password',
    es: 'Este PDF pide contraseña para abrirse. Agrega una copia sin contraseña',
  },
  pdf_locked_against_changes: {
    en: 'This PDF is locked against changes by a password. Add a copy without the lock',
    es: 'Este PDF está bloqueado contra cambios con contraseña. Agrega una copia sin el bloqueo',
  },
  pdf_damaged: {
    en: 'This PDF is damaged and cannot be signed. Save or export it again',
    es: 'Este PDF está dañado y no se puede firmar. Guárdalo o expórtalo de nuevo',
  },
  pdf_dynamic_form: {
    en: 'This PDF is a form that only Adobe Reader can show. Print it to PDF there and add that copy',
    es: 'Este PDF es un formulario que solo Adobe Reader muestra. Imprímelo ahí como PDF y agrega esa copia',
  },
  pdf_would_change: {
    en: 'This PDF is built in a way that could make it look different once signed. Print it to PDF or export it again, and add that copy',
    es: 'Por la forma en que está hecho, este PDF podría verse distinto al quedar firmado. Imprímelo como PDF o expórtalo de nuevo, y agrega esa copia',
  },
  pdf_already_signed: {
    en: 'This PDF already has a digital signature, which filling it would break. Use a copy without it',
    es: 'Este PDF ya tiene una firma digital, que se invalidaría al llenarlo. Usa una copia sin firmar',
  },
  autograph_too_large: {
    en: `An autograph can be at most ${MAX_AUTOGRAPH_SIDE} pixels wide or high`,
    es: `Una firma autógrafa puede medir hasta ${MAX_AUTOGRAPH_SIDE} píxeles de ancho o de alto`,
  },
  autograph_unusable: {
    en: 'The autograph is blank or cannot be read. Draw it again',
    es: 'La firma autógrafa está en blanco o no se puede leer. Trázala de nuevo',
  },
  logo_not_picture: {
    en: 'A logo must be a PNG or a JPEG. Save yours as one, or take a screenshot of it',
    es: 'El logotipo debe ser PNG o JPEG. Guárdalo en uno de esos formatos o tómale una captura de pantalla',
  },
  logo_damaged: {
    en: 'This picture cannot be read. Open it, save it again as a PNG and choose that file',
    es: 'No se puede leer esta imagen. Ábrela, guárdala de nuevo como PNG y elige ese archivo',
  },
  logo_blank: {
    en: 'This picture is blank. Choose another',
    es: 'Esta imagen está en blanco. Elige otra',
  },
  logo_too_large: {
    en: `A logo can have up to ${MAX_LOGO_MEGABYTES} MB and ${MAX_LOGO_MEGAPIXELS} megapixels. Choose a smaller copy`,
    es: `El logotipo puede tener hasta ${MAX_LOGO_MEGABYTES} MB y ${MAX_LOGO_MEGAPIXELS} megapíxeles. Elige una copia más pequeña`,
  },
  nobody_to_remind: {
    en: 'The account of whoever must act was closed. Correct that participant first',
    es: 'Se dio de baja la cuenta de quien debe actuar. Corrige primero a ese participante',
  },
  mark_without_signer: {
    en: 'A mark must be for a signatory or a reviewer of this envelope',
    es: 'Cada recuadro debe ser de un firmante o un revisor de este sobre',
  },
  mark_off_page: {
    en: 'A mark must lie within a page of one of this envelope’s documents',
    es: 'Cada recuadro debe quedar dentro de una página de un documento de este sobre',
  },
  mark_too_small: {
    en: `A mark must take at least ${MIN_MARK_SIDE / 100}% of the page’s width and of its height`,
    es: `Cada recuadro debe ocupar al menos ${MIN_MARK_SIDE / 100} % del ancho y del alto de la página`,
  },
  too_many_marks: {
    en: `An envelope holds up to ${MAX_MARKS} marks`,
    es: `Un sobre admite hasta ${MAX_MARKS} recuadros de firma`,
  },
  pdf_too_large: {
    en: `A PDF can be at most ${MAX_PDF_MEGABYTES} MB`,
    es: `Un PDF puede pesar hasta ${MAX_PDF_MEGABYTES} MB`,
  },
  pdf_too_complex: {
    en: 'This file takes too much time or memory to open. Save or export it again',
    es: 'Este archivo requiere demasiado tiempo o memoria para abrirse. Guárdalo o expórtalo de nuevo',
  },
  unknown_field: { en: 'This call has no such field', es: 'Esta llamada no tiene ese campo' },
  fresh_code_required: {
    en: 'To sign, confirm your e-mail address with a new code',
    es: 'Para firmar, confirma tu correo con un código nuevo',
  },
  wrong_signing_method: {
    en: 'The sender chose another way for you to sign. Open the envelope again',
    es: 'El remitente eligió otra forma de firma para ti. Abre el sobre de nuevo',
  },
  session_required: {
    en: 'An API token cannot do this. Sign in with a code',
    es: 'Un token de API no puede hacer esto. Inicia sesión con un código',
  },
  webhook_url_refused: {
    en: 'Use an https:// address on the public internet',
    es: 'Usa una dirección https:// pública en internet',
  },
  too_many_comments: {
    en: `A document takes at most ${MAX_COMMENTS} comments`,
    es: `Un documento admite hasta ${MAX_COMMENTS} comentarios`,
  },
  too_many_follow_ups: {
    en: `An envelope in progress takes at most ${MAX_FOLLOW_UPS} corrections, reminders, date changes and copies`,
    es: `Un sobre en curso admite hasta ${MAX_FOLLOW_UPS} correcciones, recordatorios, cambios de fecha y copias`,
  },
  too_many_webhooks: {
    en: `An account or a team can have at most ${MAX_WEBHOOKS} webhooks`,
    es: `Una cuenta o un equipo admite hasta ${MAX_WEBHOOKS} webhooks`,
  },
  too_many_teams: {
    en: `You can be in at most ${MAX_TEAMS} teams`,
    es: `Puedes estar hasta en ${MAX_TEAMS} equipos`,
  },
  too_many_members: {
    en: `A team can have at most ${MAX_MEMBERS} members, counting invitations`,
    es: `Un equipo admite hasta ${MAX_MEMBERS} integrantes, contando las invitaciones`,
  },
  already_member: {
    en: 'This person is already in the team',
    es: 'Esta persona ya está en el equipo',
  },
  last_admin: {
    en: 'A team needs an admin. Make someone else an admin first',
    es: 'El equipo necesita un administrador. Antes, dale ese rol a otra persona',
  },
  heir_not_member: {
    en: 'The envelopes can only pass to someone else who is in the team',
    es: 'Los sobres solo pueden pasar a otra persona que esté en el equipo',
  },
  team_suspended: {
    en: 'This team has been stopped from sending. Ask whoever runs Lacre for you',
    es: 'Se suspendieron los envíos de este equipo. Consulta a quien administra Lacre',
  },
  too_many_templates: {
    en: `There is room for ${MAX_TEMPLATES} templates. Delete one first`,
    es: `Caben hasta ${MAX_TEMPLATES} plantillas. Elimina una primero`,
  },
  template_changed: {
    en: 'The template has changed since you opened it. Check it and try again',
    es: 'La plantilla cambió desde que la abriste. Revísala y vuelve a intentar',
  },
  slot_repeated: {
    en: 'Give each person who changes a different label',
    es: 'Ponle una etiqueta distinta a cada persona que cambia',
  },
  field_repeated: {
    en: 'There is already a field with this name',
    es: 'Ya hay un campo con este nombre',
  },
  field_off_page: {
    en: 'A field’s box must be on a page of one of the documents',
    es: 'El recuadro de un campo debe estar en una página de los documentos',
  },
  too_many_fields: {
    en: `A template can have up to ${MAX_FIELDS} fields and ${MAX_MARKS} placed boxes`,
    es: `Una plantilla puede tener hasta ${MAX_FIELDS} campos y ${MAX_MARKS} recuadros colocados`,
  },
  sheet_too_large: {
    en: `The sheet is larger than ${MAX_SHEET_BYTES / 1024 / 1024} MB`,
    es: `La hoja pesa más de ${MAX_SHEET_BYTES / 1024 / 1024} MB`,
  },
  sheet_has_problems: {
    en: 'The sheet has problems. Fix them and bring it again',
    es: 'La hoja tiene errores. Corrígelos y vuelve a subirla',
  },
  bulk_send_discarded: {
    en: 'The rows that were not sent have been deleted. Bring the sheet again',
    es: 'Las filas que no se enviaron ya se borraron. Vuelve a subir la hoja',
  },
  mail_turned_off: {
    en: 'This envelope was sent without mail, so it has no reminders. Share each person’s link',
    es: 'Este sobre se envió sin correos, así que no tiene recordatorios. Comparte el enlace de cada persona',
  },
  reminded_recently: {
    en: 'A reminder went out less than an hour ago',
    es: 'Ya se envió un recordatorio hace menos de una hora',
  },
} satisfies Record<string, Translated>;
