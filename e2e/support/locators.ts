/** Returns a labelled figure, field or card. */
export function getGroup(app, label, container = app.page) {
  return container.getByRole('group', {name: label, exact: true});
}

/** Returns the list row that has `title`, such as a buyer's name or a truckload's plate. */
export function getRow(app, title) {
  return app.page
    .getByRole('button')
    .filter({has: app.page.getByText(title, {exact: true})});
}

/** Leaves out the screens that stay mounted behind the current one. */
export function getVisibleText(app, text) {
  return app.page.getByText(text).filter({visible: true});
}
