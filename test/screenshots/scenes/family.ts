import { formatInviteCode } from '@/features/family/invite/invite-code';

import { defineScenes } from '../define-scenes';
import { fillField, pressControl, revealText, setAvailability, type Step } from '../steps';

const url = '/family';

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

function enterDigits(digits: string): Step {
  return async ({ page }) => {
    for (const name of digits) {
      await page.getByRole('button', { name, exact: true }).click();
    }
  };
}

function enterPin(pin: string): Step[] {
  return [enterDigits(pin), pressControl('common.continue')];
}

function choosePin(pin: string): Step[] {
  return [...enterPin(pin), revealText('pin.repeat'), ...enterPin(pin)];
}

const openMemberForm = [
  pressControl('family.setUp'),
  ...choosePin('2580'),
  pressControl('family.addMember'),
  fillField('serviceForm.name', 'Nora'),
];
const openInvite = [...openMemberForm, pressControl('family.member.create'), revealText('family.invite.instruction')];
const lockDevice = [...openInvite, pressControl(['family.device.title', { name: 'Nora' }]), ...choosePin('1357')];
const scanInvite = [fillField('scanner.field.label', EMBY_INVITE_CODE), pressControl('common.continue')];
const joinFamily = [...scanInvite, pressControl('familyMode.join.action')];
const failFourTimes = [4, 3, 2, 1].flatMap((count) => [...enterPin('1111'), revealText(['pin.incorrect', { count }])]);

defineScenes('family', {
  introduction: { url },
  locked: { url, seed: ['seerr'], tier: 'free' },
  noService: { url, seed: ['radarr'] },
  choosePin: { url, steps: [pressControl('family.setUp'), enterDigits('25')] },
  addMember: { url, steps: openMemberForm },
  invite: { url, seed: ['jellyfin', 'seerr'], steps: openInvite },
  inviteNotReady: {
    url,
    seed: ['jellyfin', 'seerr'],
    steps: [
      ...openMemberForm,
      setAvailability('refusing', ['seerr']),
      pressControl('family.member.create'),
      revealText('family.outdated.message'),
    ],
  },
  overview: { url, steps: [...openInvite, pressControl('common.back')] },
  removeDialog: { url, steps: [...openInvite, pressControl('family.member.remove')] },
  memberHome: { url, steps: [...lockDevice, revealText('shell.discover')] },
  familyMode: { url, steps: [...lockDevice, pressControl('familyMode.title')] },
  join: { url: '/scanner', seed: null, steps: scanInvite },
  signIn: { url: '/scanner', seed: null, steps: [...joinFamily, pressControl('remedy.memberSignIn')] },
  lockout: {
    url: '/scanner',
    seed: null,
    steps: [
      ...joinFamily,
      pressControl('familyMode.title'),
      pressControl('familyMode.leave'),
      ...failFourTimes,
      ...enterPin('1111'),
      revealText('pin.locked.title'),
    ],
  },
});
