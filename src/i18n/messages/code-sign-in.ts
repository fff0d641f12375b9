import { defineMessages } from '../define-messages';

export const codeSignInMessages = defineMessages({
  'codeSignIn.getCode': { en: 'Get a code', fr: 'Obtenir un code', es: 'Obtener un código', de: 'Code anfordern' },
  'codeSignIn.start': {
    en: 'Sign in with {service}',
    fr: 'Se connecter avec {service}',
    es: 'Iniciar sesión con {service}',
    de: 'Mit {service} anmelden',
  },
  'codeSignIn.code': { en: 'Code {code}', fr: 'Code {code}', es: 'Código {code}', de: 'Code {code}' },
  'codeSignIn.openPage': { en: 'Open {host}', fr: 'Ouvrir {host}', es: 'Abrir {host}', de: '{host} öffnen' },
  'codeSignIn.waiting': {
    en: 'Waiting for approval…',
    fr: 'En attente d’approbation…',
    es: 'Esperando la aprobación…',
    de: 'Warte auf Bestätigung …',
  },
  'codeSignIn.signedIn': { en: 'Signed in', fr: 'Connexion réussie', es: 'Sesión iniciada', de: 'Angemeldet' },
  'codeSignIn.change': { en: 'Change', fr: 'Changer', es: 'Cambiar', de: 'Ändern' },
  'codeSignIn.required': {
    en: 'Sign in first.',
    fr: 'Connectez-vous d’abord.',
    es: 'Inicia sesión primero.',
    de: 'Melde dich zuerst an.',
  },
  'codeSignIn.refused': {
    en: 'Sign in again, with an account that can use this {service} server.',
    fr: 'Reconnectez-vous avec un compte qui a accès à ce serveur {service}.',
    es: 'Vuelve a iniciar sesión con una cuenta que tenga acceso a este servidor de {service}.',
    de: 'Melde dich erneut an, mit einem Konto, das diesen {service}-Server nutzen darf.',
  },
  'codeSignIn.serviceNotFound': {
    en: 'The code comes from {service}, so it needs a working address above.',
    fr: 'Le code vient de {service}\u00A0: il faut une adresse valide ci-dessus.',
    es: 'El código lo genera {service}, así que arriba hace falta una dirección que funcione.',
    de: 'Der Code kommt von {service}. Dafür muss oben eine Adresse funktionieren.',
  },
  'codeSignIn.issuerUnreachable': {
    en: 'Can’t reach {host}. Check your internet connection and try again.',
    fr: 'Impossible de joindre {host}. Vérifiez votre connexion Internet et réessayez.',
    es: 'No se puede conectar con {host}. Comprueba tu conexión a internet y vuelve a intentarlo.',
    de: '{host} ist nicht erreichbar. Prüfe deine Internetverbindung und versuche es erneut.',
  },
});
