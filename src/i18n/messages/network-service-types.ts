import { defineMessages } from '../define-messages';

/** The `description` and `help` of each DNS blocker and network controller, as in `serviceTypeMessages`. */
export const networkServiceTypeMessages = defineMessages({
  'service.pihole.description': {
    en: 'Ad blocking for your network, from version 6',
    fr: 'Blocage des publicités du réseau, dès la version 6',
    es: 'Bloqueo de anuncios en tu red, desde la versión 6',
    de: 'Werbeblocker für dein Netzwerk, ab Version 6',
  },
  'service.pihole.help': {
    en: '{authKind, select, none {This works only if Pi-hole has no password.} other {Use your Pi-hole password. With two-factor sign-in, create an app password under Settings › Web interface / API.}}',
    fr: '{authKind, select, none {Cela ne fonctionne que si Pi-hole n’a pas de mot de passe.} other {Utilisez votre mot de passe Pi-hole. Avec la double authentification, créez un mot de passe d’application sous Settings › Web interface / API.}}',
    es: '{authKind, select, none {Solo funciona si Pi-hole no tiene contraseña.} other {Usa tu contraseña de Pi-hole. Con la verificación en dos pasos, crea una contraseña de aplicación en Settings › Web interface / API.}}',
    de: '{authKind, select, none {Das geht nur, wenn Pi-hole kein Passwort hat.} other {Nimm dein Pi-hole-Passwort. Bei Zwei-Faktor-Anmeldung erstellst du ein App-Passwort unter Settings › Web interface / API.}}',
  },
  'service.adguard-home.description': {
    en: 'Ad and tracker blocking for your network',
    fr: 'Blocage des publicités et traqueurs du réseau',
    es: 'Bloqueo de anuncios y rastreadores en tu red',
    de: 'Blockiert Werbung und Tracker im Netzwerk',
  },
  'service.adguard-home.help': {
    en: '{authKind, select, none {This works only if AdGuard Home has no users.} other {Use your AdGuard Home sign-in. Five wrong attempts block this device for 15 minutes.}}',
    fr: '{authKind, select, none {Cela ne fonctionne que si AdGuard Home n’a aucun utilisateur.} other {Utilisez vos identifiants AdGuard Home. Cinq erreurs bloquent cet appareil pendant 15 minutes.}}',
    es: '{authKind, select, none {Solo funciona si AdGuard Home no tiene usuarios.} other {Usa tus datos de AdGuard Home. Cinco intentos fallidos bloquean este dispositivo durante 15 minutos.}}',
    de: '{authKind, select, none {Das geht nur, wenn AdGuard Home keine Benutzer hat.} other {Nimm deine Anmeldung für AdGuard Home. Fünf Fehlversuche sperren dieses Gerät für 15 Minuten.}}',
  },
  'service.technitium.description': {
    en: 'A DNS server with blocklists',
    fr: 'Un serveur DNS avec listes de blocage',
    es: 'Un servidor DNS con listas de bloqueo',
    de: 'Ein DNS-Server mit Sperrlisten',
  },
  'service.technitium.help': {
    en: 'In Technitium, open the menu under your name and choose Create API Token.',
    fr: 'Dans Technitium, ouvrez le menu sous votre nom et choisissez Create API Token.',
    es: 'En Technitium, abre el menú de tu nombre y elige Create API Token.',
    de: 'Öffne in Technitium das Menü unter deinem Namen und wähle Create API Token.',
  },
  'service.unifi.description': {
    en: 'Access points, switches and their devices',
    fr: 'Points d’accès, switchs et leurs appareils',
    es: 'Puntos de acceso, switches y sus dispositivos',
    de: 'Access Points, Switches und ihre Geräte',
  },
  'service.unifi.help': {
    en: '{authKind, select, apiKey {Create one in UniFi Network under Integrations. A key needs UniFi OS and shows only connected devices.} other {Use a local account without two-factor sign-in, not your UI.com account. View-only access is enough.}}',
    fr: '{authKind, select, apiKey {Créez-en une dans UniFi Network, sous Integrations. Une clé requiert UniFi OS et n’affiche que les appareils connectés.} other {Utilisez un compte local sans double authentification, et non votre compte UI.com. La lecture seule suffit.}}',
    es: '{authKind, select, apiKey {Crea una en UniFi Network, en Integrations. Una clave requiere UniFi OS y solo muestra los dispositivos conectados.} other {Usa una cuenta local sin verificación en dos pasos, no tu cuenta de UI.com. Basta con acceso de lectura.}}',
    de: '{authKind, select, apiKey {Du erstellst ihn in UniFi Network unter Integrations. Ein Schlüssel braucht UniFi OS und zeigt nur verbundene Geräte.} other {Nimm ein lokales Konto ohne Zwei-Faktor-Anmeldung, nicht dein UI.com-Konto. Leserechte genügen.}}',
  },
  'service.opnsense.description': {
    en: 'The devices behind your firewall',
    fr: 'Les appareils derrière votre pare-feu',
    es: 'Los dispositivos tras tu cortafuegos',
    de: 'Die Geräte hinter deiner Firewall',
  },
  'service.opnsense.help': {
    en: 'Create a key in OPNsense under System › Access › Users. Its user needs access to the ARP table and, for names, to the DHCP leases.',
    fr: 'Créez une clé dans OPNsense, sous System › Access › Users. Son utilisateur doit avoir accès à la table ARP et, pour les noms, aux baux DHCP.',
    es: 'Crea una clave en OPNsense, en System › Access › Users. Su usuario necesita acceso a la tabla ARP y, para los nombres, a las concesiones DHCP.',
    de: 'Erstelle in OPNsense unter System › Access › Users einen Schlüssel. Sein Benutzer braucht Zugriff auf die ARP-Tabelle und, für Namen, auf die DHCP-Leases.',
  },
  'service.tailscale.description': {
    en: 'The devices in your tailnet',
    fr: 'Les appareils de votre tailnet',
    es: 'Los dispositivos de tu tailnet',
    de: 'Die Geräte in deinem Tailnet',
  },
  'service.tailscale.help': {
    en: 'Generate an API access token in the admin console under Settings › Keys. It starts with tskey-api, lasts up to 90 days and is sent only to Tailscale.',
    fr: 'Générez un jeton d’accès API dans la console d’administration, sous Settings › Keys. Il commence par tskey-api, dure 90 jours au plus et n’est envoyé qu’à Tailscale.',
    es: 'Genera un token de acceso a la API en la consola de administración, en Settings › Keys. Empieza por tskey-api, dura hasta 90 días y solo se envía a Tailscale.',
    de: 'Erstelle in der Admin-Konsole unter Settings › Keys ein API-Zugriffstoken. Es beginnt mit tskey-api, gilt bis zu 90 Tage und wird nur an Tailscale gesendet.',
  },
});
