import { defineScenes } from '../define-scenes';
import {
  enterLoginPageAddress,
  enterRadarrAddresses,
  enterRedirectingAddress,
  enterSelfSignedAddress,
  saveAndReplaceCertificate,
} from '../service-form-steps';
import { enterQuery, fillField, pressControl, relaunchApp, revealText, setAvailability } from '../steps';

const form = { url: '/services/add/radarr', seed: null };
const enterApiKey = fillField('serviceForm.credential.apiKey', 'radarr-api-key');
const pressTest = pressControl('serviceForm.test');
const pressSave = pressControl('common.save');
const openRadarrForm = [
  pressControl('serviceState.addService'),
  revealText('scanner.description'),
  pressControl(/^Radarr/),
];

defineScenes('services', {
  picker: { url: '/services', seed: null },
  pickerNoMatch: { url: '/services', seed: null, steps: [enterQuery('zzz')] },
  form,
  validationErrors: { ...form, steps: [pressSave, revealText('serviceValidation.noAddress')] },
  testPassed: { ...form, steps: [enterRadarrAddresses, enterApiKey, pressTest, revealText('serviceForm.testAgain')] },
  unauthorised: {
    ...form,
    steps: [
      enterRadarrAddresses,
      fillField('serviceForm.credential.apiKey', 'wrong'),
      pressTest,
      revealText('serviceTest.unauthorised.title'),
      revealText('serviceForm.selfSigned'),
    ],
  },
  unreachable: {
    ...form,
    setup: [setAvailability('refusing')],
    steps: [enterRadarrAddresses, enterApiKey, pressTest, revealText('serviceForm.testAgain')],
  },
  signInCode: {
    url: '/services/add/jellyfin',
    seed: null,
    isLoading: true,
    steps: [
      (context) => fillField('serviceForm.address.local', context.fakeServices.services.jellyfin.url)(context),
      pressControl('serviceForm.credential.code'),
      pressControl('codeSignIn.getCode'),
      revealText('codeSignIn.waiting'),
    ],
  },
  missing: { url: '/services/edit/unknown', seed: null },
  proxySettings: {
    ...form,
    steps: [
      pressControl('serviceForm.proxy'),
      pressControl('serviceForm.header.add'),
      revealText('serviceForm.header.value'),
    ],
  },
  proxyLogin: {
    ...form,
    steps: [enterLoginPageAddress, enterApiKey, pressTest, revealText('serviceTest.openProxySettings')],
  },
  redirect: {
    ...form,
    steps: [enterRedirectingAddress, enterApiKey, pressTest, revealText('serviceTest.redirect.accept')],
  },
  certificateReview: {
    ...form,
    steps: [enterSelfSignedAddress, enterApiKey, pressTest, pressControl('remedy.reviewCertificate')],
  },
  certificateChanged: {
    ...form,
    steps: [
      enterApiKey,
      saveAndReplaceCertificate,
      relaunchApp('/settings'),
      pressControl(/^Radarr/),
      revealText('serviceTest.certificate.presented'),
    ],
  },
  insecureDialog: {
    ...form,
    steps: [
      fillField('serviceForm.address.remote', 'http://radarr.example.com'),
      enterApiKey,
      pressTest,
      revealText('serviceTest.insecure.title'),
    ],
  },
  discardDialog: {
    url: '/settings',
    steps: [...openRadarrForm, enterApiKey, pressControl('common.back'), revealText('common.discardChanges')],
  },
  leaveSampleDialog: {
    url: '/settings',
    steps: [
      ...openRadarrForm,
      enterRadarrAddresses,
      enterApiKey,
      pressSave,
      revealText('serviceDialog.leaveSample.title'),
    ],
  },
  edit: { url: '/settings', seed: ['radarr'], steps: [pressControl(/^Radarr/), revealText('serviceForm.addresses')] },
  removeDialog: {
    url: '/settings',
    seed: ['radarr'],
    steps: [pressControl(/^Radarr/), pressControl('serviceForm.remove')],
  },
});
