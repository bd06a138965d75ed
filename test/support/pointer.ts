export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const STEPS = 8;

/** A finger or a mouse, driven through the browser's real input. */
export async function pointerFor(page, kind) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  const pointer = {
    async press(point) {
      at = point;
      if (kind === 'touch') return touch('touchStart', [point]);
      await page.mouse.move(point.x, point.y);
      await page.mouse.down();
    },
    async hold(point) {
      await pointer.press(point);
      // The page's own timer, so that the hold is long enough however busy the machine is.
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 650)));
    },
    async moveTo(point) {
      for (let step = 1; step <= STEPS; step += 1) {
        const x = at.x + ((point.x - at.x) * step) / STEPS;
        const y = at.y + ((point.y - at.y) * step) / STEPS;
        await (kind === 'touch' ? touch('touchMove', [{ x, y }]) : page.mouse.move(x, y));
      }
      at = point;
    },
    async swipe(from, to) {
      await pointer.press(from);
      await pointer.moveTo(to);
      await pointer.release();
    },
    release: () => (kind === 'touch' ? touch('touchEnd', []) : page.mouse.up()),
  };
  return pointer;
}
