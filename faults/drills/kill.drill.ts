import { setTimeout as sleep } from 'node:timers/promises';
import type { Drill } from '../frame/drill';
import { underLoad } from '../frame/under-load';

export const drill: Drill = {
  name: 'kill -9 under load',
  async run(stage) {
    const { agency, random, isShort } = stage;
    const kills = isShort ? 2 : 50;
    const figures = await underLoad(stage, async () => {
      for (let count = 0; count < kills; count++) {
        await sleep(random.between(200, 800));
        await random.pick(agency.nodes).restart();
      }
    });
    return `${kills} kills, ${figures}`;
  },
};
