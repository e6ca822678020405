import {accountRoutes} from './account.js';
import {bookingRoutes} from './bookings.js';
import {boxRoutes} from './box.js';
import {caretakerRoutes} from './caretakers.js';
import {circleRoutes} from './circle.js';
import {doseRoutes} from './doses.js';
import {medicineRoutes} from './medicines.js';
import {noticeRoutes} from './notices.js';
import {pauseRoutes} from './pauses.js';
import {readingRoutes} from './readings.js';
import {referenceRoutes} from './reference.js';
import {syncRoutes} from './sync.js';

/**
 * Every route needs a token unless it says `isPublic`. A reply is compressed
 * for a GET, and for a route that says `isBulky`.
 */
export const ROUTES = [
  ...accountRoutes,
  ...circleRoutes,
  ...medicineRoutes,
  ...doseRoutes,
  ...pauseRoutes,
  ...boxRoutes,
  ...readingRoutes,
  ...referenceRoutes,
  ...caretakerRoutes,
  ...bookingRoutes,
  ...noticeRoutes,
  ...syncRoutes,
];
