import { defineMessages } from '../define-messages';

export const uptimeMessages = defineMessages({
  'service.uptime-kuma.description': {
    en: 'Checks that your sites are up',
    fr: 'Vérifie que vos sites sont en ligne',
    es: 'Comprueba que tus sitios están activos',
    de: 'Prüft, ob deine Seiten erreichbar sind',
  },
  'service.uptime-kuma.help': {
    en: '{authKind, select, apiKey {Create one in Uptime Kuma under Settings › API Keys.} none {This works only if authentication is disabled in Uptime Kuma.} other {A password works only until the first API key is created.}}',
    fr: '{authKind, select, apiKey {Créez-en une dans Uptime Kuma, sous Paramètres › Clés API.} none {Cela ne fonctionne que si l’authentification d’Uptime Kuma est désactivée.} other {Le mot de passe ne fonctionne que tant qu’aucune clé API n’a été créée.}}',
    es: '{authKind, select, apiKey {Crea una en Uptime Kuma, en Ajustes › Claves API.} none {Solo funciona si la autenticación de Uptime Kuma está desactivada.} other {La contraseña solo funciona hasta que se crea la primera clave API.}}',
    de: '{authKind, select, apiKey {Erstelle einen in Uptime Kuma unter Einstellungen › API-Schlüssel.} none {Das geht nur, wenn die Anmeldung in Uptime Kuma deaktiviert ist.} other {Ein Passwort funktioniert nur, bis der erste API-Schlüssel erstellt wird.}}',
  },
  'uptime.status.up': { en: 'Up', fr: 'En ligne', es: 'Activo', de: 'Online' },
  'uptime.status.down': { en: 'Down', fr: 'Hors ligne', es: 'Caído', de: 'Ausgefallen' },
  'uptime.status.pending': { en: 'Retrying', fr: 'Nouvel essai', es: 'Reintentando', de: 'Neuer Versuch' },
  'uptime.status.maintenance': { en: 'Maintenance', fr: 'Maintenance', es: 'Mantenimiento', de: 'Wartung' },
  'uptime.status.unknown': { en: 'Unknown', fr: 'Inconnu', es: 'Desconocido', de: 'Unbekannt' },
  'uptime.ofTotalUp': {
    en: 'of {count, number} up',
    fr: 'sur {count, number} en ligne',
    es: 'de {count, number} en línea',
    de: 'von {count, number} online',
  },
  'uptime.downCount': {
    en: '{count, number} down',
    fr: '{count, number} hors ligne',
    es: '{count, number} sin servicio',
    de: '{count, number} ausgefallen',
  },
  'uptime.monitorDown': {
    en: '{name} is down',
    fr: '{name} est hors ligne',
    es: '{name} no responde',
    de: '{name} ist ausgefallen',
  },
  'uptime.certificateExpiry': {
    en: 'Certificate expires {count, plural, =0 {today} one {in # day} other {in # days}}',
    fr: 'Le certificat expire {count, plural, =0 {aujourd’hui} one {dans # jour} other {dans # jours}}',
    es: 'El certificado caduca {count, plural, =0 {hoy} one {en # día} other {en # días}}',
    de: 'Zertifikat läuft {count, plural, =0 {heute} one {in # Tag} other {in # Tagen}} ab',
  },
  'uptime.certificateExpired': {
    en: 'Certificate has expired',
    fr: 'Le certificat a expiré',
    es: 'El certificado ha caducado',
    de: 'Zertifikat ist abgelaufen',
  },
  'uptime.monitors': { en: 'Monitors', fr: 'Sondes', es: 'Monitores', de: 'Monitore' },
  'uptime.legend.responseOnly': {
    en: 'Response time',
    fr: 'Temps de réponse',
    es: 'Tiempo de respuesta',
    de: 'Antwortzeit',
  },
  'uptime.legend.withUptime': {
    en: 'Response · uptime over 30 days',
    fr: 'Réponse · disponibilité sur 30 j',
    es: 'Respuesta · disponibilidad en 30 d',
    de: 'Antwort · Uptime in 30\u00A0Tg.',
  },
  'uptime.empty.title': {
    en: 'No monitors yet',
    fr: 'Aucune sonde',
    es: 'Aún no hay monitores',
    de: 'Noch keine Monitore',
  },
  'uptime.empty.message': {
    en: 'Add a monitor in {service}. It appears here after its first check.',
    fr: 'Ajoutez une sonde dans {service}. Elle apparaîtra ici après sa première vérification.',
    es: 'Añade un monitor en {service}. Aparecerá aquí tras su primera comprobación.',
    de: 'Lege in {service} einen Monitor an. Er erscheint hier nach der ersten Prüfung.',
  },
});
