/** The printer's status pill, and the dev panel's stand-in printer. */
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
