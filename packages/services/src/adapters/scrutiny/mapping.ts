import type { Drive, DriveAttributes, DriveHealth } from '../../model/storage-host';
import { assessDriveHealth } from '../../rules/drive-health';
import { mapAtaAttributes } from '../server/ata-attributes';
import type { DeviceSummary, SmartAttributes } from './schemas';

// device_status is a bit field. Its other bits do not mean a failure.
const FAILED_SMART_BIT = 1;
const FAILED_THRESHOLDS_BIT = 2;

function getReportedHealth({ device: { device_status: status }, smart }: DeviceSummary): DriveHealth {
  if (status === undefined) {
    return 'unknown';
  }
  if (status & FAILED_SMART_BIT) {
    return 'failing';
  }
  if (status & FAILED_THRESHOLDS_BIT) {
    return 'warning';
  }
  // A device that has never been measured also has the status 0.
  return smart ? 'healthy' : 'unknown';
}

function mapAttributes(attributes: SmartAttributes): DriveAttributes {
  const ataAttributes = mapAtaAttributes((attributeId) => attributes[attributeId]?.raw_value);
  return {
    ...ataAttributes,
    reallocatedSectors: ataAttributes.reallocatedSectors ?? attributes.scsi_grown_defect_list?.value,
    uncorrectableErrors: ataAttributes.uncorrectableErrors ?? attributes.media_errors?.value,
    sparePercent: attributes.available_spare?.value,
    wearPercent: attributes.percentage_used?.value,
  };
}

export function mapDevice(id: string, summary: DeviceSummary, smartAttributes: SmartAttributes = {}): Drive {
  const { device, smart } = summary;
  const attributes = { ...mapAttributes(smartAttributes), powerOnHours: smart?.power_on_hours };
  return {
    id,
    name: device.label ?? device.device_name,
    hostName: device.host_id,
    model: device.model_name,
    serialNumber: device.serial_number,
    sizeBytes: device.capacity,
    isSolidState: device.device_protocol === 'NVMe' || device.rotational_speed === 0,
    health: assessDriveHealth(getReportedHealth(summary), attributes),
    temperatureCelsius: smart?.temp,
    attributes,
    measuredAtMs: smart?.collector_date,
  };
}
