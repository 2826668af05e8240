export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Screens further down the stack stay in the page, hidden, with their text. */
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export const press = (within, name) => button(within, name).click();

export const choose = (within, name) => within.getByRole('radio', { name, exact: true }).click();

export const field = (within, name) => within.getByRole('textbox', { name, exact: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
