import { defineMessages } from '../define-messages';

export const profileMessages = defineMessages({
  'profiles.title': { en: 'Profiles', fr: 'Profils', es: 'Perfiles', de: 'Profile' },
  'profiles.defaultName': { en: 'My servers', fr: 'Mes serveurs', es: 'Mis servidores', de: 'Meine Server' },
  'profiles.settingsRow': {
    en: 'Switch or add a profile',
    fr: 'Changer de profil ou en ajouter',
    es: 'Cambia de perfil o añade otro',
    de: 'Profil wechseln oder anlegen',
  },
  'profiles.menu': { en: 'Profile: {name}', fr: 'Profil : {name}', es: 'Perfil: {name}', de: 'Profil: {name}' },
  'profiles.manage': {
    en: 'Manage profiles',
    fr: 'Gérer les profils',
    es: 'Gestionar perfiles',
    de: 'Profile verwalten',
  },
  'profiles.active': { en: 'In use', fr: 'Actif', es: 'En uso', de: 'Aktiv' },
  'profiles.serviceCount': {
    en: '{count, plural, =0 {No services yet} one {# service} other {# services}}',
    fr: '{count, plural, =0 {Aucun service} one {# service} other {# services}}',
    es: '{count, plural, =0 {Sin servicios} one {# servicio} other {# servicios}}',
    de: '{count, plural, =0 {Keine Dienste} one {# Dienst} other {# Dienste}}',
  },
  'profiles.note': {
    en: 'Each profile has its own services, routing rules, alerts and family. Use one for each home that you look after.',
    fr: 'Chaque profil a ses propres services, règles de routage, alertes et famille. Créez-en un par foyer dont vous vous occupez.',
    es: 'Cada perfil tiene sus propios servicios, reglas, alertas y familia. Usa uno para cada casa que administres.',
    de: 'Jedes Profil hat eigene Dienste, Regeln, Meldungen und eine eigene Familie. Nutze eines für jedes Zuhause, das du betreust.',
  },
  'profiles.add': { en: 'Add a profile', fr: 'Ajouter un profil', es: 'Añadir un perfil', de: 'Profil hinzufügen' },
  'profiles.add.note': {
    en: 'The app switches to the new profile, which starts without services. You can switch back in Settings.',
    fr: 'L’app passera au nouveau profil, qui n’a encore aucun service. Vous pourrez en changer dans les réglages.',
    es: 'La app cambiará al perfil nuevo, que empieza sin servicios. Puedes volver al anterior en Ajustes.',
    de: 'Die App wechselt zum neuen Profil, das noch keine Dienste hat. In den Einstellungen kannst du zurückwechseln.',
  },
  'profiles.rename': { en: 'Rename', fr: 'Renommer', es: 'Cambiar nombre', de: 'Umbenennen' },
  'profiles.name.required': {
    en: 'Enter a name.',
    fr: 'Saisissez un nom.',
    es: 'Escribe un nombre.',
    de: 'Gib einen Namen ein.',
  },
  'profiles.name.duplicate': {
    en: 'Another profile has this name.',
    fr: 'Un autre profil porte ce nom.',
    es: 'Otro perfil ya tiene este nombre.',
    de: 'Ein anderes Profil heißt schon so.',
  },
  'profiles.delete.title': {
    en: 'Delete “{name}”?',
    fr: 'Supprimer « {name} » ?',
    es: '¿Eliminar «{name}»?',
    de: '„{name}“ löschen?',
  },
  'profiles.delete.message': {
    en: 'Its services, keys, rules and alerts are deleted from this device and any that sync with it. Your media stays on your servers, and family members keep their access.',
    fr: 'Ses services, clés, règles et alertes seront supprimés de cet appareil et de ceux synchronisés avec lui. Vos médias restent sur vos serveurs et les membres de la famille gardent leur accès.',
    es: 'Sus servicios, claves, reglas y alertas se eliminan de este dispositivo y de los sincronizados con él. Tu contenido sigue en tus servidores y tu familia conserva el acceso.',
    de: 'Seine Dienste, Schlüssel, Regeln und Meldungen werden von diesem und allen synchronisierten Geräten gelöscht. Deine Medien bleiben auf deinen Servern, und Familienmitglieder behalten ihren Zugang.',
  },
  'profiles.delete.stopsSync': {
    en: 'This device syncs through this profile’s companion, so it stops syncing until you choose another server. The profile’s services, keys, rules and alerts are deleted here, but not yet on your other devices. Your media stays on your servers, and family members keep their access.',
    fr: 'Cet appareil se synchronise via le compagnon de ce profil : sa synchro s’arrêtera jusqu’à ce que vous choisissiez un autre serveur. Les services, clés, règles et alertes du profil seront supprimés ici, mais pas encore sur vos autres appareils. Vos médias restent sur vos serveurs et les membres de la famille gardent leur accès.',
    es: 'Este dispositivo se sincroniza a través del complemento de este perfil, así que dejará de hacerlo hasta que elijas otro servidor. Los servicios, claves, reglas y alertas del perfil se eliminan aquí, pero aún no en tus otros dispositivos. Tu contenido sigue en tus servidores y tu familia conserva el acceso.',
    de: 'Dieses Gerät synchronisiert über den Companion dieses Profils und hört damit auf, bis du einen anderen Server wählst. Dienste, Schlüssel, Regeln und Meldungen des Profils werden hier gelöscht, auf deinen anderen Geräten aber noch nicht. Deine Medien bleiben auf deinen Servern, und Familienmitglieder behalten ihren Zugang.',
  },
});
