import { defineMessages } from '../define-messages';

/** The failures that hypervisors and NAS systems report, as in `serviceErrorReasonMessages`. */
export const serverErrorMessages = defineMessages({
  'serviceError.tlsRequired.title': {
    en: '{service} needs HTTPS',
    fr: '{service} exige HTTPS',
    es: '{service} necesita HTTPS',
    de: '{service} braucht HTTPS',
  },
  'serviceError.tlsRequired.message': {
    en: 'It revokes a key that is sent without encryption. Change the address to https://.',
    fr: 'Il révoque toute clé envoyée sans chiffrement. Passez l’adresse en https://.',
    es: 'Revoca las claves que se envían sin cifrar. Cambia la dirección a https://.',
    de: 'Unverschlüsselt gesendete Schlüssel werden widerrufen. Ändere die Adresse auf https://.',
  },
  'serviceError.keyRevoked.title': {
    en: 'This key has expired or been revoked',
    fr: 'Cette clé a expiré ou a été révoquée',
    es: 'Esta clave ha caducado o se ha revocado',
    de: 'Dieser Schlüssel ist abgelaufen oder widerrufen',
  },
  'serviceError.keyRevoked.message': {
    en: 'Create a new one in {service}. If a proxy is in front, first make sure that it forwards over HTTPS.',
    fr: 'Créez-en une autre dans {service}. S’il y a un proxy, vérifiez d’abord qu’il transmet en HTTPS.',
    es: 'Crea otra en {service}. Si hay un proxy delante, comprueba antes que reenvía por HTTPS.',
    de: 'Erstelle in {service} einen neuen. Prüfe bei einem Proxy vorher, dass er per HTTPS weiterleitet.',
  },
  'serviceError.noPermissions.title': {
    en: 'This token has no permissions yet',
    fr: 'Ce jeton n’a encore aucune permission',
    es: 'Este token aún no tiene permisos',
    de: 'Dieses Token hat noch keine Rechte',
  },
  'serviceError.noPermissions.message': {
    en: 'In {service}, give the token itself a role. It doesn’t inherit those of its user.',
    fr: 'Dans {service}, attribuez un rôle au jeton lui-même. Il n’hérite pas de ceux de son utilisateur.',
    es: 'En {service}, asigna un rol al propio token. No hereda los de su usuario.',
    de: 'Gib in {service} dem Token selbst eine Rolle. Es erbt die seines Benutzers nicht.',
  },
  'serviceError.accountRestricted.title': {
    en: '{service} won’t let this account in',
    fr: '{service} refuse ce compte',
    es: '{service} no admite esta cuenta',
    de: '{service} lässt dieses Konto nicht zu',
  },
  'serviceError.accountRestricted.message': {
    en: 'The account or this device may be blocked, or its sign-in may need updating. Sign in with a browser to see which.',
    fr: 'Le compte ou cet appareil est peut-être bloqué, ou ses identifiants sont à renouveler. Connectez-vous dans un navigateur pour le savoir.',
    es: 'Puede que la cuenta o este dispositivo estén bloqueados, o que haya que renovar el acceso. Inicia sesión en un navegador para comprobarlo.',
    de: 'Vielleicht ist das Konto oder dieses Gerät gesperrt, oder die Anmeldung muss erneuert werden. Melde dich im Browser an, um es zu sehen.',
  },
  'serviceError.oneTimeCodeRequired.title': {
    en: '{service} needs a one-time code',
    fr: '{service} demande un code à usage unique',
    es: '{service} pide un código de un solo uso',
    de: '{service} braucht einen Einmalcode',
  },
  'serviceError.oneTimeCodeRequired.message': {
    en: 'Enter the current code from your authenticator app.',
    fr: 'Saisissez le code actuel de votre app d’authentification.',
    es: 'Introduce el código actual de tu app de autenticación.',
    de: 'Gib den aktuellen Code aus deiner Authenticator-App ein.',
  },
  'serviceError.oneTimeCodeRefused.title': {
    en: '{service} didn’t accept this code',
    fr: '{service} n’a pas accepté ce code',
    es: '{service} no ha aceptado este código',
    de: '{service} hat diesen Code nicht angenommen',
  },
  'serviceError.oneTimeCodeRefused.message': {
    en: 'A code lasts about 30 seconds. Enter the next one.',
    fr: 'Un code dure environ 30 secondes. Saisissez le suivant.',
    es: 'Cada código dura unos 30 segundos. Introduce el siguiente.',
    de: 'Ein Code gilt etwa 30 Sekunden. Gib den nächsten ein.',
  },
  'serviceError.versionTooOld.title': {
    en: '{service} is too old for this',
    fr: '{service} est trop ancien pour cela',
    es: 'La versión de {service} es demasiado antigua',
    de: '{service} ist dafür zu alt',
  },
  'serviceError.versionTooOld.message': {
    en: 'Update {service}, then try again.',
    fr: 'Mettez {service} à jour, puis réessayez.',
    es: 'Actualiza {service} y vuelve a intentarlo.',
    de: 'Aktualisiere {service} und versuche es erneut.',
  },
  'serviceError.shutdownIgnored.title': {
    en: 'The machine is still running',
    fr: 'La machine tourne toujours',
    es: 'La máquina sigue en marcha',
    de: 'Die Maschine läuft noch',
  },
  'serviceError.shutdownIgnored.message': {
    en: 'Its system didn’t respond in time. Shut it down from inside, or force it off in {service}.',
    fr: 'Son système n’a pas répondu à temps. Arrêtez-la de l’intérieur, ou forcez l’arrêt dans {service}.',
    es: 'Su sistema no ha respondido a tiempo. Apágala desde dentro o fuerza el apagado en {service}.',
    de: 'Ihr System hat nicht rechtzeitig reagiert. Fahre sie von innen herunter oder erzwinge es in {service}.',
  },
});
