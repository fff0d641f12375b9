import type { Drive, DriveHealth } from '../../model/storage-host';
import { assessDriveHealth } from '../../rules/drive-health';
import { mapAtaAttributes } from '../server/ata-attributes';
import type { SmartReport } from './schemas';

type SmartValues = Pick<Drive, 'temperatureCelsius' | 'attributes'>;

export type DriveMeasurement = SmartValues & Pick<Drive, 'health' | 'measuredAtMs'>;

const TEMPERATURE_ATTRIBUTE_ID = 194;
const AIRFLOW_TEMPERATURE_ATTRIBUTE_ID = 190;

function mapReportedHealth(health: string): DriveHealth {
  if (health === 'PASSED' || health === 'OK') {
    return 'healthy';
  }
  return /FAIL/i.test(health) ? 'failing' : 'unknown';
}

function parseAtaAttributes(rows: SmartReport['attributes']): SmartValues {
  // A raw value can have a suffix, as in "36 (Min/Max 20/45)".
  function getRawValue(attributeId: number): number | undefined {
    const digits = rows.find(({ id }) => id === attributeId)?.raw.match(/^\d+/)?.[0];
    return digits === undefined ? undefined : Number(digits);
  }
  return {
    temperatureCelsius: getRawValue(TEMPERATURE_ATTRIBUTE_ID) ?? getRawValue(AIRFLOW_TEMPERATURE_ATTRIBUTE_ID),
    attributes: mapAtaAttributes(getRawValue),
  };
}

/** Where a value has two labels, the first is that of NVMe and the second that of SAS. */
function parseSmartctlText(text: string): SmartValues {
  function findValue(...labels: string[]): number | undefined {
    const digits = new RegExp(`^(?:${labels.join('|')}): *([\\d,]+)`, 'm').exec(text)?.[1];
    return digits === undefined ? undefined : Number(digits.replaceAll(',', ''));
  }
  return {
    temperatureCelsius: findValue('Temperature', 'Current Drive Temperature'),
    attributes: {
      uncorrectableErrors: findValue('Media and Data Integrity Errors'),
      reallocatedSectors: findValue('Elements in grown defect list'),
      sparePercent: findValue('Available Spare'),
      wearPercent: findValue('Percentage Used', 'Percentage used endurance indicator'),
      powerOnHours: findValue('Power On Hours'),
    },
  };
}

export function mapSmartReport({ health, attributes, text }: SmartReport): DriveMeasurement {
  const values = text === undefined ? parseAtaAttributes(attributes) : parseSmartctlText(text);
  return { ...values, health: assessDriveHealth(mapReportedHealth(health), values.attributes) };
}
