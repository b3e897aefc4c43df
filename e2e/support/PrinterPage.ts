/** The app's print controls, and the dev panel's stand-in printer. */
export class PrinterPage {
  constructor(app) {
    this.app = app;
    this.panel = app.page.getByRole('region', {name: 'Dev panel'});
  }

  getStatusPill(status) {
    return this.app.getButton(this.app.t(`printing.status.${status}`));
  }

  async openSettings() {
    await this.getStatusPill('connected').click();
    await this.app.getButton(this.app.t('printing.testPrint')).waitFor();
  }

  getToggle(container = this.app.page) {
    return container.getByRole('switch', {name: this.app.t('printing.toggle')});
  }

  /** Starts from Printer Settings. */
  async removePrinter() {
    const {app} = this;
    await app.getButton(app.t('common.more')).click();
    const menu = await app.waitForDialog(app.t('printing.changePrinter'));
    await app.getButton(app.t('printing.removePrinter'), menu).click();
  }

  /** Starts from a report, and returns the batch's dialog. */
  async printAllRows() {
    const {app} = this;
    // On a small screen, Select all appears only after a row is checked.
    await app.page.getByRole('checkbox').first().click();
    await app.getButton(app.t('reports.selection.selectAll')).click();
    await app.getButton(app.t('reports.selection.print')).click();
    return app.waitForDialog(app.t('printing.batch.title'));
  }

  /** `mode` is Ready, Unreachable, Paper out or Denied. */
  async setMode(mode) {
    await this.app.getButton('Open dev panel').click();
    await this.panel.getByRole('radio', {name: mode}).click();
    await this.app.getButton('Close dev panel').click();
  }

  /** Returns the text of each printout, oldest first, once there are `printoutCount`. */
  async readPrintouts(printoutCount) {
    await this.app.getButton('Open dev panel').click();
    const papers = this.panel.getByRole('img');
    await papers.nth(printoutCount - 1).waitFor();
    const texts = await papers.evaluateAll(elements =>
      elements.map(element => element.getAttribute('aria-label')),
    );
    await this.app.getButton('Close dev panel').click();
    return texts.reverse();
  }
}
