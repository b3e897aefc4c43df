import {expect} from './support/fixtures';
import {getRow} from './support/locators';
import {test} from './support/truckloadFixtures';
import {
  listTruckloads,
  openAddTruckloadSheet,
  openTruckload,
  openTruckloadMenu,
  saveTruckloadForm,
  settleTruckload,
} from './support/truckloads';

test.describe('the truckload list', () => {
  test('adds a truckload with its commission in basis points', async ({
    app,
    owner,
  }) => {
    await app.open(owner);
    await app.openSection('truckloads');

    await saveTruckloadForm(app, await openAddTruckloadSheet(app), {
      plate: 'GX 88D16',
      supplier: 'Hill Farm',
      commission: '4.35',
    });

    await expect(
      app.page.getByRole('heading', {name: 'GX 88D16'}),
    ).toBeVisible();
    await expect
      .poll(() => listTruckloads(owner))
      .toMatchObject([
        {plate: 'GX 88D16', supplier: 'Hill Farm', commissionBasisPoints: 435},
      ]);
  });

  test('marks a truckload added offline until it syncs', async ({
    app,
    owner,
  }) => {
    await app.open(owner);
    await app.openSection('truckloads');
    await app.setNetworkMode('Airplane');

    await saveTruckloadForm(app, await openAddTruckloadSheet(app), {
      plate: 'GX 88D16',
      supplier: 'Hill Farm',
    });
    await expect(getRow(app, 'GX 88D16')).toContainText('Not synced');
    await app.setNetworkMode('Normal');

    await expect(getRow(app, 'GX 88D16')).toContainText('Open');
    expect(await listTruckloads(owner)).toHaveLength(1);
  });

  test('edits a truckload', async ({app, owner}) => {
    const truckload = await owner.createTruckload({commissionBasisPoints: 600});
    await app.open(owner);
    await openTruckload(app, truckload);

    await app
      .getButton('Edit truckload', await openTruckloadMenu(app, truckload))
      .click();
    await saveTruckloadForm(app, await app.waitForDialog('Edit truckload'), {
      supplier: 'Hill Farm',
      commission: '',
    });

    await expect(getRow(app, truckload.plate)).toContainText('Hill Farm');
    expect(await listTruckloads(owner)).toMatchObject([
      {commissionBasisPoints: null},
    ]);
  });

  test('deletes a truckload without sales', async ({app, owner, truckload}) => {
    await app.open(owner);
    await openTruckload(app, truckload);

    await app
      .getButton('Delete truckload', await openTruckloadMenu(app, truckload))
      .click();
    await app.getButton('Delete').click();

    await expect(app.page.getByText('No truckloads yet')).toBeVisible();
    await expect(
      app.page.getByText('Sales, costs and the net amount'),
    ).toBeVisible();
    expect(await listTruckloads(owner)).toEqual([]);
  });

  test('searches open and settled truckloads by supplier', async ({
    app,
    owner,
    truckload,
  }) => {
    await owner.createTruckload({plate: 'A1', supplier: 'Hill Farm'});
    await settleTruckload(
      owner,
      await owner.createTruckload({plate: 'B2', supplier: 'Hill Farm'}),
    );
    await settleTruckload(owner, await owner.createTruckload({plate: 'C3'}));
    await app.open(owner);
    await app.openSection('truckloads');

    await app.page
      .getByRole('searchbox', {name: 'Plate or supplier'})
      .fill('hill');

    await expect(getRow(app, 'B2')).toBeVisible();
    await expect(getRow(app, 'A1')).toBeVisible();
    await expect(getRow(app, truckload.plate)).toBeHidden();
    await expect(getRow(app, 'C3')).toBeHidden();
  });

  test('loads further pages of settled truckloads', async ({app, owner}) => {
    for (let index = 0; index < 60; index += 1) {
      await settleTruckload(
        owner,
        await owner.createTruckload({plate: `T${index}`}),
      );
    }
    await app.open(owner);
    await app.openSection('truckloads');
    await getRow(app, 'T59').hover();

    await expect(async () => {
      await app.page.mouse.wheel(0, 10_000);
      expect(await getRow(app, 'T0').isVisible()).toBe(true);
    }).toPass();
  });
});

test('a clerk sees every truckload write disabled, with the reason', async ({
  app,
  owner,
  truckload,
}) => {
  await app.open(await owner.addMember());
  await openTruckload(app, truckload);

  for (const name of ['Add truckload', 'Add line', 'Settle truckload']) {
    await expect(app.getButton(name)).toBeDisabled();
  }
  const menu = await openTruckloadMenu(app, truckload);
  await expect(
    menu.getByRole('button', {
      name: 'Only the Owner can do this',
      disabled: true,
    }),
  ).toHaveCount(2);
});
