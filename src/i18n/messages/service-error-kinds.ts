import { defineMessages } from '../define-messages';

export const serviceErrorKindMessages = defineMessages({
  'serviceError.unreachable.title': {
    en: 'Can’t reach {service}',
    fr: '{service} est injoignable',
    es: 'No se puede conectar con {service}',
    de: '{service} ist nicht erreichbar',
  },
  'serviceError.unreachable.message': {
    en: 'Check that it’s running and that this device is on the right network.',
    fr: 'Vérifiez qu’il est en marche et que cet appareil est sur le bon réseau.',
    es: 'Comprueba que está en marcha y que este dispositivo está en la red correcta.',
    de: 'Prüfe, ob der Dienst läuft und dieses Gerät im richtigen Netzwerk ist.',
  },
  'serviceError.timeout.title': {
    en: '{service} isn’t answering',
    fr: '{service} ne répond pas',
    es: '{service} no responde',
    de: '{service} antwortet nicht',
  },
  'serviceError.timeout.message': {
    en: 'It may be busy, or out of reach from this network.',
    fr: 'Il est peut-être occupé, ou inaccessible depuis ce réseau.',
    es: 'Puede que esté ocupado o que no sea accesible desde esta red.',
    de: 'Der Dienst ist vielleicht ausgelastet oder aus diesem Netzwerk nicht erreichbar.',
  },
  'serviceError.unauthorised.title': {
    en: '{service} refused your sign-in',
    fr: '{service} a refusé vos identifiants',
    es: '{service} ha rechazado tus credenciales',
    de: '{service} hat die Anmeldung abgelehnt',
  },
  'serviceError.unauthorised.message': {
    en: 'Enter the key or password again. Until then, nothing more is sent.',
    fr: 'Saisissez à nouveau la clé ou le mot de passe. D’ici là, plus rien n’est envoyé.',
    es: 'Vuelve a introducir la clave o la contraseña. Hasta entonces no se enviará nada más.',
    de: 'Gib den Schlüssel oder das Passwort erneut ein. Bis dahin wird nichts mehr gesendet.',
  },
  'serviceError.forbidden.title': {
    en: '{service} doesn’t allow this',
    fr: '{service} ne l’autorise pas',
    es: '{service} no lo permite',
    de: '{service} erlaubt das nicht',
  },
  'serviceError.forbidden.message': {
    en: 'The account you signed in with doesn’t have the permission.',
    fr: 'Le compte utilisé n’a pas l’autorisation nécessaire.',
    es: 'La cuenta con la que has iniciado sesión no tiene permiso.',
    de: 'Dem angemeldeten Konto fehlt die Berechtigung.',
  },
  'serviceError.certificate.title': {
    en: 'The certificate isn’t trusted',
    fr: 'Le certificat n’est pas reconnu',
    es: 'El certificado no es de confianza',
    de: 'Das Zertifikat ist nicht vertrauenswürdig',
  },
  'serviceError.certificate.message': {
    en: 'Nothing was sent to {service}. If the certificate is your own, you can trust it.',
    fr: 'Rien n’a été envoyé à {service}. Si ce certificat est le vôtre, vous pouvez l’approuver.',
    es: 'No se ha enviado nada a {service}. Si el certificado es tuyo, puedes confiar en él.',
    de: 'An {service} wurde nichts gesendet. Wenn das Zertifikat deins ist, kannst du ihm vertrauen.',
  },
  'serviceError.proxyLogin.title': {
    en: 'A web page answered instead of {service}',
    fr: 'Une page web a répondu à la place de {service}',
    es: 'Ha respondido una página web en lugar de {service}',
    de: 'Statt {service} hat eine Webseite geantwortet',
  },
  'serviceError.proxyLogin.message': {
    en: 'If a proxy asks you to sign in, add its credentials or headers. Otherwise, check the address.',
    fr: 'Si un proxy demande une connexion, ajoutez ses identifiants ou ses en-têtes. Sinon, vérifiez l’adresse.',
    es: 'Si un proxy pide iniciar sesión, añade sus credenciales o cabeceras. Si no, revisa la dirección.',
    de: 'Verlangt ein Proxy eine Anmeldung, trage seine Zugangsdaten oder Header ein. Prüfe sonst die Adresse.',
  },
  'serviceError.rateLimited.title': {
    en: '{service} needs a break',
    fr: '{service} demande une pause',
    es: '{service} necesita una pausa',
    de: '{service} braucht eine Pause',
  },
  'serviceError.rateLimited.message': {
    en: 'It has had too many requests. Try again in a few minutes.',
    fr: 'Il a reçu trop de requêtes. Réessayez dans quelques minutes.',
    es: 'Ha recibido demasiadas peticiones. Inténtalo de nuevo en unos minutos.',
    de: 'Es gab zu viele Anfragen. Versuche es in ein paar Minuten erneut.',
  },
  'serviceError.rejected.title': {
    en: '{service} couldn’t do that',
    fr: '{service} n’a pas pu le faire',
    es: '{service} no ha podido hacerlo',
    de: '{service} konnte das nicht ausführen',
  },
  'serviceError.rejected.message': {
    en: 'Try again. If it keeps happening, the server’s log will say why.',
    fr: 'Réessayez. Si cela persiste, le journal du serveur en donnera la raison.',
    es: 'Inténtalo de nuevo. Si sigue pasando, el registro del servidor indicará el motivo.',
    de: 'Versuche es erneut. Wenn es wieder passiert, steht der Grund im Protokoll des Servers.',
  },
  'serviceError.invalidResponse.title': {
    en: 'That doesn’t look like {service}',
    fr: 'Cela ne ressemble pas à {service}',
    es: 'Eso no parece {service}',
    de: 'Das sieht nicht nach {service} aus',
  },
  'serviceError.invalidResponse.message': {
    en: 'Something answered, but not in the expected way. Check the address and the port.',
    fr: 'Quelque chose a répondu, mais pas comme prévu. Vérifiez l’adresse et le port.',
    es: 'Algo ha respondido, pero no como se esperaba. Revisa la dirección y el puerto.',
    de: 'Es kam eine Antwort, aber nicht die erwartete. Prüfe die Adresse und den Port.',
  },
  'serviceError.responseTooLarge.title': {
    en: '{service} sent too much',
    fr: '{service} a envoyé trop de données',
    es: '{service} ha enviado demasiados datos',
    de: '{service} hat zu viele Daten gesendet',
  },
  'serviceError.responseTooLarge.message': {
    en: 'Its answer was over 128\u00A0MB, which is more than the app can read.',
    fr: 'Sa réponse dépassait 128\u00A0Mo, la limite de l’app.',
    es: 'Su respuesta superaba los 128\u00A0MB, el límite de la app.',
    de: 'Die Antwort war größer als 128\u00A0MB. Mehr kann die App nicht lesen.',
  },
});
