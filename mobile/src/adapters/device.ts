import { DateTimePicker } from './DateTimePicker';
import { QrScanner } from './QrScanner';
import { backgroundLocation } from './backgroundLocation';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { haptics } from './haptics';
import { linking } from './linking';
import { location } from './location';
import { MapView } from './map';
import { pickers } from './pickers';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import type { Device } from './types';

export const device: Device = {
  secureStorage,
  location,
  backgroundLocation,
  camera,
  linking,
  haptics,
  clipboard,
  sharing,
  pickers,
  push,
  DateTimePicker,
  MapView,
  QrScanner,
};
