import ZONES from '@vvo/tzdb/raw-time-zones.json';
import {folded} from '../../domain/input/fields';
import {zoneText} from '../../domain/wording/clock';

const MOST_SHOWN = 12;

/** Zones whose name, country or large cities match what was typed. */
export function findZones(typed) {
  const wanted = folded(typed);
  if (wanted.length < 2) return [];
  // "Sydney" is also a town in the zone named after Halifax.
  const isNamed = ({name}) => folded(zoneText(name)).startsWith(wanted);
  return ZONES.filter(({name, countryName, alternativeName, mainCities}) =>
    ` ${folded([name, countryName, alternativeName, ...mainCities].join(' '))}`.includes(
      ` ${wanted}`,
    ),
  )
    .sort((a, b) => isNamed(b) - isNamed(a))
    .slice(0, MOST_SHOWN)
    .map(zone => ({
      zone: zone.name,
      country: zone.countryName,
      title: zone.alternativeName,
    }));
}
