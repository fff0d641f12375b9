export { DnsScreen as default } from '@/features/dns/dns-screen';
