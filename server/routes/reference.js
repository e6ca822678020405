import * as z from 'zod';
import {text} from '../../domain/input/fields.js';
import {Refusal} from '../../domain/refusal.js';
import {findMedicineInfo} from '../reference/medicineInfo.js';
import {findPlaces} from '../reference/places.js';

const placeQuery = z.object({q: text(100, {required: true})});
const infoQuery = z.object({name: text(130), rxcui: text(10)}).partial();

export const referenceRoutes = [
  {
    method: 'get',
    path: '/places',
    summary: 'Find a city or postcode; each match has {name, geohash}',
    query: placeQuery,
    answer: async ({query}) => ({items: await findPlaces(query.q)}),
  },
  {
    method: 'get',
    path: '/medicine-info',
    summary: 'What a medicine is for: {name, rxcui, summary}',
    query: infoQuery,
    answer({query}) {
      const info = findMedicineInfo(query);
      if (!info) throw new Refusal('noInformation');
      return info;
    },
  },
];
