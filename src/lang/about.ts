import type { Passage } from './help';
import type { Texts } from './texts';

export const ABOUT_TEXTS = {
  version: (version: string) => ({ en: `Version ${version}`, es: `Versión ${version}` }),
  runBy: (operator: string) => ({ en: `Run by ${operator}`, es: `Operado por ${operator}` }),
  operatorRole: {
    en: 'Runs this service and answers for your data',
    es: 'Opera este servicio y responde por tus datos',
  },
  privacyNotice: { en: 'Privacy notice', es: 'Aviso de privacidad' },
} satisfies Texts;

export const ABOUT_PASSAGES = [
  {
    icon: 'ribbon-outline',
    title: { en: 'What Lacre is', es: 'Qué es Lacre' },
    body: {
      en: 'Advanced electronic signatures for Mexico, made with your own e.firma, each with a time stamp and a NOM-151 conservation record. Lacre is open-source software (Apache-2.0) and is not a service of SAT.',
      es: 'Firma electrónica avanzada para México, con tu propia e.firma. Cada firma lleva sello de tiempo y constancia de conservación NOM-151. Lacre es software de código abierto (Apache-2.0) y no es un servicio del SAT.',
    },
  },
  {
    icon: 'key-outline',
    title: { en: 'What stays with you', es: 'Qué se queda contigo' },
    body: {
      en: 'Your private key is never sent, and its password is never stored. A phone keeps your e.firma in its secure storage; a browser holds it only until the tab is closed or reloaded. Signing out removes it, with everything saved for reading offline.',
      es: 'Tu clave privada nunca se envía y su contraseña nunca se guarda. El teléfono conserva tu e.firma en su almacenamiento seguro; el navegador, solo hasta cerrar o recargar la pestaña. Al cerrar sesión se quita, junto con lo guardado para leer sin conexión.',
    },
  },
  {
    icon: 'server-outline',
    title: { en: 'What the server keeps', es: 'Qué guarda el servidor' },
    body: {
      en: 'Your e-mail, name and tax ID; your envelopes with their documents, comments and history; and your signatures, with your certificate or autograph. A sent envelope is evidence for everyone in it, and cannot be deleted. In Profile you can download your data, or close your account.',
      es: 'Tu correo, nombre y RFC; tus sobres con sus documentos, comentarios e historial; y tus firmas, con tu certificado o tu firma autógrafa. Un sobre enviado es evidencia para todos sus participantes y no se puede eliminar. En Perfil puedes descargar tus datos o dar de baja tu cuenta.',
    },
  },
  {
    icon: 'eye-outline',
    title: { en: 'Who sees it', es: 'Quién lo ve' },
    body: {
      en: 'The people in each envelope, those who manage the team that sent it, and whoever runs this server, who answers for your data and your rights over it. SAT receives only your certificate’s serial number, and the certification provider only SHA-256 hashes.',
      es: 'Los participantes de cada sobre, quienes gestionan el equipo que lo envió y quien opera este servidor, que responde por tus datos y por tus derechos ARCO. El SAT solo recibe el número de serie de tu certificado; el prestador de servicios de certificación, solo huellas SHA-256.',
    },
  },
  {
    icon: 'stats-chart-outline',
    title: { en: 'Advertising and usage data', es: 'Publicidad y datos de uso' },
    body: {
      en: 'Lacre has no advertising and no analytics of its own. In the Android app, QR codes are read by Google’s ML Kit, which sends Google usage and performance data, with the phone’s model and an identifier. The camera’s pictures never leave the phone.',
      es: 'Lacre no tiene publicidad ni analítica propia. En la app de Android, los códigos QR se leen con ML Kit, de Google, que le envía datos de uso y rendimiento, con el modelo del teléfono y un identificador. Las imágenes de la cámara nunca salen del teléfono.',
    },
  },
] as const satisfies (Passage & { icon: string })[];
