import { defineMessages } from '../define-messages';

export const settingsMessages = defineMessages({
  'settings.services': { en: 'Services', fr: 'Services', es: 'Servicios', de: 'Dienste' },
  'settings.appearance': { en: 'Appearance', fr: 'Apparence', es: 'Apariencia', de: 'Darstellung' },
  'settings.theme': { en: 'Theme', fr: 'Thème', es: 'Tema', de: 'Design' },
  'settings.theme.system': { en: 'System', fr: 'Système', es: 'Sistema', de: 'System' },
  'settings.theme.light': { en: 'Light', fr: 'Clair', es: 'Claro', de: 'Hell' },
  'settings.theme.dark': { en: 'Dark', fr: 'Sombre', es: 'Oscuro', de: 'Dunkel' },
  'settings.theme.black': { en: 'True black', fr: 'Noir absolu', es: 'Negro puro', de: 'Tiefschwarz' },
  'settings.language': { en: 'Language', fr: 'Langue', es: 'Idioma', de: 'Sprache' },
  'settings.language.system': { en: 'System', fr: 'Système', es: 'Sistema', de: 'System' },
  'settings.network.title': {
    en: 'Is this your home network?',
    fr: 'Est-ce votre réseau domestique ?',
    es: '¿Es esta la red de tu casa?',
    de: 'Ist das dein Heimnetz?',
  },
  'settings.network.message': {
    en: 'Home addresses are used only once you confirm it.',
    fr: 'Les adresses locales ne serviront qu’après votre confirmation.',
    es: 'Las direcciones de casa solo se usan cuando lo confirmas.',
    de: 'Die Adressen für zu Hause gelten erst nach deiner Bestätigung.',
  },
  'settings.ruleCount': {
    en: '{count, plural, =0 {None} one {# rule} other {# rules}}',
    fr: '{count, plural, =0 {Aucune} one {# règle} other {# règles}}',
    es: '{count, plural, =0 {Ninguna} one {# regla} other {# reglas}}',
    de: '{count, plural, =0 {Keine} one {# Regel} other {# Regeln}}',
  },
  'settings.plan': { en: 'Your plan', fr: 'Votre formule', es: 'Tu plan', de: 'Dein Tarif' },
  'settings.plan.free': { en: 'Free', fr: 'Gratuit', es: 'Gratis', de: 'Kostenlos' },
  'settings.plan.free.detail': {
    en: 'One service. Pro removes the limit.',
    fr: 'Un seul service. Pro lève cette limite.',
    es: 'Un servicio. Pro elimina el límite.',
    de: 'Ein Dienst. Pro hebt das Limit auf.',
  },
  'settings.plan.pro': { en: 'Pro', fr: 'Pro', es: 'Pro', de: 'Pro' },
  'settings.version': {
    en: 'Version {version}',
    fr: 'Version {version}',
    es: 'Versión {version}',
    de: 'Version {version}',
  },
  'settings.storageError.title': {
    en: 'That couldn’t be saved',
    fr: 'Enregistrement impossible',
    es: 'No se ha podido guardar',
    de: 'Speichern nicht möglich',
  },
  'settings.storageError.message': {
    en: 'Free up some space on this device, then try again.',
    fr: 'Libérez de l’espace sur cet appareil, puis réessayez.',
    es: 'Libera espacio en este dispositivo y vuelve a intentarlo.',
    de: 'Gib auf diesem Gerät Speicher frei und versuche es erneut.',
  },
});
