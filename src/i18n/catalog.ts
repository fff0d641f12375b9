import { codeSignInMessages } from './messages/code-sign-in';
import { commandCentreMessages } from './messages/command-centre';
import { dnsMessages } from './messages/dns';
import { familyMessages } from './messages/family';
import { familyInviteMessages } from './messages/family-invite';
import { familyModeMessages } from './messages/family-mode';
import { hostStatsMessages } from './messages/host-stats';
import { networkMessages } from './messages/network';
import { networkServiceTypeMessages } from './messages/network-service-types';
import { signInErrorMessages } from './messages/sign-in-errors';
import { uptimeMessages } from './messages/uptime';
import { smartHomeMessages } from './messages/smart-home';
import { commonMessages } from './messages/common';
import { containerDetailMessages } from './messages/container-details';
import { containerHostTypeMessages } from './messages/container-host-types';
import { containerMessages } from './messages/containers';
import { discoverMessages } from './messages/discover';
import { doctorMessages } from './messages/doctor';
import { doctorFixMessages } from './messages/doctor-fixes';
import { doctorTransferCauseMessages } from './messages/doctor-transfer-causes';
import { doctorImportCauseMessages } from './messages/doctor-import-causes';
import { downloadActionMessages } from './messages/download-actions';
import { downloadClientTypeMessages } from './messages/download-client-types';
import { downloadMessages } from './messages/downloads';
import { genreMessages } from './messages/genres';
import { homeMessages } from './messages/home';
import { companionMessages } from './messages/companion';
import { companionErrorMessages } from './messages/companion-errors';
import { companionUpdateMessages } from './messages/companion-updates';
import { discoveryMessages } from './messages/discovery';
import { pairingMessages } from './messages/pairing';
import { scannerMessages } from './messages/scanner';
import { libraryMessages } from './messages/library';
import { requestSheetMessages } from './messages/request-sheet';
import { requestMessages } from './messages/requests';
import { routingRuleMessages } from './messages/routing-rules';
import { serviceDialogMessages } from './messages/service-dialogs';
import { serviceErrorKindMessages } from './messages/service-error-kinds';
import { serviceErrorReasonMessages } from './messages/service-error-reasons';
import { serviceFormMessages } from './messages/service-form';
import { servicePickerMessages } from './messages/service-picker';
import { serviceStateMessages } from './messages/service-state';
import { serviceTestMessages } from './messages/service-test';
import { serviceTypeMessages } from './messages/service-types';
import { serviceValidationMessages } from './messages/service-validation';
import { onboardingMessages } from './messages/onboarding';
import { settingsMessages } from './messages/settings';
import { paywallMessages } from './messages/paywall';
import { playerMessages } from './messages/player';
import { backupMessages } from './messages/backup';
import { calendarMessages } from './messages/calendar';
import { driveDetailMessages } from './messages/drive-details';
import { serverErrorMessages } from './messages/server-errors';
import { serverTypeMessages } from './messages/server-types';
import { statsMessages } from './messages/stats';
import { shellMessages } from './messages/shell';
import { storageMessages } from './messages/storage';
import { syncMessages } from './messages/sync';
import { syncErrorMessages } from './messages/sync-errors';
import { titleDetailMessages } from './messages/title-detail';
import { titleManagementMessages } from './messages/title-management';
import { titleTimelineMessages } from './messages/title-timeline';
import { unitMessages } from './messages/units';
import { virtualMachineMessages } from './messages/virtual-machines';
import { savedCommandMessages } from './messages/saved-commands';
import { sshMessages } from './messages/ssh';
import { terminalMessages } from './messages/terminal';
import { alertSettingsMessages } from './messages/alert-settings';
import { alertSourceMessages } from './messages/alert-sources';
import { alertMessages } from './messages/alerts';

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
  ...paywallMessages,
  ...playerMessages,
  ...calendarMessages,
  ...statsMessages,
  ...syncMessages,
  ...syncErrorMessages,
  ...backupMessages,
  ...shellMessages,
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
