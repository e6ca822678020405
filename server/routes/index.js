import {accountRoutes} from './account.js';
import {boxRoutes} from './box.js';
import {circleRoutes} from './circle.js';
import {doseRoutes} from './doses.js';
import {medicineRoutes} from './medicines.js';
import {noticeRoutes} from './notices.js';
import {syncRoutes} from './sync.js';

/** Every route needs a token unless it says `isPublic`. */
export const ROUTES = [
  ...accountRoutes,
  ...circleRoutes,
  ...medicineRoutes,
  ...doseRoutes,
  ...boxRoutes,
  ...noticeRoutes,
  ...syncRoutes,
];
