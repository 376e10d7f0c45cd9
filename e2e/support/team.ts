import { button, openTab } from './fixtures';

export async function openFromMore(page, name) {
  await openTab(page, 'More');
  await button(page, name).click();
}

export const confirmWith = (page, name) => button(page.getByRole('dialog'), name).click();

export const setRole = (farm, member, role) =>
  farm.owner.api('PATCH', `${farm.path}/members/${member.user.id}`, { role });

export async function roleOf(farm, member) {
  const { members } = await farm.owner.api('GET', `${farm.path}/members`);
  return members.find(({ userId }) => userId === member.user.id)?.role;
}

/** The names of all that the app keeps in this browser, one to a line. */
export const storedKeys = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('truffle-notebook'));
    const keys = await resultOf(database.transaction('values').objectStore('values').getAllKeys());
    database.close();
    return keys.join('\n');
  });
