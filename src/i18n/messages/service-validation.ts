import { defineMessages } from '../define-messages';

export const serviceValidationMessages = defineMessages({
  'serviceValidation.required': {
    en: 'Fill in this field.',
    fr: 'Remplissez ce champ.',
    es: 'Rellena este campo.',
    de: 'Fülle dieses Feld aus.',
  },
  'serviceValidation.tlsRequired': {
    en: 'Use https://. This server revokes a key that is sent without encryption.',
    fr: 'Utilisez https://. Ce serveur révoque toute clé envoyée sans chiffrement.',
    es: 'Usa https://. Este servidor revoca las claves que se envían sin cifrar.',
    de: 'Verwende https://. Dieser Server widerruft unverschlüsselt gesendete Schlüssel.',
  },
  'serviceValidation.oneTimeCode': {
    en: 'Enter the 6 digits from your authenticator app.',
    fr: 'Saisissez les 6 chiffres de votre app d’authentification.',
    es: 'Introduce los 6 dígitos de tu app de autenticación.',
    de: 'Gib die 6 Ziffern aus deiner Authenticator-App ein.',
  },
  'serviceValidation.tooLong': {
    en: 'This is too long. Check what you pasted.',
    fr: 'C’est trop long. Vérifiez ce que vous avez collé.',
    es: 'Es demasiado largo. Revisa lo que has pegado.',
    de: 'Das ist zu lang. Prüfe, was du eingefügt hast.',
  },
  'serviceValidation.noAddress': {
    en: 'Enter at least one address.',
    fr: 'Saisissez au moins une adresse.',
    es: 'Introduce al menos una dirección.',
    de: 'Gib mindestens eine Adresse ein.',
  },
  'serviceValidation.malformed': {
    en: 'This isn’t a valid address. Enter it as you would in a browser.',
    fr: 'Cette adresse n’est pas valide. Saisissez-la comme dans un navigateur.',
    es: 'Esta dirección no es válida. Escríbela como en un navegador.',
    de: 'Diese Adresse ist ungültig. Gib sie wie im Browser ein.',
  },
  'serviceValidation.unsupportedScheme': {
    en: 'Start the address with http:// or https://.',
    fr: 'L’adresse doit commencer par http:// ou https://.',
    es: 'La dirección debe empezar por http:// o https://.',
    de: 'Die Adresse muss mit http:// oder https:// beginnen.',
  },
  'serviceValidation.notAscii': {
    en: 'Use only unaccented letters, digits and punctuation, on one line.',
    fr: 'N’utilisez que des lettres sans accent, des chiffres et de la ponctuation, sur une seule ligne.',
    es: 'Usa solo letras sin acento, cifras y signos de puntuación, en una sola línea.',
    de: 'Verwende nur Buchstaben ohne Umlaute, Ziffern und Satzzeichen, in einer Zeile.',
  },
  'serviceValidation.colon': {
    en: 'A proxy username can’t contain a colon.',
    fr: 'Ce nom ne peut pas contenir de deux-points.',
    es: 'El usuario del proxy no puede contener dos puntos.',
    de: 'Der Benutzername darf keinen Doppelpunkt enthalten.',
  },
  'serviceValidation.headerName': {
    en: 'Use letters, digits and hyphens, without spaces or a colon.',
    fr: 'Utilisez des lettres, des chiffres et des tirets, sans espace ni deux-points.',
    es: 'Usa letras, cifras y guiones, sin espacios ni dos puntos.',
    de: 'Verwende Buchstaben, Ziffern und Bindestriche, ohne Leerzeichen und Doppelpunkt.',
  },
  'serviceValidation.reservedHeader': {
    en: 'The app sets this header itself.',
    fr: 'L’app définit elle-même cet en-tête.',
    es: 'La app ya define esta cabecera.',
    de: 'Diesen Header setzt die App selbst.',
  },
  'serviceValidation.duplicateHeader': {
    en: 'This header is already in the list.',
    fr: 'Cet en-tête figure déjà dans la liste.',
    es: 'Esta cabecera ya está en la lista.',
    de: 'Dieser Header steht schon in der Liste.',
  },
});
