// Each function returns a step: a function of the Playwright page.

const findControl = (page, role, name) => page.getByRole(role, { name, exact: true }).first();

function click(name, role = 'button') {
  return (page) => findControl(page, role, name).click();
}

function fill(name, text) {
  return (page) => findControl(page, 'textbox', name).fill(text);
}

function chooseFile(buttonName, fileName, text) {
  return async (page) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      click(buttonName)(page),
    ]);
    await chooser.setFiles({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(text) });
  };
}

function waitForText(text) {
  return (page) => page.getByText(text).first().waitFor();
}

module.exports = { chooseFile, click, fill, waitForText };
