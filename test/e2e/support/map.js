export const getMarker = (page, name) =>
  page.getByRole("region", { name: "Map" }).getByRole("button", { name: new RegExp(`^${name}, `) });

/** Drags the map from a point that has no marker or control on it. */
export const dragMap = async (page, { x, y }) => {
  await page.mouse.move(8, 400);
  await page.mouse.down();
  await page.mouse.move(8 + x, 400 + y, { steps: 4 });
  await page.mouse.up();
};
