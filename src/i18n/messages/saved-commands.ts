import { defineMessages } from '../define-messages';

export const savedCommandMessages = defineMessages({
  'savedCommands.title': { en: 'Saved commands', fr: 'Commandes', es: 'Comandos', de: 'Befehle' },
  'savedCommands.unit': {
    en: '{count, plural, one {saved command} other {saved commands}}',
    fr: '{count, plural, one {commande} other {commandes}}',
    es: '{count, plural, one {comando} other {comandos}}',
    de: '{count, plural, one {Befehl} other {Befehle}}',
  },
  'savedCommands.add': { en: 'New command', fr: 'Nouvelle commande', es: 'Nuevo comando', de: 'Neuer Befehl' },
  'savedCommands.edit': {
    en: 'Edit command',
    fr: 'Modifier la commande',
    es: 'Editar comando',
    de: 'Befehl bearbeiten',
  },
  'savedCommands.command': { en: 'Command', fr: 'Commande', es: 'Comando', de: 'Befehl' },
  'savedCommands.note': {
    en: 'One tap runs it on {service}. Keep passwords out of it: commands aren’t stored as secrets.',
    fr: 'Un appui l’exécute sur {service}. N’y mettez pas de mot de passe : les commandes ne sont pas stockées comme des secrets.',
    es: 'Con un toque se ejecuta en {service}. No incluyas contraseñas: los comandos no se guardan como secretos.',
    de: 'Ein Fingertipp führt ihn auf {service} aus. Lass Passwörter weg: Befehle werden nicht geschützt gespeichert.',
  },
  'savedCommands.runHint': {
    en: 'Runs the command',
    fr: 'Exécute la commande',
    es: 'Ejecuta el comando',
    de: 'Führt den Befehl aus',
  },
  'savedCommands.deleteQuestion': {
    en: 'Delete {name}?',
    fr: 'Supprimer {name} ?',
    es: '¿Eliminar {name}?',
    de: '{name} löschen?',
  },
  'savedCommands.invisibleCharacter': {
    en: 'Remove the tab or invisible character from this command.',
    fr: 'Retirez la tabulation ou le caractère invisible de cette commande.',
    es: 'Quita el tabulador o el carácter invisible de este comando.',
    de: 'Entferne den Tabulator oder das unsichtbare Zeichen aus diesem Befehl.',
  },
  'savedCommands.empty.title': {
    en: 'No saved commands',
    fr: 'Aucune commande enregistrée',
    es: 'No hay comandos guardados',
    de: 'Keine gespeicherten Befehle',
  },
  'savedCommands.empty.message': {
    en: 'Tap + to save a command that you often type.',
    fr: 'Touchez + pour enregistrer une commande que vous tapez souvent.',
    es: 'Toca + para guardar un comando que escribas a menudo.',
    de: 'Tippe auf +, um einen häufig genutzten Befehl zu speichern.',
  },
});
