import {dischargeList} from '../../scripts/dischargeList.mjs';
import {listOf} from './client.js';

/** A senior who takes the discharge list from the Monday on. `find` reads a medicine from the server. */
export async function seniorWithDischargeList(stage, details) {
  const account = await stage.senior(details);
  for (const medicine of dischargeList('2027-02-01')) {
    await account.post(`${account.home}/medicines`, medicine);
  }
  const find = async name =>
    (await listOf(account, 'medicines')).find(one => one.name === name);
  return {account, find};
}
