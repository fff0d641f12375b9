import { printPairingCode } from './companion/print-pairing-code';

void printPairingCode();
