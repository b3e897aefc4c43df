import {Account, generateContact} from './support/Account';
import {recordLumpSale} from './support/checkout';
import {expect, test} from './support/fixtures';
import {getRow} from './support/locators';
import {
  createInvite,
  getBusinessSwitch,
  openMemberSheet,
  openSettingsPane,
  removeMember,
  submitInvite,
} from './support/settings';

test('an invited user joins from Business Picker', async ({
  app,
  page,
  secondApp,
  owner,
}) => {
  const contact = generateContact();
  await secondApp.page.goto('/');
  await secondApp.signIn({contact});
  await app.open(owner);
  await openSettingsPane(app, 'team.title');

  await submitInvite(app, contact, 'Night clerk');
  await expect(page.getByText('Invited, not joined yet')).toBeVisible();
  await secondApp.getButton('Check for invites').click();
  await secondApp.getButton('Accept').click();

  await expect(getBusinessSwitch(secondApp, owner.business.name)).toBeVisible();
  await expect(getRow(app, 'Team')).toContainText('2 members');
});

test('an invite to an invalid contact is refused beside the field', async ({
  app,
  owner,
}) => {
  await app.open(owner);
  await openSettingsPane(app, 'team.title');

  const sheet = await submitInvite(app, '12345');

  await expect(sheet.getByRole('alert')).toHaveText(
    'Enter a valid phone number or e-mail',
  );
});

test('a member cannot be invited again', async ({app, owner}) => {
  await app.open(owner);
  await openSettingsPane(app, 'team.title');

  const sheet = await submitInvite(app, owner.contact.toUpperCase());

  await expect(sheet.getByRole('alert')).toContainText(
    'already invited or on your team',
  );
});

test('the Owner cancels an invite', async ({app, owner}) => {
  const user = await Account.signIn();
  await createInvite(owner, user.contact, 'Night clerk');
  await app.open(owner);
  await openSettingsPane(app, 'team.title');

  const sheet = await openMemberSheet(app, 'Night clerk');
  await app.getButton('Cancel invite', sheet).click();
  const dialog = await app.waitForDialog('Cancel the invite');
  await app.getButton('Cancel invite', dialog).click();

  await expect(dialog).toBeHidden();
  expect((await user.api.listInvites()).data).toEqual([]);
});

test('a role change applies without a new sign-in', async ({
  app,
  secondApp: clerkApp,
  owner,
}) => {
  await clerkApp.open(await owner.addMember());
  await openSettingsPane(clerkApp, 'team.title');
  await expect(clerkApp.getButton('Invite')).toBeDisabled();
  await app.open(owner);
  await openSettingsPane(app, 'team.title');

  const sheet = await openMemberSheet(app, 'Morning clerk');
  await sheet.getByRole('radio', {name: 'Owner'}).click();
  await app.getButton('Save', sheet).click();

  await expect(clerkApp.getButton('Invite')).toBeEnabled();
});

test('a removed member leaves the business with an explanation', async ({
  app,
  secondApp: clerkApp,
  owner,
}) => {
  await clerkApp.open(await owner.addMember());
  await app.open(owner);
  await openSettingsPane(app, 'team.title');

  const sheet = await openMemberSheet(app, 'Morning clerk');
  await app.getButton('Remove from team', sheet).click();
  await app.getButton('Remove').click();

  await expect(
    clerkApp.page.getByText(`You were removed from ${owner.business.name}`),
  ).toBeVisible();
  await expect(getRow(clerkApp, owner.business.name)).toBeHidden();
});

test('a removed member is told about the records kept on the device', async ({
  app,
  page,
  owner,
}) => {
  await owner.createBuyer('Buyer A');
  const clerk = await owner.addMember();
  await app.open(clerk);
  await app.setNetworkMode('Airplane');
  await recordLumpSale(app, 'Buyer A', '50');
  await removeMember(owner, clerk);

  await app.setNetworkMode('Normal');

  await expect(
    page.getByText('1 unsynced record is kept on this device'),
  ).toBeVisible();
});
