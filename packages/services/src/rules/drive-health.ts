import {
  type Drive,
  DRIVE_ATTRIBUTES,
  type DriveAttribute,
  type DriveAttributes,
  type DriveHealth,
} from '../model/storage-host';

const MAX_WEAR_PERCENT = 90;
const MIN_SPARE_PERCENT = 10;
const MAX_HARD_DRIVE_CELSIUS = 55;
const MAX_SOLID_STATE_CELSIUS = 70;

export interface AttributeReading {
  attribute: DriveAttribute;
  value: number;
  isAbnormal: boolean;
}

function isValueAbnormal(attribute: DriveAttribute, value: number): boolean {
  switch (attribute) {
    case 'failedSelfTests':
    case 'uncorrectableErrors':
    case 'pendingSectors':
    case 'reallocatedSectors':
    case 'ioErrors':
      return value > 0;
    case 'sparePercent':
      return value <= MIN_SPARE_PERCENT;
    case 'wearPercent':
      return value >= MAX_WEAR_PERCENT;
    // The CRC counter is never reset, so it stays above zero after the cable has been replaced.
    case 'cableErrors':
      return false;
  }
}

/** The attributes that have a value, the most serious first. */
export function listAttributeReadings(attributes: DriveAttributes): AttributeReading[] {
  return DRIVE_ATTRIBUTES.flatMap((attribute) => {
    const value = attributes[attribute];
    return value === undefined ? [] : [{ attribute, value, isAbnormal: isValueAbnormal(attribute, value) }];
  });
}

export function findAbnormalReading(attributes: DriveAttributes): AttributeReading | undefined {
  return listAttributeReadings(attributes).find(({ isAbnormal }) => isAbnormal);
}

/** A drive passes its own SMART assessment until shortly before it fails, so its attributes can lower the result. */
export function assessDriveHealth(reportedHealth: DriveHealth, attributes: DriveAttributes): DriveHealth {
  return reportedHealth !== 'failing' && findAbnormalReading(attributes) ? 'warning' : reportedHealth;
}

export function isDriveOverheating({
  temperatureCelsius = 0,
  isSolidState,
}: Pick<Drive, 'temperatureCelsius' | 'isSolidState'>): boolean {
  return temperatureCelsius >= (isSolidState ? MAX_SOLID_STATE_CELSIUS : MAX_HARD_DRIVE_CELSIUS);
}
