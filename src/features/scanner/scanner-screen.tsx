import { type ReactNode, useState } from 'react';

import { JoinFlow } from '@/features/family/member/join-flow';

import { CodeEntry } from './entry/code-entry';
import { PairingFlow } from './pairing/pairing-flow';
import type { ScannedCode } from './scanned-code';

/** The code stays in state: as a route parameter, its token could be logged, or supplied by a deep link. */
export function ScannerScreen(): ReactNode {
  const [code, setCode] = useState<ScannedCode>();

  switch (code?.kind) {
    case undefined:
      return <CodeEntry onCode={setCode} />;
    case 'family':
      return <JoinFlow invite={code.invite} />;
    case 'companion':
      return <PairingFlow code={code.pairingCode} onScanAgain={() => setCode(undefined)} />;
  }
}
