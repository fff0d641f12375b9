import { defineMessages } from '../define-messages';

export const serviceStateMessages = defineMessages({
  'remedy.retry': { en: 'Retry', fr: 'Réessayer', es: 'Reintentar', de: 'Wiederholen' },
  'remedy.editService': {
    en: 'Check the connection',
    fr: 'Vérifier la connexion',
    es: 'Revisar la conexión',
    de: 'Verbindung prüfen',
  },
  'remedy.signIn': { en: 'Sign in again', fr: 'Se reconnecter', es: 'Volver a iniciar sesión', de: 'Erneut anmelden' },
  'remedy.reviewCertificate': {
    en: 'Review certificate',
    fr: 'Examiner le certificat',
    es: 'Revisar el certificado',
    de: 'Zertifikat prüfen',
  },
  'remedy.compareCertificates': {
    en: 'Compare certificates',
    fr: 'Comparer les certificats',
    es: 'Comparar certificados',
    de: 'Zertifikate vergleichen',
  },
  'remedy.confirmNetwork': { en: 'Yes, it is', fr: 'Oui', es: 'Sí', de: 'Ja' },
  'serviceState.addService': {
    en: 'Add a service',
    fr: 'Ajouter un service',
    es: 'Añadir un servicio',
    de: 'Dienst hinzufügen',
  },
  'serviceState.offline': {
    en: 'You’re offline',
    fr: 'Vous êtes hors ligne',
    es: 'Sin conexión',
    de: 'Du bist offline',
  },
  'serviceState.servicesOffline': {
    en: '{count, plural, =1 {{service} is offline} other {# services are offline}}',
    fr: '{count, plural, =1 {{service} est hors ligne} other {# services sont hors ligne}}',
    es: '{count, plural, =1 {{service} está sin conexión} other {# servicios están sin conexión}}',
    de: '{count, plural, =1 {{service} ist offline} other {# Dienste sind offline}}',
  },
  'serviceState.contentAge': {
    en: 'Showing what was here {age}',
    fr: 'Dernière mise à jour : {age}',
    es: 'Última actualización: {age}',
    de: 'Stand: {age}',
  },
  'serviceState.contentMissing': {
    en: 'Some content is missing',
    fr: 'Certains éléments sont indisponibles',
    es: 'Ahora no se puede mostrar todo',
    de: 'Einige Inhalte fehlen',
  },
  'writeBlock.offline': {
    en: 'Actions are unavailable while {service} is offline.',
    fr: 'Actions indisponibles tant que {service} est hors ligne.',
    es: 'Acciones no disponibles mientras {service} esté sin conexión.',
    de: 'Keine Aktionen möglich, solange {service} offline ist.',
  },
  'writeBlock.unauthorised': {
    en: 'Sign in to {service} again to do this.',
    fr: 'Reconnectez-vous à {service} pour faire cela.',
    es: 'Vuelve a iniciar sesión en {service} para hacerlo.',
    de: 'Melde dich dafür erneut bei {service} an.',
  },
  'writeBlock.subscriptionLapsed': {
    en: '{service} is read-only without Pro.',
    fr: '{service} est en lecture seule sans Pro.',
    es: '{service} es de solo lectura sin Pro.',
    de: '{service} ist ohne Pro schreibgeschützt.',
  },
  'writeBlock.renew': { en: 'Get Pro', fr: 'Passer à Pro', es: 'Obtener Pro', de: 'Pro holen' },
});
