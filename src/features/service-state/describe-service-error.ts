import type { ServiceError, ServiceErrorKind, ServiceErrorReason } from '@media-control/services/http/service-error';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import Wifi from 'lucide-react-native/icons/wifi';

import type { FormatMessage } from '@/i18n/catalog';
import type { IconComponent } from '@/ui/components/icon';
import type { Tone } from '@/ui/theme/themes';

export type Remedy =
  | 'retry'
  | 'editService'
  | 'signIn'
  | 'reviewCertificate'
  | 'compareCertificates'
  | 'confirmNetwork'
  | 'pairAgain'
  | 'memberSignIn'
  | 'openFamilyMode';

interface ErrorStyle {
  icon: IconComponent;
  tone: Tone;
  remedy: Remedy;
}

export interface ErrorDescription extends ErrorStyle {
  title: string;
  message: string;
}

const STYLE_BY_KIND: Record<ServiceErrorKind, ErrorStyle> = {
  unreachable: { icon: CloudOff, tone: 'neutral', remedy: 'retry' },
  timeout: { icon: Hourglass, tone: 'neutral', remedy: 'retry' },
  unauthorised: { icon: KeyRound, tone: 'danger', remedy: 'signIn' },
  forbidden: { icon: Ban, tone: 'warning', remedy: 'editService' },
  certificate: { icon: ShieldAlert, tone: 'danger', remedy: 'reviewCertificate' },
  proxyLogin: { icon: Signpost, tone: 'warning', remedy: 'editService' },
  rateLimited: { icon: Hourglass, tone: 'warning', remedy: 'retry' },
  rejected: { icon: CircleAlert, tone: 'warning', remedy: 'retry' },
  invalidResponse: { icon: CircleAlert, tone: 'warning', remedy: 'editService' },
  responseTooLarge: { icon: CircleAlert, tone: 'warning', remedy: 'editService' },
};

/** A reason that is not listed has the style of its kind. */
const STYLE_BY_REASON: Partial<Record<ServiceErrorReason, Partial<ErrorStyle>>> = {
  redirected: { icon: Signpost, remedy: 'editService' },
  unconfirmedNetwork: { icon: Wifi, tone: 'accent', remedy: 'confirmNetwork' },
  certificateChanged: { remedy: 'compareCertificates' },
  authorizationHeaderInUse: { icon: Signpost, remedy: 'editService' },
  addressBanned: { remedy: 'retry' },
  deviceRevoked: { remedy: 'pairAgain' },
  permissionMissing: { remedy: 'pairAgain' },
  pairingCodeExpired: { icon: Hourglass },
};

/** The one mapping from a failure to what the user reads and can do about it. */
export function describeServiceError(
  error: ServiceError,
  serviceName: string,
  formatMessage: FormatMessage,
): ErrorDescription {
  const { reason, serverMessage } = error.details;
  const cause = reason ?? error.kind;
  return {
    ...STYLE_BY_KIND[error.kind],
    ...(reason && STYLE_BY_REASON[reason]),
    title: formatMessage(`serviceError.${cause}.title`, { service: serviceName }),
    message: serverMessage ?? formatMessage(`serviceError.${cause}.message`, { service: serviceName }),
  };
}
