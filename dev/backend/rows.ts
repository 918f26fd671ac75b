// Database rows, with their column names in camelCase.
import type {
  LinenSettings,
  Locale,
  TaskStatus,
  WifiSecurity,
} from '../../src/api/generated';

export interface WorkerRow {
  id: string;
  displayName: string;
  email: string;
  locale: Locale;
  pushDeviceIds: string[];
  active: boolean;
}

export interface PropertyRow {
  id: string;
  name: string;
  addressLine: string;
  city: string;
  postcode: string;
  country: string;
  lat: number;
  lng: number;
  checkinInstructions: string | null;
  linenSettings: LinenSettings | null;
}

export interface SecretRow {
  accessCode: string;
  wifiSsid: string | null;
  wifiPassword: string | null;
  wifiSecurity: WifiSecurity | null;
}

export interface ChecklistItemRow {
  id: string;
  section: string;
  text: string;
  required: boolean;
  referencePhoto: Buffer | null;
}

export interface TaskRow {
  id: string;
  propertyId: string;
  workerId: string;
  status: TaskStatus;
  windowStart: Date;
  windowEnd: Date;
  notes: string | null;
  assignedAt: Date;
  acceptedAt: Date | null;
  startedAt: Date | null;
  completedAt: Date | null;
  nextArrivalAt: Date | null;
  guestCount: number | null;
}
