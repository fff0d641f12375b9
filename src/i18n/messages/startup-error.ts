import { defineMessages } from '../define-messages';

/** These are in the bundle, because loading the other messages may be what failed. */
export const startupErrorMessages = defineMessages({
  'startupError.title': {
    en: 'Your saved data couldn’t be opened',
    fr: 'Impossible d’ouvrir vos données',
    es: 'No se han podido abrir tus datos',
    de: 'Deine Daten lassen sich nicht öffnen',
  },
  'startupError.message': {
    en: 'This can happen when the device is out of storage. Free up some space, then try again.',
    fr: 'Cela peut arriver quand le stockage de l’appareil est plein. Libérez de l’espace, puis réessayez.',
    es: 'Puede ocurrir cuando el dispositivo se queda sin espacio. Libera un poco y vuelve a intentarlo.',
    de: 'Das kann passieren, wenn der Speicher des Geräts voll ist. Gib etwas Platz frei und versuche es erneut.',
  },
  'startupError.retry': { en: 'Retry', fr: 'Réessayer', es: 'Reintentar', de: 'Wiederholen' },
});
