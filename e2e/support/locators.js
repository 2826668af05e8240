export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Screens further down the stack stay in the page, hidden, with their text. */
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export const press = (within, name) => button(within, name).click();

export const choose = (within, name) => within.getByRole('radio', { name, exact: true }).click();

export const field = (within, name) => within.getByRole('textbox', { name, exact: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Two taps on one spot, 200 ms apart by the page's clock, whatever is there by the second. */
export async function doubleTap(control) {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tap = () =>
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        .dispatchEvent(new MouseEvent('click', { bubbles: true }));
    tap();
    await new Promise((resolve) => setTimeout(resolve, 200));
    tap();
  });
}
