import { defineMessages } from '../define-messages';

export const serviceDialogMessages = defineMessages({
  'serviceDialog.notNow': { en: 'Not now', fr: 'Plus tard', es: 'Ahora no', de: 'Nicht jetzt' },
  'serviceDialog.networkName.title': {
    en: 'Recognise your home Wi-Fi?',
    fr: 'Reconnaître votre Wi-Fi ?',
    es: '¿Reconocer el wifi de tu casa?',
    de: 'Dein WLAN wiedererkennen?',
  },
  'serviceDialog.networkName.message': {
    en: 'To send your sign-in only on your own network, the app reads the Wi-Fi name, which needs precise location access.',
    fr: 'Pour n’envoyer vos identifiants que sur votre réseau, l’app lit le nom du Wi-Fi, ce qui nécessite l’accès à la position exacte.',
    es: 'Para enviar tus credenciales solo en tu red, la app lee el nombre del wifi, lo que requiere acceso a la ubicación precisa.',
    de: 'Damit deine Zugangsdaten nur in deinem Netzwerk gesendet werden, liest die App den WLAN-Namen und braucht dafür den genauen Standort.',
  },
  'serviceDialog.leaveSample.title': {
    en: 'Leave sample mode?',
    fr: 'Quitter le mode d’exemple ?',
    es: '¿Salir del modo de ejemplo?',
    de: 'Beispielmodus verlassen?',
  },
  'serviceDialog.leaveSample.message': {
    en: '{service} is saved, and appears once you leave the sample data behind.',
    fr: '{service} est enregistré et apparaîtra quand vous aurez quitté les données d’exemple.',
    es: 'Se ha guardado {service}. Aparecerá cuando salgas de los datos de ejemplo.',
    de: '{service} ist gespeichert und erscheint, sobald du die Beispieldaten verlässt.',
  },
  'serviceDialog.leaveSample.confirm': { en: 'Leave', fr: 'Quitter', es: 'Salir', de: 'Verlassen' },
  'serviceDialog.remove.title': {
    en: 'Remove {service}?',
    fr: 'Retirer {service} ?',
    es: '¿Quitar {service}?',
    de: '{service} entfernen?',
  },
  'serviceDialog.remove.companionMessage': {
    en: 'This device will need a new code to pair again. Your containers keep running.',
    fr: 'Il faudra un nouveau code pour associer à nouveau cet appareil. Vos conteneurs continuent de fonctionner.',
    es: 'Necesitarás un código nuevo para volver a vincular este dispositivo. Tus contenedores siguen en marcha.',
    de: 'Zum erneuten Koppeln braucht dieses Gerät einen neuen Code. Deine Container laufen weiter.',
  },
  'serviceDialog.remove.message': {
    en: 'Its addresses and sign-in are deleted from this device and any that sync with it. Nothing changes on the server.',
    fr: 'Ses adresses et ses identifiants seront supprimés de cet appareil et des appareils synchronisés. Rien ne change sur le serveur.',
    es: 'Sus direcciones y credenciales se borrarán de este dispositivo y de los sincronizados. No cambia nada en el servidor.',
    de: 'Adressen und Zugangsdaten werden von diesem und allen synchronisierten Geräten gelöscht. Auf dem Server ändert sich nichts.',
  },
});
