/** Matches visible text only, because the screens below the top one stay mounted. */
export const getText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first();

/** Matches every button whose name contains `name`, such as a row that also reads out its details. */
export const getButtonContaining = (page, name) =>
  page.getByRole('button', { name });
