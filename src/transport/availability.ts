import type { NearbyRequirement } from '@/platform/interfaces';

/** Why this device cannot find or reach peers; `ready` when it can. */
export type Availability =
  | 'ready'
  | 'permissionDenied'
  | 'wifiOff'
  | 'bluetoothOff'
  | 'locationOff'
  | 'playServicesMissing'
  | 'failed';

/** kDNSServiceErr_PolicyDenied on iOS; the MISSING_PERMISSION status codes, 8029 to 8039, on Android. */
const PERMISSION_ERROR_CODE = /^(?:DNS:-65570|GMS:8029|GMS:803\d)$/;
/** ENETDOWN on iOS, which has no call that reads the Wi-Fi switch. */
const NETWORK_DOWN_ERROR_CODE = 'POSIX:50';

/** Returns the cause to remove first. `errorCodes` belong to the operations that are waiting or failed. */
export function computeAvailability(
  unmetRequirements: NearbyRequirement[],
  errorCodes: string[],
): Availability {
  if (unmetRequirements.includes('playServices')) return 'playServicesMissing';
  if (errorCodes.some((errorCode) => PERMISSION_ERROR_CODE.test(errorCode))) return 'permissionDenied';
  if (unmetRequirements.includes('bluetooth')) return 'bluetoothOff';
  if (unmetRequirements.includes('wifi') || errorCodes.includes(NETWORK_DOWN_ERROR_CODE)) return 'wifiOff';
  if (unmetRequirements.includes('location')) return 'locationOff';
  return errorCodes.length > 0 ? 'failed' : 'ready';
}
