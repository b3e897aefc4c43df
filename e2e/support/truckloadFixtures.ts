import {test as base} from './fixtures';

export const test = base.extend({
  truckload: async ({owner}, provide) => provide(await owner.createTruckload()),

  /** A sale of ¥2,000 from `truckload`. */
  async sale({owner, truckload}, provide) {
    const buyer = await owner.createBuyer();
    await provide(
      await owner.createSale(buyer, {
        total: 200_000,
        truckloadId: truckload.id,
      }),
    );
  },
});
