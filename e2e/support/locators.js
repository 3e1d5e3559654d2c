/** `scope` is a page or a locator. Names match exactly. */
const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const clickButton = (scope, name) => getButton(scope, name).click();

module.exports = { clickButton, getButton, getField };
