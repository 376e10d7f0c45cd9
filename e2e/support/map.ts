/** The middle of `PLOT_A`. */
export const CENTRE = { lat: 40.14045, lng: -0.8194 };

export const standingAt = ({ lat, lng }, accuracy = 5) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng, accuracy },
});

export const canvas = (page) => page.getByRole('group', { name: 'Farm map' });
export const drawn = (page, id) => canvas(page).getByTestId(id);

export async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Offsets are from the middle of the map. */
export async function tapMap(page, dx, dy) {
  const { width, height } = await canvas(page).boundingBox();
  await canvas(page).click({ position: { x: width / 2 + dx, y: height / 2 + dy } });
}

/** A map that places points takes none in its first moments. */
const settled = (page) => canvas(page).hover({ trial: true });

/** For what is only painted on the map, and takes no clicks of its own. */
export async function tapOn(page, target, dx = 0) {
  await settled(page);
  const { x, y } = await centreOf(target);
  await page.mouse.click(x + dx, y);
}

export async function drag(page, target, dx, dy) {
  await settled(page);
  const { x, y } = await centreOf(target);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 20 });
  await page.mouse.up();
}

/** Two fingers either side of a point, moving from one distance apart to another. */
export async function pinch(page, { x, y }, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, gap) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap ? [-1, 1].map((side, id) => ({ id, x: x + (side * gap) / 2, y })) : [],
    });
  await touch('touchStart', from);
  for (let step = 1; step <= 30; step++) await touch('touchMove', from + ((to - from) * step) / 30);
  await touch('touchEnd', 0);
}
