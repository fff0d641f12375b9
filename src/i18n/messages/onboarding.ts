import { defineMessages } from '../define-messages';

export const onboardingMessages = defineMessages({
  'onboarding.title': {
    en: 'Your media and servers, in one place',
    fr: 'Médias et serveurs, enfin réunis',
    es: 'Tu contenido y tus servidores, juntos',
    de: 'Medien und Server an einem\u00A0Ort',
  },
  'onboarding.message': {
    en: 'Connects straight to the services you host. No account, and your keys stay on this device.',
    fr: 'Se connecte directement aux services que vous hébergez. Sans compte, et vos clés restent sur cet appareil.',
    es: 'Se conecta directamente a los servicios que alojas. Sin cuenta, y tus claves se quedan en este dispositivo.',
    de: 'Verbindet sich direkt mit deinen eigenen Diensten. Ohne Konto, und deine Schlüssel bleiben auf diesem Gerät.',
  },
  'sampleMode.enter': {
    en: 'Explore sample data',
    fr: 'Explorer un exemple',
    es: 'Explorar datos de ejemplo',
    de: 'Beispieldaten ansehen',
  },
  'sampleMode.enter.detail': {
    en: 'Try every feature on a made-up library',
    fr: 'Essayez tout sur une bibliothèque fictive',
    es: 'Pruébalo todo con una biblioteca ficticia',
    de: 'Probiere alles mit einer erfundenen Mediathek aus',
  },
  'sampleMode.leave': {
    en: 'Leave sample data',
    fr: 'Quitter les données d’exemple',
    es: 'Salir de los datos de ejemplo',
    de: 'Beispieldaten verlassen',
  },
  'sampleMode.leave.detail': {
    en: 'Nothing you changed here is kept',
    fr: 'Vos modifications ne seront pas conservées',
    es: 'No se guarda nada de lo que hayas cambiado',
    de: 'Deine Änderungen daran werden verworfen',
  },
});
