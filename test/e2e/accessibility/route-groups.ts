import { pairWithCompanion } from '@test/screenshots/companion-steps';
import { choosePin, joinFamily } from '@test/screenshots/family-steps';
import type { Scene } from '@test/screenshots/scene';
import { enterQuery, fillField, pressControl, setAvailability } from '@test/screenshots/steps';

import { openLink, type RouteVisit } from './visit-route';

/** Routes that are visited in order, in one launch of the app. */
interface RouteGroup {
  name: string;
  scene: Scene;
  visits: RouteVisit[];
}

const ENTERTAINMENT_VISITS: RouteVisit[] = [
  { route: '/', content: /^Ringfall/ },
  {
    route: '/player',
    steps: [pressControl(/^Ringfall, S2 .*min/), pressControl('player.pause')],
    content: /^\d+:\d\d/,
  },
  { route: '/row/[rowId]', steps: [openLink('/row/recentlyAdded')], content: /^Deux Parapluies/ },
  { route: '/discover', content: /^A Thousand Small Fires/ },
  { route: '/discover/[feed]', steps: [openLink('/discover/trending')], content: /^Mumblemoss/ },
  { route: '/library', content: /^The Aphelion Hour/ },
  { route: '/title', steps: [openLink('/title?mediaType=movie&tmdbId=9000021')], content: /^The Long Burn/ },
  { route: '/title/manage', steps: [pressControl('manage.open')], content: 'manage.chooseRelease' },
  { route: '/title/releases', steps: [pressControl('manage.chooseRelease')], content: /AURORA/ },
  { route: '/title', steps: [openLink('/title?mediaType=tv&tmdbId=9000029')], content: /The Cape/ },
  {
    route: '/title/request',
    steps: [openLink('/title/request?mediaType=tv&tmdbId=9000026')],
    content: 'requestSheet.server',
  },
  { route: '/requests', content: /^Moth Parish/ },
  { route: '/requests-tab', content: /^Moth Parish/ },
  { route: '/calendar', content: /^Ringfall/ },
  {
    route: '/calendar-tab',
    steps: [openLink('/calendar-tab'), pressControl('calendar.view.agenda')],
    content: /^Ringfall/,
  },
  { route: '/stats', content: 'stats.titlesByGenre' },
  { route: '/stats-tab', content: 'stats.titlesByGenre' },
  { route: '/paywall', content: 'paywall.annual.name' },
];

const COLLECTION_VISITS: RouteVisit[] = [
  { route: '/downloads', content: /^The Long Burn/ },
  { route: '/downloads/details', steps: [pressControl(/^The Long Burn/)], content: /^The\.Long\.Burn/ },
  { route: '/downloads/add', content: 'downloads.add.link' },
  { route: '/downloads/speed-limit', content: /^qBittorrent/ },
  { route: '/doctor', content: /The Skerry Light/ },
  { route: '/doctor/review', steps: [pressControl(/Whorl$/)], content: 'doctor.review.steps' },
  { route: '/doctor/import', steps: [pressControl('doctor.matchFiles')], content: /\.mkv/ },
  { route: '/books', content: /^Last Train to Umibe/ },
  { route: '/books/details', steps: [pressControl(/^Last Train to Umibe/)], content: /^Last Train to Umibe/ },
  { route: '/photos', content: /\d{4}$/ },
  { route: '/photos/album', steps: [pressControl('photos.view.albums'), pressControl(/^Kyoto/)], content: /^Kyoto/ },
  { route: '/photos/viewer', steps: [pressControl(/Kyoto/)], content: /Kyoto/ },
  { route: '/music', content: /^Amber Static/ },
  { route: '/music/artist', steps: [pressControl(/^Amber Static/)], content: /^Synthwave/ },
  {
    route: '/music/add',
    steps: [pressControl('common.back'), enterQuery('amber'), pressControl(/^Amber Pines/)],
    content: 'music.add.albums',
  },
  { route: '/indexers', content: /^Harbour/ },
  { route: '/subtitles', content: 'subtitles.missing' },
  { route: '/watch-history', content: 'watchHistory.recent' },
];

const SERVER_VISITS: RouteVisit[] = [
  { route: '/command', content: /^atlas/ },
  { route: '/containers', content: /^jellyfin/ },
  {
    route: '/containers/details',
    steps: [openLink('/containers/details?serviceId=sample-companion&containerKey=atlas:jellyfin')],
    content: 'containers.action.stop',
  },
  { route: '/containers/logs', steps: [pressControl('containers.log.title')], content: /INF/ },
  { route: '/companion/stacks', content: /^radarr/ },
  { route: '/companion/updates', content: /^caddy/ },
  { route: '/companion/volumes', content: /^media_jellyfin/ },
  { route: '/dns', content: 'dns.domains.allowed' },
  { route: '/host-stats', content: /^atlas/ },
  { route: '/network', content: /^Gateway/ },
  {
    route: '/network/device',
    steps: [enterQuery('doorbell'), pressControl(/^Doorbell/)],
    content: 'network.fact.signal',
  },
  { route: '/smart-home', content: /^Kitchen/ },
  { route: '/storage', steps: [openLink('/storage?serviceId=sample-truenas')], content: /^Drive 3/ },
  { route: '/storage/drive', steps: [pressControl(/^Drive 3/)], content: /^Drive 3/ },
  { route: '/uptime', content: 'uptime.monitors' },
  { route: '/virtual-machines', content: /^nextcloud/ },
  { route: '/terminal', content: /^Jellyfin log/ },
  {
    route: '/saved-command',
    steps: [pressControl('common.edit'), pressControl(/^Jellyfin log/)],
    content: ['savedCommands.note', { service: 'atlas' }],
  },
];

const SETTINGS_VISITS: RouteVisit[] = [
  { route: '/settings', content: /^Jellyfin/ },
  { route: '/settings/about', content: 'privacy.title' },
  { route: '/settings/licence', steps: [openLink('/settings/licence?name=Inter')], content: /SIL Open Font License/ },
  { route: '/settings/appearance', content: 'settings.theme.black' },
  { route: '/settings/home-rows', content: 'home.row.unwatched' },
  { route: '/settings/shortcuts', content: 'shell.calendar' },
  { route: '/settings/tabs', content: 'shell.calendar' },
  { route: '/alerts/open', expectedPath: '/alerts', content: /^Moth Parish/ },
  { route: '/settings/alerts', content: 'alerts.transport.relay' },
  {
    route: '/settings/alert-services',
    steps: [pressControl('alerts.transport.relay'), pressControl('common.save'), pressControl('alerts.sources')],
    content: 'alerts.sources.relay.action',
  },
  { route: '/alerts', content: /^Moth Parish/ },
  { route: '/profiles', content: 'profiles.note' },
  { route: '/profiles/edit', content: 'serviceForm.name' },
  { route: '/routing-rules', content: /^Anime/ },
  { route: '/routing-rules/edit', content: 'routing.name' },
  { route: '/sync', content: 'sync.introduction.title' },
  { route: '/sync/setup', content: 'sync.address' },
  { route: '/sync/export', content: 'backup.export.title' },
  { route: '/sync/restore', content: 'backup.choose' },
  { route: '/+not-found', steps: [openLink('/unknown')], expectedPath: '/unknown', content: 'shell.notFound.title' },
  { route: '/family', content: 'family.setUp' },
  { route: '/family/pin', steps: [pressControl('family.setUp')], content: 'family.pin.message' },
  {
    route: '/family/add-member',
    steps: [...choosePin('2580'), pressControl('family.addMember')],
    content: 'family.member.access',
  },
  {
    route: '/family/member',
    steps: [fillField('serviceForm.name', 'Nora'), pressControl('family.member.create')],
    content: 'family.invite.instruction',
  },
  {
    route: '/family/lock-device',
    steps: [pressControl(['family.device.title', { name: 'Nora' }])],
    content: 'family.device.pin',
  },
];

// Sample mode has no service to discover or edit, and no server that a member signs in to.
const NEW_OWNER_VISITS: RouteVisit[] = [
  { route: '/onboarding', content: 'serviceState.addService' },
  { route: '/services', content: /^Radarr/ },
  {
    route: '/services/add/[type]',
    steps: [pressControl(/^Radarr/), pressControl('common.save')],
    content: 'serviceValidation.noAddress',
  },
  { route: '/scanner', content: 'scanner.field.label' },
  { route: '/scanner/import', steps: pairWithCompanion(), content: /^Sonarr/ },
  {
    route: '/services/discovered',
    steps: [pressControl(['discovery.import', { count: 5 }]), pressControl(/^Sonarr/)],
    content: ['serviceForm.addTitle', { service: 'Sonarr' }],
  },
  {
    route: '/services/edit/[serviceId]',
    steps: [openLink('/settings'), pressControl(/^Companion/)],
    content: 'serviceForm.addresses',
  },
];

const MEMBER_VISITS: RouteVisit[] = [
  { route: '/family-mode/sign-in', steps: [pressControl('remedy.memberSignIn')], content: 'familyMode.signIn.message' },
  { route: '/family-mode', content: 'familyMode.summary' },
  { route: '/family-mode/leave', content: ['familyMode.leave.message', { name: 'Nora' }] },
];

export const ROUTE_GROUPS: RouteGroup[] = [
  { name: 'entertainment', scene: { tier: 'free' }, visits: ENTERTAINMENT_VISITS },
  { name: 'download and collection', scene: { url: '/downloads' }, visits: COLLECTION_VISITS },
  { name: 'server', scene: { url: '/command' }, visits: SERVER_VISITS },
  { name: 'settings', scene: { url: '/settings' }, visits: SETTINGS_VISITS },
  {
    name: "new owner's",
    scene: { seed: null, setup: [setAvailability('refusing', ['sonarr'])] },
    visits: NEW_OWNER_VISITS,
  },
  { name: "family member's", scene: { url: '/scanner', seed: null, steps: joinFamily }, visits: MEMBER_VISITS },
];
