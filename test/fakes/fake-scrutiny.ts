import { Hono } from 'hono';

const DEVICE_ID = '42caca8a-9b95-5c75-b059-305771a2a193';
const COLLECTOR_DATE = '2027-01-09T00:00:00Z';

export interface FakeScrutinyOptions {
  device?: object;
  hasMeasurement?: boolean;
  attributes?: object;
}

export function createFakeScrutiny({
  device: deviceFields,
  hasMeasurement = true,
  attributes = {},
}: FakeScrutinyOptions = {}) {
  const device = {
    scrutiny_uuid: DEVICE_ID,
    wwn: '0x5000c500',
    device_name: 'sda',
    label: '',
    host_id: 'atlas',
    model_name: 'Big HDD',
    capacity: 8e12,
    rotational_speed: 7200,
    device_protocol: 'ATA',
    device_status: 0,
    ...deviceFields,
  };
  const smart = hasMeasurement ? { collector_date: COLLECTOR_DATE, temp: 36, power_on_hours: 1200 } : undefined;
  const results = [
    { date: COLLECTOR_DATE, attrs: attributes },
    { date: '2027-01-08T00:00:00Z', attrs: {} },
  ];

  const app = new Hono();
  app.get('/api/health', (context) => context.json({ success: true }));
  app.get('/api/summary', (context) =>
    context.json({ success: true, data: { summary: { [DEVICE_ID]: { device, smart } } } }),
  );
  app.get(`/api/device/${DEVICE_ID}/details`, (context) =>
    context.json({ success: true, data: { device, smart_results: results } }),
  );
  return { app, credentials: {} };
}
