import { attempt } from 'es-toolkit/util/attempt';
import ipaddr from 'ipaddr.js';

import type { ServiceDefinition } from '../model/service-definition';
import type { BasicCredentials } from './basic-auth';

const MAX_URL_LENGTH = 2048;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const MISTYPED_SCHEME_PATTERN = /^https?[:/]/i;
const CONVENTIONAL_TLS_PORTS = ['443', '8443', '8920', '9443'];
const PRIVATE_IP_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const PRIVATE_DOMAIN_PATTERN = /\.(local|lan|home|internal|localdomain|localhost|home\.arpa|fritz\.box|ts\.net)$/;

type UrlProblem = 'malformed' | 'unsupportedScheme' | 'tooLong' | 'tlsRequired';

type UrlRules = Pick<ServiceDefinition, 'pathSegments' | 'tls' | 'plainHttpPort'>;

export type ServiceUrlResult =
  { isValid: true; url: string; proxyCredentials?: BasicCredentials } | { isValid: false; problem: UrlProblem };

/** Returns the host of `url`, without the brackets of an IPv6 address. */
export function getHostName(url: string): string {
  return new URL(url).hostname.replace(/^\[|\]$/g, '');
}

function getIpRange(hostName: string): string | undefined {
  return ipaddr.isValid(hostName) ? ipaddr.process(hostName).range() : undefined;
}

export function isLoopbackUrl(url: string): boolean {
  const hostName = getHostName(url);
  return hostName === 'localhost' || getIpRange(hostName) === 'loopback';
}

/** Whether `url` names a host on a LAN or a VPN. Tailscale's addresses are in the carrier-grade NAT range. */
export function isPrivateUrl(url: string): boolean {
  const hostName = getHostName(url);
  const ipRange = getIpRange(hostName);
  if (ipRange !== undefined) {
    return PRIVATE_IP_RANGES.includes(ipRange);
  }
  return !hostName.includes('.') || PRIVATE_DOMAIN_PATTERN.test(hostName);
}

export function isPlainHttpUrl(url: string): boolean {
  return url.startsWith('http:');
}

function isTlsPort(port: string, { tls, plainHttpPort }: UrlRules): boolean {
  return tls === undefined ? CONVENTIONAL_TLS_PORTS.includes(port) : Number(port) !== plainHttpPort;
}

/** A private host gets HTTP unless its port is one of TLS. A public host gets HTTPS, which cannot leak a credential. */
function addMissingScheme(text: string, rules: UrlRules): string {
  const httpUrl = `http://${text}`;
  if (SCHEME_PATTERN.test(text) || MISTYPED_SCHEME_PATTERN.test(text) || !URL.canParse(httpUrl)) {
    return text;
  }
  const usesTls = isTlsPort(new URL(httpUrl).port, rules) || !isPrivateUrl(httpUrl);
  return usesTls ? `https://${text}` : httpUrl;
}

function getBasePath(pathname: string, pathSegments: readonly string[]): string {
  const segments = pathname.split('/').filter((segment) => segment !== '');
  const endIndex = segments.findIndex((segment) => pathSegments.includes(segment.toLowerCase()));
  return (endIndex === -1 ? segments : segments.slice(0, endIndex)).map((segment) => `/${segment}`).join('');
}

/** A "%" that starts no escape sequence is part of the password. */
function decodeUserInfo(value: string): string {
  const [, decodedValue] = attempt(() => decodeURIComponent(value));
  return decodedValue ?? value;
}

/** Turns an address as a person types or pastes it into the service's base URL, which has no trailing slash. */
export function parseServiceUrl(input: string, rules: UrlRules): ServiceUrlResult {
  if (input.length > MAX_URL_LENGTH) {
    return { isValid: false, problem: 'tooLong' };
  }
  const text = addMissingScheme(input.trim(), rules);
  if (!URL.canParse(text)) {
    return { isValid: false, problem: 'malformed' };
  }
  const { protocol, origin, pathname, username, password } = new URL(text);
  if (protocol !== 'http:' && protocol !== 'https:') {
    return { isValid: false, problem: SCHEME_PATTERN.test(text) ? 'unsupportedScheme' : 'malformed' };
  }
  if (protocol === 'http:' && rules.tls === 'required') {
    return { isValid: false, problem: 'tlsRequired' };
  }

  const url = origin + getBasePath(pathname, rules.pathSegments);
  return username === ''
    ? { isValid: true, url }
    : {
        isValid: true,
        url,
        proxyCredentials: { username: decodeUserInfo(username), password: decodeUserInfo(password) },
      };
}
