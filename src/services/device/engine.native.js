import {tz} from 'moment-timezone';
import {MINUTE, setZoneRules} from '../../../domain/time.js';

function zoneOf(name) {
  const zone = tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone: ${name}`);
  return zone;
}

// Hermes cannot name a zone's offset, and rejects some zones. Moment's table
// answers both, and unpacks only the zones that are asked for.
setZoneRules({
  nameOf: name => zoneOf(name).name,
  offsetOf: (name, at) => -zoneOf(name).utcOffset(at) * MINUTE,
});
