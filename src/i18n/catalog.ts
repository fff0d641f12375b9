import { type Messages, selectMessages } from './define-messages';
import type { Locale } from './locales';
import { aboutMessages } from './messages/about';
import { alertSettingsMessages } from './messages/alert-settings';
import { alertSourceMessages } from './messages/alert-sources';
import { alertMessages } from './messages/alerts';
import { appearanceMessages } from './messages/appearance';
import { backupMessages } from './messages/backup';
import { bookMessages } from './messages/books';
import { calendarMessages } from './messages/calendar';
import { codeSignInMessages } from './messages/code-sign-in';
import { commandCentreMessages } from './messages/command-centre';
import { commonMessages } from './messages/common';
import { companionMessages } from './messages/companion';
import { companionErrorMessages } from './messages/companion-errors';
import { companionUpdateMessages } from './messages/companion-updates';
import { containerDetailMessages } from './messages/container-details';
import { containerHostTypeMessages } from './messages/container-host-types';
import { containerMessages } from './messages/containers';
import { discoverMessages } from './messages/discover';
import { discoveryMessages } from './messages/discovery';
import { dnsMessages } from './messages/dns';
import { doctorMessages } from './messages/doctor';
import { doctorFixMessages } from './messages/doctor-fixes';
import { doctorImportCauseMessages } from './messages/doctor-import-causes';
import { doctorTransferCauseMessages } from './messages/doctor-transfer-causes';
import { downloadActionMessages } from './messages/download-actions';
import { downloadClientTypeMessages } from './messages/download-client-types';
import { downloadMessages } from './messages/downloads';
import { driveDetailMessages } from './messages/drive-details';
import { familyMessages } from './messages/family';
import { familyInviteMessages } from './messages/family-invite';
import { familyModeMessages } from './messages/family-mode';
import { genreMessages } from './messages/genres';
import { homeMessages } from './messages/home';
import { hostStatsMessages } from './messages/host-stats';
import { indexersMessages } from './messages/indexers';
import { libraryMessages } from './messages/library';
import { musicMessages } from './messages/music';
import { networkMessages } from './messages/network';
import { networkServiceTypeMessages } from './messages/network-service-types';
import { onboardingMessages } from './messages/onboarding';
import { pairingMessages } from './messages/pairing';
import { paywallMessages } from './messages/paywall';
import { photoMessages } from './messages/photos';
import { playerMessages } from './messages/player';
import { privacyMessages } from './messages/privacy';
import { profileMessages } from './messages/profiles';
import { requestSheetMessages } from './messages/request-sheet';
import { requestMessages } from './messages/requests';
import { routingRuleMessages } from './messages/routing-rules';
import { savedCommandMessages } from './messages/saved-commands';
import { scannerMessages } from './messages/scanner';
import { serverErrorMessages } from './messages/server-errors';
import { serverTypeMessages } from './messages/server-types';
import { serviceDialogMessages } from './messages/service-dialogs';
import { serviceErrorKindMessages } from './messages/service-error-kinds';
import { serviceErrorReasonMessages } from './messages/service-error-reasons';
import { serviceFormMessages } from './messages/service-form';
import { servicePickerMessages } from './messages/service-picker';
import { serviceStateMessages } from './messages/service-state';
import { serviceTestMessages } from './messages/service-test';
import { serviceTypeMessages } from './messages/service-types';
import { serviceValidationMessages } from './messages/service-validation';
import { settingsMessages } from './messages/settings';
import { shellMessages } from './messages/shell';
import { signInErrorMessages } from './messages/sign-in-errors';
import { smartHomeMessages } from './messages/smart-home';
import { sshMessages } from './messages/ssh';
import { startupErrorMessages } from './messages/startup-error';
import { statsMessages } from './messages/stats';
import { storageMessages } from './messages/storage';
import { subtitlesMessages } from './messages/subtitles';
import { syncMessages } from './messages/sync';
import { syncErrorMessages } from './messages/sync-errors';
import { terminalMessages } from './messages/terminal';
import { titleDetailMessages } from './messages/title-detail';
import { titleManagementMessages } from './messages/title-management';
import { titleTimelineMessages } from './messages/title-timeline';
import { unitMessages } from './messages/units';
import { uptimeMessages } from './messages/uptime';
import { virtualMachineMessages } from './messages/virtual-machines';
import { watchHistoryMessages } from './messages/watch-history';

export const catalog = {
  ...alertMessages,
  ...alertSettingsMessages,
  ...alertSourceMessages,
  ...codeSignInMessages,
  ...commandCentreMessages,
  ...virtualMachineMessages,
  ...storageMessages,
  ...serverTypeMessages,
  ...serverErrorMessages,
  ...driveDetailMessages,
  ...hostStatsMessages,
  ...uptimeMessages,
  ...watchHistoryMessages,
  ...subtitlesMessages,
  ...musicMessages,
  ...indexersMessages,
  ...smartHomeMessages,
  ...commonMessages,
  ...companionMessages,
  ...companionErrorMessages,
  ...companionUpdateMessages,
  ...discoveryMessages,
  ...pairingMessages,
  ...scannerMessages,
  ...containerMessages,
  ...containerDetailMessages,
  ...containerHostTypeMessages,
  ...dnsMessages,
  ...doctorMessages,
  ...doctorFixMessages,
  ...doctorTransferCauseMessages,
  ...doctorImportCauseMessages,
  ...downloadActionMessages,
  ...downloadClientTypeMessages,
  ...downloadMessages,
  ...genreMessages,
  ...homeMessages,
  ...libraryMessages,
  ...requestMessages,
  ...requestSheetMessages,
  ...routingRuleMessages,
  ...familyModeMessages,
  ...familyInviteMessages,
  ...familyMessages,
  ...discoverMessages,
  ...serviceErrorKindMessages,
  ...serviceErrorReasonMessages,
  ...serviceTypeMessages,
  ...servicePickerMessages,
  ...serviceFormMessages,
  ...serviceValidationMessages,
  ...serviceTestMessages,
  ...serviceDialogMessages,
  ...serviceStateMessages,
  ...networkMessages,
  ...networkServiceTypeMessages,
  ...onboardingMessages,
  ...settingsMessages,
  ...appearanceMessages,
  ...profileMessages,
  ...privacyMessages,
  ...aboutMessages,
  ...paywallMessages,
  ...bookMessages,
  ...photoMessages,
  ...playerMessages,
  ...calendarMessages,
  ...statsMessages,
  ...syncMessages,
  ...syncErrorMessages,
  ...backupMessages,
  ...shellMessages,
  ...startupErrorMessages,
  ...signInErrorMessages,
  ...savedCommandMessages,
  ...sshMessages,
  ...terminalMessages,
  ...titleDetailMessages,
  ...titleManagementMessages,
  ...titleTimelineMessages,
  ...unitMessages,
};

export type MessageId = keyof typeof catalog;

export type MessageValues = Record<string, string | number>;

export type FormatMessage = (id: MessageId, values?: MessageValues) => string;

/** For the build, the dev entry and tests. The app imports only this module's types, which keeps it out of the bundle. */
export function getCatalogMessages(locale: Locale): Messages {
  return selectMessages(catalog, locale);
}
