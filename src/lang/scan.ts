import type { Texts } from './texts';

export const SCAN_TEXTS = {
  aim: {
    en: 'Point at the evidence page’s code',
    es: 'Apunta al QR de la hoja de evidencia',
  },
  torchOn: { en: 'Turn the light on', es: 'Encender la linterna' },
  torchOff: { en: 'Turn the light off', es: 'Apagar la linterna' },
  foreignCode: {
    en: 'This is not a Lacre code. Look for the one on the evidence page, at the end of the signed PDF.',
    es: 'Este código no es de Lacre. Busca el de la hoja de evidencia, al final del PDF firmado.',
  },
  otherService: (host: string) => ({
    en: `This code belongs to another service (${host}), so it cannot be looked up here. You can still check the file.`,
    es: `Este código es de otro servicio (${host}) y no se puede consultar aquí. Aun así puedes verificar el archivo.`,
  }),
  askTitle: { en: 'Use your camera', es: 'Usa tu cámara' },
  askHelp: {
    en: 'It only reads the QR code. No picture is kept or sent.',
    es: 'Solo lee el código QR. No se guarda ni se envía ninguna imagen.',
  },
  allow: { en: 'Continue', es: 'Continuar' },
  deniedTitle: { en: 'No access to the camera', es: 'Sin acceso a la cámara' },
  deniedHelp: {
    en: 'Allow the camera for Lacre in your settings, or check the file instead.',
    es: 'Permite que Lacre use la cámara en tu configuración, o verifica el archivo.',
  },
  openSettings: { en: 'Open settings', es: 'Abrir configuración' },
  failedTitle: { en: 'The camera did not start', es: 'No se pudo iniciar la cámara' },
  failedHelp: {
    en: 'Close other apps that use it and try again, or check the file instead.',
    es: 'Cierra otras apps que la usen e inténtalo de nuevo, o verifica el archivo.',
  },
  useFile: { en: 'Check a file instead', es: 'Verificar un archivo' },
} satisfies Texts;
