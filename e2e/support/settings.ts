import {getRow} from './locators';

export async function openSettingsPane(app, titleKey) {
  await app.openSection('settings');
  await getRow(app, app.t(titleKey)).click();
}

export async function openSignOutDialog(app) {
  await app.openSection('settings');
  await app.getButton(app.t('settings.signOut.action')).click();
  return app.waitForDialog(app.t('settings.signOut.title'));
}

export async function signOut(app) {
  const dialog = await openSignOutDialog(app);
  await app.getButton(app.t('settings.signOut.action'), dialog).click();
  await app.page.getByLabel(app.t('signIn.contact')).waitFor();
}

/** The top bar's button, which shows the name of the open business. */
export function getBusinessSwitch(app, businessName) {
  return app.getButton(`${businessName}, ${app.t('common.switchBusiness')}`);
}

export async function openMemberSheet(app, displayName) {
  await getRow(app, displayName).click();
  return app.waitForDialog(displayName);
}

export async function submitInvite(app, contact, displayName = '') {
  const {t} = app;
  await app.getButton(t('team.invite')).click();
  const sheet = await app.waitForDialog(t('team.inviteTitle'));
  await sheet.getByLabel(t('signIn.contact')).fill(contact);
  await sheet.getByLabel(t('team.displayName')).fill(displayName);
  await app.getButton(t('team.invite'), sheet).click();
  return sheet;
}

export async function createInvite(owner, contact, displayName) {
  const {data} = await owner.api.createInvite({
    path: {businessId: owner.business.id},
    body: {contact, role: 'clerk', displayName},
  });
  return data;
}

export async function removeMember(owner, account) {
  const businessId = owner.business.id;
  const {data} = await owner.api.listMembers({path: {businessId}});
  const member = data.find(row => row.invitedContact === account.contact);
  await owner.api.removeMember({path: {businessId, memberId: member.id}});
}
