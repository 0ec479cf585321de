import { CONFIG_AREA_IDS } from './ConfigArea';
import { getConfigArea } from './configAreas';

it('registers every area under its own ID', () => {
  expect(CONFIG_AREA_IDS.map((areaId) => getConfigArea(areaId).id)).toEqual(CONFIG_AREA_IDS);
});
