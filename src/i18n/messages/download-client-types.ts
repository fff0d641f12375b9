import { defineMessages } from '../define-messages';

/** The `description` and `help` of each download client, as in `serviceTypeMessages`. */
export const downloadClientTypeMessages = defineMessages({
  'service.qbittorrent.description': {
    en: 'Full-featured torrent client',
    fr: 'Client torrent complet',
    es: 'Cliente de torrents completo',
    de: 'Umfangreicher Torrent-Client',
  },
  'service.qbittorrent.help': {
    en: '{authKind, select, apiKey {From qBittorrent 5.2, create one under Options › WebUI.} none {This works only if qBittorrent bypasses authentication for this network.} other {They’re set in qBittorrent under Options › WebUI.}}',
    fr: '{authKind, select, apiKey {À partir de qBittorrent 5.2, créez-en une sous Options › Interface Web.} none {Cela ne fonctionne que si qBittorrent ignore l’authentification pour ce réseau.} other {Ils se définissent dans qBittorrent, sous Options › Interface Web.}}',
    es: '{authKind, select, apiKey {Desde qBittorrent 5.2, crea una en Opciones › Interfaz web.} none {Solo funciona si qBittorrent omite la autenticación en esta red.} other {Se definen en qBittorrent, en Opciones › Interfaz web.}}',
    de: '{authKind, select, apiKey {Ab qBittorrent 5.2 erstellst du einen unter Optionen › WebUI.} none {Das geht nur, wenn qBittorrent in diesem Netzwerk keine Anmeldung verlangt.} other {Du legst sie in qBittorrent unter Optionen › WebUI fest.}}',
  },
  'service.transmission.description': {
    en: 'Lightweight torrent client',
    fr: 'Client torrent léger',
    es: 'Cliente de torrents ligero',
    de: 'Schlanker Torrent-Client',
  },
  'service.transmission.help': {
    en: '{authKind, select, none {This works only if remote access in Transmission has no password.} other {They’re set in Transmission under Preferences › Remote.}}',
    fr: '{authKind, select, none {Cela ne fonctionne que si l’accès à distance de Transmission n’a pas de mot de passe.} other {Ils se définissent dans Transmission, sous Préférences › À distance.}}',
    es: '{authKind, select, none {Solo funciona si el acceso remoto de Transmission no tiene contraseña.} other {Se definen en Transmission, en Preferencias › Remoto.}}',
    de: '{authKind, select, none {Das geht nur, wenn der Fernzugriff in Transmission kein Passwort hat.} other {Du legst sie in Transmission unter Einstellungen › Fernzugriff fest.}}',
  },
  'service.deluge.description': {
    en: 'Torrent client with plugins',
    fr: 'Client torrent extensible',
    es: 'Cliente de torrents ampliable',
    de: 'Torrent-Client mit Plugins',
  },
  'service.deluge.help': {
    en: 'Use the password of Deluge’s web interface, not the daemon’s.',
    fr: 'Utilisez le mot de passe de l’interface web de Deluge, pas celui du démon.',
    es: 'Usa la contraseña de la interfaz web de Deluge, no la del demonio.',
    de: 'Verwende das Passwort der Weboberfläche von Deluge, nicht das des Daemons.',
  },
  'service.sabnzbd.description': {
    en: 'Full-featured Usenet client',
    fr: 'Client Usenet complet',
    es: 'Cliente de Usenet completo',
    de: 'Umfangreicher Usenet-Client',
  },
  'service.sabnzbd.help': {
    en: 'Find it in SABnzbd under Config › General. Use the API key, not the NZB key.',
    fr: 'Elle se trouve dans SABnzbd, sous Configuration › Général. Prenez la clé API, pas la clé NZB.',
    es: 'La encontrarás en SABnzbd, en Configuración › General. Usa la clave API, no la clave NZB.',
    de: 'Du findest ihn in SABnzbd unter Einstellungen › Allgemein. Nimm den API-Schlüssel, nicht den NZB-Schlüssel.',
  },
  'service.nzbget.description': {
    en: 'Lightweight Usenet client',
    fr: 'Client Usenet léger',
    es: 'Cliente de Usenet ligero',
    de: 'Schlanker Usenet-Client',
  },
  'service.nzbget.help': {
    en: '{authKind, select, none {This works only if ControlPassword in NZBGet is empty.} other {Use ControlUsername and ControlPassword, under Settings › Security in NZBGet.}}',
    fr: '{authKind, select, none {Cela ne fonctionne que si ControlPassword est vide dans NZBGet.} other {Utilisez ControlUsername et ControlPassword, sous Settings › Security dans NZBGet.}}',
    es: '{authKind, select, none {Solo funciona si ControlPassword está vacío en NZBGet.} other {Usa ControlUsername y ControlPassword, en Settings › Security de NZBGet.}}',
    de: '{authKind, select, none {Das geht nur, wenn ControlPassword in NZBGet leer ist.} other {Verwende ControlUsername und ControlPassword aus Settings › Security in NZBGet.}}',
  },
  'service.aria2.description': {
    en: 'Direct downloads and torrents',
    fr: 'Téléchargements directs et torrents',
    es: 'Descargas directas y torrents',
    de: 'Direkte Downloads und Torrents',
  },
  'service.aria2.help': {
    en: '{authKind, select, none {This works only if aria2 runs without an RPC secret.} other {The token is aria2’s RPC secret: the value of rpc-secret in aria2.conf.}}',
    fr: '{authKind, select, none {Cela ne fonctionne que si aria2 n’a pas de secret RPC.} other {Le jeton est le secret RPC d’aria2 : la valeur de rpc-secret dans aria2.conf.}}',
    es: '{authKind, select, none {Solo funciona si aria2 no tiene secreto RPC.} other {El token es el secreto RPC de aria2: el valor de rpc-secret en aria2.conf.}}',
    de: '{authKind, select, none {Das geht nur, wenn aria2 ohne RPC-Secret läuft.} other {Das Token ist das RPC-Secret von aria2: der Wert von rpc-secret in aria2.conf.}}',
  },
});
