import { defineMessages } from '../define-messages';

export const scannerMessages = defineMessages({
  'scanner.title': { en: 'Scan a code', fr: 'Scanner un code', es: 'Escanear un código', de: 'Code scannen' },
  'scanner.description': {
    en: 'Add all your services at once with the companion',
    fr: 'Ajoutez tous vos services d’un coup avec le compagnon',
    es: 'Añade todos tus servicios de una vez con el complemento',
    de: 'Füge mit dem Companion alle Dienste auf einmal hinzu',
  },
  'service.companion.description': {
    en: 'Finds your services and shows Docker live',
    fr: 'Trouve vos services et montre Docker en direct',
    es: 'Encuentra tus servicios y muestra Docker en directo',
    de: 'Findet deine Dienste und zeigt Docker live',
  },
  'service.companion.help': {
    en: 'Run the companion’s “pair” command on your server. The code it shows works once, for 5 minutes.',
    fr: 'Lancez la commande « pair » du compagnon sur votre serveur. Le code affiché sert une seule fois, pendant 5 minutes.',
    es: 'Ejecuta el comando «pair» del complemento en tu servidor. El código que muestra sirve una sola vez, durante 5 minutos.',
    de: 'Führe auf deinem Server den Befehl „pair“ des Companions aus. Der angezeigte Code gilt einmal, 5 Minuten lang.',
  },
  'scanner.camera.hint': {
    en: 'Point the camera at the code',
    fr: 'Visez le code avec l’appareil photo',
    es: 'Apunta la cámara al código',
    de: 'Richte die Kamera auf den Code',
  },
  'scanner.camera.refused': {
    en: 'Camera access is off',
    fr: 'L’accès à l’appareil photo est désactivé',
    es: 'El acceso a la cámara está desactivado',
    de: 'Der Kamerazugriff ist aus',
  },
  'scanner.camera.unavailable': {
    en: 'The camera couldn’t start',
    fr: 'L’appareil photo n’a pas pu démarrer',
    es: 'No se ha podido iniciar la cámara',
    de: 'Die Kamera ließ sich nicht starten',
  },
  'scanner.camera.pasteInstead': {
    en: 'Copy the text under the QR code and paste it below.',
    fr: 'Copiez le texte sous le code QR et collez-le ci-dessous.',
    es: 'Copia el texto que hay bajo el código QR y pégalo abajo.',
    de: 'Kopiere den Text unter dem QR-Code und füge ihn unten ein.',
  },
  'scanner.camera.openSettings': {
    en: 'Allow in Settings',
    fr: 'Autoriser dans les réglages',
    es: 'Permitir en Ajustes',
    de: 'In den Einstellungen erlauben',
  },
  'scanner.field.label': { en: 'Code', fr: 'Code', es: 'Código', de: 'Code' },
  'scanner.field.placeholder': {
    en: 'Paste the code here',
    fr: 'Collez le code ici',
    es: 'Pega el código aquí',
    de: 'Code hier einfügen',
  },
  'scanner.paste': { en: 'Paste', fr: 'Coller', es: 'Pegar', de: 'Einfügen' },
  'scanner.problem.foreign.title': {
    en: 'This code isn’t for Media Control.',
    fr: 'Ce code n’est pas destiné à Media Control.',
    es: 'Este código no es para Media Control.',
    de: 'Dieser Code ist nicht für Media Control.',
  },
  'scanner.problem.foreign.message': {
    en: 'Use a family invite, or the code that your companion shows.',
    fr: 'Utilisez une invitation familiale ou le code de votre compagnon.',
    es: 'Usa una invitación familiar o el código de tu complemento.',
    de: 'Nimm eine Familieneinladung oder den Code deines Companions.',
  },
  'scanner.problem.malformed.title': {
    en: 'This code is incomplete.',
    fr: 'Ce code est incomplet.',
    es: 'Este código está incompleto.',
    de: 'Dieser Code ist unvollständig.',
  },
  'scanner.problem.malformed.message': {
    en: 'Copy all of it, including the last line.',
    fr: 'Copiez-le en entier, dernière ligne comprise.',
    es: 'Cópialo entero, incluida la última línea.',
    de: 'Kopiere ihn ganz, samt der letzten Zeile.',
  },
  'scanner.problem.tooLarge.title': {
    en: 'This is too long to be a code.',
    fr: 'Ce texte est trop long pour être un code.',
    es: 'Es demasiado largo para ser un código.',
    de: 'Das ist zu lang für einen Code.',
  },
  'scanner.problem.tooLarge.message': {
    en: 'A code is at most 8 KB. Copy only the code itself.',
    fr: 'Un code fait 8 Ko au plus. Ne copiez que le code.',
    es: 'Un código ocupa 8 KB como máximo. Copia solo el código.',
    de: 'Ein Code hat höchstens 8 KB. Kopiere nur den Code selbst.',
  },
  'scanner.problem.newerVersion.title': {
    en: 'This code needs a newer app.',
    fr: 'Ce code demande une version plus récente de l’app.',
    es: 'Este código necesita una versión más reciente de la app.',
    de: 'Dieser Code braucht eine neuere App.',
  },
  'scanner.problem.newerVersion.message': {
    en: 'Update Media Control, then try again.',
    fr: 'Mettez Media Control à jour, puis réessayez.',
    es: 'Actualiza Media Control y vuelve a intentarlo.',
    de: 'Aktualisiere Media Control und versuche es erneut.',
  },
});
