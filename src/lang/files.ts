import type { Texts } from './texts';

export const FILE_TEXTS = {
  dropToSend: { en: 'Drop PDFs to start an envelope', es: 'Suelta los PDF para crear un sobre' },
  dropToAdd: { en: 'Drop PDFs to add them', es: 'Suelta los PDF para agregarlos' },
  showsHere: { en: 'Your documents will show here', es: 'Aquí verás tus documentos' },
  browse: { en: 'Browse for PDFs', es: 'Elegir los PDF' },
  dropToVerify: { en: 'Drop a signed file to verify it', es: 'Suelta el archivo para verificarlo' },
  dropCredential: {
    en: 'Drop your e.firma’s files. They stay on this device',
    es: 'Suelta los archivos de tu e.firma. No salen de este equipo',
  },
  whatToDo: (count: number) => ({
    en: `What shall we do with ${count > 1 ? 'these files' : 'this file'}?`,
    es: `¿Qué quieres hacer con ${count > 1 ? 'estos archivos' : 'este archivo'}?`,
  }),
  sendForSignature: { en: 'Send for signature', es: 'Enviar a firma' },
  verify: { en: 'Verify', es: 'Verificar' },
  oneAtATime: { en: 'Verify one file at a time', es: 'Verifica un archivo a la vez' },
  unread: { en: 'The file did not arrive', es: 'El archivo no llegó' },
  unreadHelp: {
    en: 'Share it again, or save it on this phone and choose it in Lacre.',
    es: 'Compártelo de nuevo, o guárdalo en este teléfono y elígelo desde Lacre.',
  },
} satisfies Texts;
