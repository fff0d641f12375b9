import { defineMessages } from '../define-messages';

/** The `description` and `help` of each hypervisor and NAS, as in `serviceTypeMessages`. */
export const serverTypeMessages = defineMessages({
  'service.proxmox.description': {
    en: 'Virtual machines, LXC and storage',
    fr: 'Machines virtuelles, LXC et stockage',
    es: 'Máquinas virtuales, LXC y almacenamiento',
    de: 'Virtuelle Maschinen, LXC und Speicher',
  },
  'service.proxmox.help': {
    en: 'Create a token under Datacenter › Permissions › API Tokens; its ID looks like root@pam!phone. Give it the role PVEAuditor on /, and PVEVMUser to start and stop machines.',
    fr: 'Créez un jeton sous Centre de données › Permissions › Jetons d’API ; son identifiant ressemble à root@pam!phone. Donnez-lui le rôle PVEAuditor sur /, et PVEVMUser pour démarrer et arrêter les machines.',
    es: 'Crea un token en Centro de datos › Permisos › Tokens de API; su ID tiene la forma root@pam!phone. Dale el rol PVEAuditor en /, y PVEVMUser para iniciar y apagar máquinas.',
    de: 'Erstelle ein Token unter Rechenzentrum › Rechte › API-Token; seine ID sieht aus wie root@pam!phone. Gib ihm die Rolle PVEAuditor auf / und zum Starten und Herunterfahren PVEVMUser.',
  },
  'service.truenas.description': {
    en: 'ZFS pools, drives and virtual machines',
    fr: 'Pools ZFS, disques et machines virtuelles',
    es: 'Pools ZFS, discos y máquinas virtuales',
    de: 'ZFS-Pools, Laufwerke und virtuelle Maschinen',
  },
  'service.truenas.help': {
    en: 'In TrueNAS 25.04 or later, create a key under My API Keys in the user menu. HTTPS is required all the way, also behind a proxy, because TrueNAS revokes a key that reaches it unencrypted.',
    fr: 'Dans TrueNAS 25.04 ou plus récent, créez une clé sous My API Keys, dans le menu utilisateur. HTTPS est requis de bout en bout, même derrière un proxy, car TrueNAS révoque toute clé reçue en clair.',
    es: 'En TrueNAS 25.04 o posterior, crea una clave en My API Keys, en el menú de usuario. Hace falta HTTPS en todo el trayecto, también tras un proxy, porque TrueNAS revoca las claves que recibe sin cifrar.',
    de: 'Ab TrueNAS 25.04 erstellst du einen Schlüssel im Benutzermenü unter My API Keys. HTTPS ist durchgehend nötig, auch hinter einem Proxy, denn TrueNAS widerruft unverschlüsselt empfangene Schlüssel.',
  },
  'service.unraid.description': {
    en: 'Array, containers and virtual machines',
    fr: 'Grappe, conteneurs et machines virtuelles',
    es: 'Array, contenedores y máquinas virtuales',
    de: 'Array, Container und virtuelle Maschinen',
  },
  'service.unraid.help': {
    en: 'In Unraid 7.2 or later, create a key under Settings › Management Access › API Keys. The Viewer role can look; Admin can also start and stop.',
    fr: 'Dans Unraid 7.2 ou plus récent, créez une clé sous Settings › Management Access › API Keys. Le rôle Viewer permet de consulter ; Admin permet aussi de démarrer et d’arrêter.',
    es: 'En Unraid 7.2 o posterior, crea una clave en Settings › Management Access › API Keys. El rol Viewer permite consultar; Admin, también iniciar y detener.',
    de: 'Ab Unraid 7.2 erstellst du einen Schlüssel unter Settings › Management Access › API Keys. Die Rolle Viewer darf lesen, Admin auch starten und stoppen.',
  },
  'service.synology.description': {
    en: 'DiskStation volumes and drives',
    fr: 'Volumes et disques d’un DiskStation',
    es: 'Volúmenes y discos de un DiskStation',
    de: 'Volumes und Laufwerke einer DiskStation',
  },
  'service.synology.help': {
    en: 'Use an administrator account. With two-factor sign-in, enter the current code; it’s needed only once. Connecting wakes a DiskStation from hibernation.',
    fr: 'Utilisez un compte administrateur. Avec la double authentification, saisissez le code actuel ; il ne sert qu’une fois. La connexion sort un DiskStation de l’hibernation.',
    es: 'Usa una cuenta de administrador. Con la verificación en dos pasos, introduce el código actual; solo hace falta una vez. Conectarse saca al DiskStation de la hibernación.',
    de: 'Nutze ein Administratorkonto. Bei Zwei-Faktor-Anmeldung gibst du einmalig den aktuellen Code ein. Die Verbindung weckt eine DiskStation aus dem Ruhezustand.',
  },
  'service.scrutiny.description': {
    en: 'SMART health of every drive',
    fr: 'État SMART de chaque disque',
    es: 'Estado SMART de cada disco',
    de: 'SMART-Zustand aller Laufwerke',
  },
  'service.scrutiny.help': {
    en: 'Scrutiny has no sign-in of its own.',
    fr: 'Scrutiny n’a pas d’authentification propre.',
    es: 'Scrutiny no tiene inicio de sesión propio.',
    de: 'Scrutiny hat keine eigene Anmeldung.',
  },
});
