import { Hono } from 'hono';

const CREDENTIALS = { apiKey: 'opnsense-key', apiSecret: 'opnsense-secret' };

const ARP_TABLE = [
  {
    mac: '02:00:00:00:00:0a',
    ip: '192.168.1.10',
    intf: 'igc1',
    intf_description: 'LAN',
    expired: false,
    hostname: '',
    manufacturer: 'Example Inc.',
  },
  {
    mac: '02:00:00:00:00:0c',
    ip: '192.168.1.20',
    intf: 'igc1',
    intf_description: 'LAN',
    expired: false,
    hostname: '',
    manufacturer: '',
  },
  {
    mac: '02:00:00:00:00:0c',
    ip: '192.168.1.21',
    intf: 'igc1',
    intf_description: 'LAN',
    expired: false,
    hostname: '',
    manufacturer: '',
  },
];
const LEASES = [
  {
    hwaddr: '02:00:00:00:00:0A',
    address: '192.168.1.10',
    hostname: 'phone',
    mac_info: 'Example Inc.',
    if_descr: 'LAN',
  },
  { hwaddr: '02:00:00:00:00:0b', address: '192.168.1.11', hostname: '*', mac_info: '', if_descr: 'LAN' },
  { hwaddr: '', address: 'fd00::12', hostname: 'ipv6-only', mac_info: '', if_descr: 'LAN' },
];

/** `allowedPathPattern` stands for the privileges of the key's user. */
export function createFakeOpnsense({ allowedPathPattern = /./, leasePath = '/api/dnsmasq/leases/search' } = {}) {
  const app = new Hono();

  app.use('/api/*', async (context, next) => {
    const authorization = context.req.header('Authorization');
    if (!authorization) {
      return context.redirect(`/?url=${context.req.path}`);
    }
    if (authorization !== `Basic ${btoa(`${CREDENTIALS.apiKey}:${CREDENTIALS.apiSecret}`)}`) {
      return context.json({ status: 401, message: 'Authentication Failed' }, 401);
    }
    return allowedPathPattern.test(context.req.path)
      ? next()
      : context.json({ status: 403, message: 'Forbidden' }, 403);
  });
  app.on('GET', ['/api/diagnostics/interface/get_arp', '/api/diagnostics/interface/getArp'], (context) =>
    context.json(ARP_TABLE),
  );
  app.get('/api/diagnostics/system/system_information', (context) =>
    context.json({ name: 'router.lan', versions: ['OPNsense 26.7.1-amd64', 'FreeBSD 15.1-RELEASE'] }),
  );
  app.get(leasePath, (context) =>
    context.json({ rows: LEASES, total: LEASES.length, rowCount: LEASES.length, current: 1 }),
  );

  return { type: 'opnsense', app, credentials: CREDENTIALS } as const;
}
