/** Copies the licences of the bundled fonts and icons into `assets/licences.json`, which the About screen shows. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCES = [
  { name: 'Inter', licenceName: 'SIL OFL 1.1', file: '@expo-google-fonts/inter/LICENSE_FONT' },
  { name: 'JetBrains Mono', licenceName: 'SIL OFL 1.1', file: '@expo-google-fonts/jetbrains-mono/LICENSE_FONT' },
  { name: 'Lucide', licenceName: 'ISC, MIT', file: 'lucide-react-native/LICENSE' },
  { name: 'Simple Icons', licenceName: 'CC0 1.0', file: 'simple-icons/LICENSE.md' },
];

/** Removes hard line breaks and horizontal rules, so that the text wraps to the screen. */
function readParagraphs(file: string): string[] {
  return readFileSync(path.join('node_modules', file), 'utf8')
    .split(/\n\s*\n|-{3,}/)
    .map((paragraph) => paragraph.replaceAll(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

const licences = SOURCES.map(({ file, ...source }) => ({ ...source, paragraphs: readParagraphs(file) }));
writeFileSync('assets/licences.json', `${JSON.stringify(licences, null, 2)}\n`);
