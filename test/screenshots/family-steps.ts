import { formatInviteCode } from '@/features/family/invite/invite-code';

import { submitCode } from './companion-steps';
import { pressControl, revealText, type Step } from './steps';

const EMBY_INVITE_CODE = formatInviteCode({
  memberName: 'Nora',
  isSample: false,
  pinHash: { salt: 'a'.repeat(24), digest: 'b'.repeat(24) },
  services: [
    {
      type: 'emby',
      name: 'Emby',
      addresses: { local: { url: 'http://emby.localhost:8096' } },
      instanceId: null,
      authKind: 'password',
      secrets: { credentials: {} },
      rules: [],
    },
  ],
});

export function enterDigits(digits: string): Step {
  return async ({ page }) => {
    for (const name of digits) {
      await page.getByRole('button', { name, exact: true }).click();
    }
  };
}

export function enterPin(pin: string): Step[] {
  return [enterDigits(pin), pressControl('common.continue')];
}

export function choosePin(pin: string): Step[] {
  return [...enterPin(pin), revealText('pin.repeat'), ...enterPin(pin)];
}

export const scanInvite = submitCode(EMBY_INVITE_CODE);
export const joinFamily = [...scanInvite, pressControl('familyMode.join.action')];
