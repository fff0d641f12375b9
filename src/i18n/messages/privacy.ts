import { defineMessages } from '../define-messages';

export const privacyMessages = defineMessages({
  'privacy.title': { en: 'Privacy', fr: 'Confidentialité', es: 'Privacidad', de: 'Datenschutz' },
  'privacy.crashReports': {
    en: 'Crash reports',
    fr: 'Rapports de plantage',
    es: 'Informes de fallos',
    de: 'Absturzberichte',
  },
  'privacy.crashReports.detail': {
    en: 'Sent without addresses, keys or titles',
    fr: 'Envoyés sans adresses, clés ni titres',
    es: 'Se envían sin direcciones, claves ni títulos',
    de: 'Ohne Adressen, Schlüssel oder Titel',
  },
  'appLock.title': { en: 'App lock', fr: 'Verrouillage', es: 'Bloqueo de la app', de: 'App-Sperre' },
  'appLock.detail': {
    en: 'Open with your face, fingerprint or passcode',
    fr: 'Ouvrir avec votre visage, empreinte ou code',
    es: 'Abre con tu cara, huella o código',
    de: 'Mit Gesicht, Finger oder Gerätecode öffnen',
  },
  'appLock.prompt': {
    en: 'Unlock Media Control',
    fr: 'Déverrouiller Media Control',
    es: 'Desbloquear Media Control',
    de: 'Media Control entsperren',
  },
  'appLock.enablePrompt': {
    en: 'Turn on the app lock',
    fr: 'Activer le verrouillage',
    es: 'Activar el bloqueo de la app',
    de: 'App-Sperre einschalten',
  },
  'appLock.locked': {
    en: 'Media Control is locked',
    fr: 'Media Control est verrouillé',
    es: 'Media Control está bloqueado',
    de: 'Media Control ist gesperrt',
  },
  'appLock.unlock': { en: 'Unlock', fr: 'Déverrouiller', es: 'Desbloquear', de: 'Entsperren' },
  'appLock.unavailable.title': {
    en: 'This device has no screen lock',
    fr: 'Cet appareil n’a pas de code',
    es: 'Este dispositivo no tiene bloqueo',
    de: 'Dieses Gerät hat keine Displaysperre',
  },
  'appLock.unavailable.message': {
    en: 'Set a passcode in its settings first.',
    fr: 'Définissez d’abord un code dans ses réglages.',
    es: 'Configura primero un código en sus ajustes.',
    de: 'Lege zuerst in seinen Einstellungen einen Code fest.',
  },
});
