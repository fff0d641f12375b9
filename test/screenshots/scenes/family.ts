import { defineScenes } from '../define-scenes';
import { choosePin, enterDigits, enterPin, joinFamily, scanInvite } from '../family-steps';
import { fillField, pressControl, relaunchApp, revealText, setAvailability } from '../steps';

const url = '/family';

const createFamily = [pressControl('family.setUp'), ...choosePin('2580')];
const openMemberForm = [...createFamily, pressControl('family.addMember'), fillField('serviceForm.name', 'Nora')];
const openInvite = [...openMemberForm, pressControl('family.member.create'), revealText('family.invite.instruction')];
const linkAccount = [...openInvite, pressControl(/^Emby/), pressControl(/^Robin/), revealText(/^Robin/)];
const lockDevice = [...openInvite, pressControl(['family.device.title', { name: 'Nora' }]), ...choosePin('1357')];
const FAILED_PIN_STEPS = [4, 3, 2, 1].flatMap((count) => [
  ...enterPin('1111'),
  revealText(['pin.incorrect', { count }]),
]);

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
  offline: {
    url,
    seed: ['jellyfin', 'seerr'],
    steps: [
      ...openInvite,
      setAvailability('refusing', ['seerr']),
      relaunchApp(),
      revealText(['writeBlock.offline', { service: 'Seerr' }]),
    ],
  },
  missingMember: {
    url,
    seed: ['seerr'],
    steps: [...createFamily, revealText('family.addMember'), relaunchApp('/family/member')],
  },
  accountMenu: { url, steps: [...openInvite, pressControl(/^Emby/)] },
  linkedAccount: { url, steps: [...linkAccount, revealText('family.member.remove')] },
  removeDialog: { url, steps: [...openInvite, pressControl('family.member.remove')] },
  removeLinkedDialog: { url, steps: [...linkAccount, pressControl('family.member.remove')] },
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
      ...FAILED_PIN_STEPS,
      ...enterPin('1111'),
      revealText('pin.locked.title'),
    ],
  },
});
