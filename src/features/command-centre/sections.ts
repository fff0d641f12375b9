import type { CapabilityName } from '@media-control/services/model/capabilities';
import { invariant } from 'es-toolkit';

import type { CommandSection } from './command-section';

/** In the order of the sidebar and of the Overview's tiles. */
export const COMMAND_SECTIONS: readonly CommandSection[] = [];

export function getCommandSection(capability: CapabilityName): CommandSection {
  const section = COMMAND_SECTIONS.find((candidate) => candidate.capability === capability);
  invariant(section, `COMMAND_SECTIONS has no entry for capability ${capability}`);
  return section;
}
