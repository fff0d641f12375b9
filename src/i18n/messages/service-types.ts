import { defineMessages } from '../define-messages';

const SEERR_HELP = {
  en: '{authKind, select, apiKey {Find it in {service} under Settings › General.} other {Use the email address and password of a local {service} account.}}',
  fr: '{authKind, select, apiKey {Elle se trouve dans {service}, sous Paramètres › Général.} other {Utilisez l’adresse e-mail et le mot de passe d’un compte local {service}.}}',
  es: '{authKind, select, apiKey {La encontrarás en {service}, en Ajustes › General.} other {Usa el correo y la contraseña de una cuenta local de {service}.}}',
  de: '{authKind, select, apiKey {Du findest ihn in {service} unter Einstellungen › Allgemein.} other {Verwende E-Mail-Adresse und Passwort eines lokalen {service}-Kontos.}}',
};

const SERVARR_HELP = {
  en: 'Find it in {service} under Settings › General.',
  fr: 'Elle se trouve dans {service}, sous Paramètres › Général.',
  es: 'La encontrarás en {service}, en Ajustes › General.',
  de: 'Du findest ihn in {service} unter Einstellungen › Allgemein.',
};

/** Each service type has a `description` for the picker, and `help` that says where to find its credential. */
export const serviceTypeMessages = defineMessages({
  'service.jellyfin.description': {
    en: 'Your library and what’s playing',
    fr: 'Votre bibliothèque et les lectures en cours',
    es: 'Tu biblioteca y lo que se está viendo',
    de: 'Deine Mediathek und was gerade läuft',
  },
  'service.jellyfin.help': {
    en: '{authKind, select, apiKey {Create one in Jellyfin under Dashboard › API Keys.} code {Enter the code under Settings › Quick Connect in a Jellyfin app where you’re signed in.} other {Use your Jellyfin account. Leave the password empty if it has none.}}',
    fr: '{authKind, select, apiKey {Créez-en une dans Jellyfin, sous Tableau de bord › Clés API.} code {Saisissez le code sous Paramètres › Connexion rapide, dans une app Jellyfin déjà connectée.} other {Utilisez votre compte Jellyfin. Laissez le mot de passe vide s’il n’en a pas.}}',
    es: '{authKind, select, apiKey {Crea una en Jellyfin, en Panel de control › Claves API.} code {Introduce el código en Ajustes › Conexión rápida, en una app de Jellyfin con la sesión iniciada.} other {Usa tu cuenta de Jellyfin. Deja la contraseña vacía si no tiene.}}',
    de: '{authKind, select, apiKey {Erstelle einen in Jellyfin unter Dashboard › API-Schlüssel.} code {Gib den Code in einer angemeldeten Jellyfin-App unter Einstellungen › Quick Connect ein.} other {Verwende dein Jellyfin-Konto. Lass das Passwort leer, wenn es keins hat.}}',
  },
  'service.plex.description': {
    en: 'Your Plex library and Home users',
    fr: 'Votre bibliothèque Plex et ses profils',
    es: 'Tu biblioteca de Plex y sus perfiles',
    de: 'Deine Plex-Mediathek und ihre Profile',
  },
  'service.plex.help': {
    en: '{authKind, select, code {You approve this app on plex.tv, so it never sees your password.} other {In Plex Web, choose Get Info › View XML on any film, and copy X-Plex-Token from the address.}}',
    fr: '{authKind, select, code {Vous autorisez cette app sur plex.tv : elle ne voit jamais votre mot de passe.} other {Dans Plex Web, choisissez Voir informations › Voir le XML sur un film, puis copiez X-Plex-Token depuis l’adresse.}}',
    es: '{authKind, select, code {Autorizas esta app en plex.tv, así que nunca ve tu contraseña.} other {En Plex Web, elige Obtener información › Ver XML en una película y copia X-Plex-Token de la dirección.}}',
    de: '{authKind, select, code {Du bestätigst diese App auf plex.tv. Dein Passwort sieht sie nie.} other {Wähle in Plex Web bei einem Film Medieninfo › XML anzeigen und kopiere X-Plex-Token aus der Adresse.}}',
  },
  'service.emby.description': {
    en: 'Your Emby library and viewers',
    fr: 'Votre bibliothèque Emby et ses profils',
    es: 'Tu biblioteca de Emby y sus perfiles',
    de: 'Deine Emby-Mediathek und ihre Profile',
  },
  'service.emby.help': {
    en: '{authKind, select, apiKey {Create one in Emby under Manage Emby Server › API Keys.} other {Use your account on this server, not Emby Connect. Leave the password empty if it has none.}}',
    fr: '{authKind, select, apiKey {Créez-en une dans Emby, sous Gérer le serveur Emby › Clés API.} other {Utilisez votre compte sur ce serveur, pas Emby Connect. Laissez le mot de passe vide s’il n’en a pas.}}',
    es: '{authKind, select, apiKey {Crea una en Emby, en Administrar el servidor Emby › Claves API.} other {Usa tu cuenta de este servidor, no la de Emby Connect. Deja la contraseña vacía si no tiene.}}',
    de: '{authKind, select, apiKey {Erstelle einen in Emby unter Emby Server verwalten › API-Schlüssel.} other {Verwende dein Konto auf diesem Server, nicht Emby Connect. Lass das Passwort leer, wenn es keins hat.}}',
  },
  'service.seerr.description': {
    en: 'Discover and request titles',
    fr: 'Découvrez et demandez des titres',
    es: 'Descubre y solicita títulos',
    de: 'Titel entdecken und anfragen',
  },
  'service.seerr.help': SEERR_HELP,
  'service.overseerr.description': {
    en: 'Requests for a Plex library',
    fr: 'Les demandes pour Plex',
    es: 'Solicitudes para Plex',
    de: 'Anfragen für Plex',
  },
  'service.overseerr.help': SEERR_HELP,
  'service.jellyseerr.description': {
    en: 'Requests for Jellyfin or Emby',
    fr: 'Les demandes pour Jellyfin ou Emby',
    es: 'Solicitudes para Jellyfin o Emby',
    de: 'Anfragen für Jellyfin oder Emby',
  },
  'service.jellyseerr.help': SEERR_HELP,
  'service.radarr.description': {
    en: 'Finds and organises films',
    fr: 'Trouve et classe les films',
    es: 'Busca y organiza películas',
    de: 'Findet und ordnet Filme',
  },
  'service.radarr.help': SERVARR_HELP,
  'service.lidarr.help': SERVARR_HELP,
  'service.prowlarr.help': SERVARR_HELP,
  'service.bazarr.help': SERVARR_HELP,
  'service.sonarr.description': {
    en: 'Finds and organises series',
    fr: 'Trouve et classe les séries',
    es: 'Busca y organiza series',
    de: 'Findet und ordnet Serien',
  },
  'service.sonarr.help': SERVARR_HELP,
});
