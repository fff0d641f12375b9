import { defineMessages } from '../define-messages';

export const alertSourceMessages = defineMessages({
  'alerts.sources': {
    en: 'Instant alerts',
    fr: 'Alertes instantanées',
    es: 'Alertas al instante',
    de: 'Sofortmeldungen',
  },
  'alerts.sources.detail': {
    en: '{count, plural, =0 {Let your services report by themselves} one {The companion watches # service} other {The companion watches # services}}',
    fr: '{count, plural, =0 {Laissez vos services vous prévenir} one {Le compagnon surveille # service} other {Le compagnon surveille # services}}',
    es: '{count, plural, =0 {Deja que tus servicios avisen solos} one {El complemento vigila # servicio} other {El complemento vigila # servicios}}',
    de: '{count, plural, =0 {Lass deine Dienste selbst Bescheid geben} one {Der Companion überwacht # Dienst} other {Der Companion überwacht # Dienste}}',
  },
  'alerts.sources.relay.consent': {
    en: 'Your companion will store your alert settings and the sign-in details of these services, to watch them while the app is closed. Those that can send a webhook get a new one. Existing ones stay as they are.',
    fr: 'Votre compagnon conservera vos réglages d’alertes et les identifiants de ces services pour les surveiller quand l’app est fermée. Ceux qui le permettent recevront un nouveau webhook. Les webhooks existants restent intacts.',
    es: 'Tu complemento guardará tus ajustes de alertas y las credenciales de estos servicios para vigilarlos con la app cerrada. Los que admitan webhooks recibirán uno nuevo. Los existentes no se tocan.',
    de: 'Dein Companion speichert deine Einstellungen und die Zugangsdaten dieser Dienste, um sie bei geschlossener App zu überwachen. Wo es geht, wird ein neuer Webhook angelegt. Bestehende bleiben unverändert.',
  },
  'alerts.sources.relay.action': {
    en: 'Share and connect',
    fr: 'Partager et connecter',
    es: 'Compartir y conectar',
    de: 'Teilen und verbinden',
  },
  'alerts.sources.ntfy.consent': {
    en: 'Each of these services gets a new connection with your ntfy address, topic and token. Existing connections stay as they are.',
    fr: 'Chacun de ces services recevra une nouvelle connexion avec votre adresse, votre sujet et votre jeton ntfy. Les connexions existantes restent intactes.',
    es: 'Cada uno de estos servicios recibirá una conexión nueva con tu dirección, tema y token de ntfy. Las existentes no se tocan.',
    de: 'Jeder dieser Dienste erhält eine neue Verbindung mit Adresse, Thema und Token deines ntfy-Servers. Bestehende bleiben unverändert.',
  },
  'alerts.sources.ntfy.action': { en: 'Connect', fr: 'Connecter', es: 'Conectar', de: 'Verbinden' },
  'alerts.sources.revoke': {
    en: 'Stop sharing',
    fr: 'Arrêter le partage',
    es: 'Dejar de compartir',
    de: 'Nicht mehr teilen',
  },
  'alerts.sources.empty': {
    en: 'Add Sonarr, Radarr or Seerr in Settings first, then connect it here.',
    fr: 'Ajoutez d’abord Sonarr, Radarr ou Seerr dans les réglages, puis connectez-le ici.',
    es: 'Añade primero Sonarr, Radarr o Seerr en Ajustes y luego conéctalo aquí.',
    de: 'Füge zuerst Sonarr, Radarr oder Seerr in den Einstellungen hinzu und verbinde den Dienst dann hier.',
  },
  'alerts.outcome.created': {
    en: 'Connected. It reports at once.',
    fr: 'Connecté. Il prévient aussitôt.',
    es: 'Conectado. Avisa al instante.',
    de: 'Verbunden. Meldet sich sofort.',
  },
  'alerts.outcome.alreadyPresent': {
    en: 'Already connected.',
    fr: 'Déjà connecté.',
    es: 'Ya estaba conectado.',
    de: 'Bereits verbunden.',
  },
  'alerts.outcome.occupied': {
    en: 'Its only connection is in use and was left alone. It’s checked every minute instead.',
    fr: 'Sa seule connexion est déjà utilisée et reste intacte. Il sera consulté chaque minute.',
    es: 'Su única conexión está en uso y no se ha tocado. Se consultará cada minuto.',
    de: 'Die einzige Verbindung ist belegt und bleibt unverändert. Der Dienst wird jede Minute geprüft.',
  },
  'alerts.outcome.unsupported': {
    en: 'Checked every minute.',
    fr: 'Consulté chaque minute.',
    es: 'Se consulta cada minuto.',
    de: 'Wird jede Minute geprüft.',
  },
  'alerts.outcome.unreachable': {
    en: 'The companion can’t sign in to it, so this app checks it. Review its home address.',
    fr: 'Le compagnon ne peut pas s’y connecter, donc cette app le consulte. Vérifiez son adresse locale.',
    es: 'El complemento no puede acceder, así que lo consulta esta app. Revisa su dirección local.',
    de: 'Der Companion kann sich nicht anmelden, daher prüft diese App den Dienst. Kontrolliere seine lokale Adresse.',
  },
  'alerts.outcome.failed': {
    en: 'It didn’t accept the connection, so it’s checked every minute. Its log says why.',
    fr: 'Il n’a pas accepté la connexion et sera consulté chaque minute. Son journal en donne la raison.',
    es: 'No ha aceptado la conexión, así que se consulta cada minuto. Su registro indica el motivo.',
    de: 'Die Verbindung wurde abgelehnt, daher wird jede Minute geprüft. Der Grund steht im Protokoll des Dienstes.',
  },
});
