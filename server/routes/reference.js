import * as z from 'zod';
import {text} from '../../domain/input/fields.js';
import {Refusal, accept} from '../../domain/refusal.js';
import {findMedicineInfo} from '../reference/medicineInfo.js';
import {findPlaces} from '../reference/places.js';

const placeQuery = z.object({q: text(100, {required: true})});
const infoQuery = z.object({name: text(130), rxcui: text(10)}).partial();

export const referenceRoutes = [
  {
    method: 'get',
    path: '/places',
    answer: ({query}) => ({items: findPlaces(accept(placeQuery, query).q)}),
  },
  {
    method: 'get',
    path: '/medicine-info',
    answer({query}) {
      const info = findMedicineInfo(accept(infoQuery, query));
      if (!info) throw new Refusal('noInformation');
      return info;
    },
  },
];
