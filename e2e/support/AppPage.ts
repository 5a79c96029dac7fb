import { expect, type Locator, type Page } from '@playwright/test';

import type { Topic } from '../../src/api/types';
import { TOPICS } from '../../src/content/topics';
import { ApiUser, PASSWORD } from './ApiUser';
import { NetworkFaults } from './NetworkFaults';

/** Drives the app in the preview, as a user would. */
export class AppPage {
  readonly network: NetworkFaults;

  constructor(readonly page: Page) {
    this.network = new NetworkFaults(page);
  }

  // Inactive screens stay in the document, so every locator requires visibility.

  getText(text: string | RegExp) {
    return this.page
      .locator('body > div')
      .getByText(text)
      .filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page
      .getByLabel(name, { exact: true })
      .filter({ visible: true });
  }

  getDialogButton(name: string) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true });
  }

  get sendButton() {
    return this.getButton(/^Preguntar · /);
  }

  get questionField() {
    return this.getField('Tu pregunta');
  }

  get historyRows() {
    return this.getButton(/^(Coche|Hogar|Plantas|Mascotas|Vender|Cocina): /);
  }

  /** What the app last handed to the share sheet, the clipboard or another app. */
  get systemAction() {
    return this.page.locator('#controls output');
  }

  async press(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async selectOption(name: string) {
    await this.page.getByRole('radio', { name }).click();
  }

  /** Signs in on a phone whose store account is the user's id. */
  async storeSession({ session }: ApiUser) {
    await this.page.goto('/logo.svg');
    await this.page.evaluate(value => {
      localStorage.setItem('dev/session', JSON.stringify(value));
      localStorage.setItem('dev/storeAccountId', value.userId);
    }, session);
  }

  /** Starts the app signed in, and waits until it has read the history. */
  async startAs(user: ApiUser) {
    await this.storeSession(user);
    const historyResponse = this.page.waitForResponse(/\/api\/questions\?/);
    await this.restart();
    await historyResponse;
  }

  async restart() {
    await this.page.goto('/');
  }

  async restartOffline() {
    await this.network.stopServer();
    await this.page.goto('/?offline');
  }

  async getSignedInUser() {
    await expect(this.getButton(/^Saldo: /)).toBeVisible();
    return new ApiUser(
      this.page.request,
      JSON.parse(await this.page.evaluate(() => localStorage['dev/session'])),
    );
  }

  async submitEmailForm(
    mode: 'Crear cuenta' | 'Iniciar sesión',
    email: string,
    password = PASSWORD,
  ) {
    await this.press('Continuar con el correo');
    await this.openTab(mode);
    await this.getField('Correo electrónico').fill(email);
    await this.getField('Contraseña').fill(password);
    await this.press(mode);
  }

  async signOut() {
    await this.openTab('Perfil');
    await this.press('Cerrar sesión');
    await this.getDialogButton('Cerrar sesión').click();
    await expect(this.getButton('Continuar con el correo')).toBeVisible();
  }

  async deleteAccount() {
    await this.openTab('Perfil');
    await this.press('Borrar cuenta');
    await this.press('Continuar');
    await this.press('Borrar definitivamente');
  }

  async openTopic(topic: Topic) {
    await this.press(`${TOPICS[topic].name}. ${TOPICS[topic].tagline}`);
  }

  async writeQuestion(topic: Topic, text = TOPICS[topic].placeholder) {
    await this.openTopic(topic);
    await this.questionField.fill(text);
  }

  async ask(topic: Topic, text?: string) {
    await this.writeQuestion(topic, text);
    await this.sendButton.click();
  }

  async waitForAnswer() {
    await expect(this.getButton('Compartir')).toBeVisible();
  }

  async openCredits() {
    await this.press(/^Saldo/);
  }

  async openLatestQuestion() {
    await this.openTab('Historial');
    await this.historyRows.first().click();
  }

  async chooseFile(buffer: Buffer) {
    await this.press('Añadir foto');
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press('Elegir de la galería');
    await (
      await fileChooser
    ).setFiles({ name: 'foto.png', mimeType: 'image/png', buffer });
  }

  /** Adds a PNG screenshot of the current screen. */
  async addPhoto() {
    await this.chooseFile(await this.page.screenshot());
    await expect(this.getText('Foto añadida')).toBeVisible();
  }

  async swipeLeft(row: Locator) {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 160, y + height / 2, { steps: 12 });
    await this.page.mouse.up();
  }

  async requestRowDeletion(index = 0) {
    await this.swipeLeft(this.historyRows.nth(index));
    await this.getText(/^Borrar$/)
      .nth(index)
      .click();
  }

  async scrollDown(distance = 100_000) {
    await this.page.mouse.move(160, 400);
    await this.page.mouse.wheel(0, distance);
  }

  async setControl(name: 'storeOutcome' | 'appleOutcome', value: string) {
    await this.page
      .locator(`#controls [name=${name}]`)
      .selectOption(value, { force: true });
  }

  async denyPhotoPermission() {
    await this.page
      .locator('#controls [name=isPermissionDenied]')
      .dispatchEvent('click');
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  async setVisibility(state: 'hidden' | 'visible') {
    await this.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }

  readDeviceStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }
}
