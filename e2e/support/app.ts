import type { Locator, Page } from '@playwright/test';

import type { DeviceLog } from '../../dev/preview/controls';

import type { Position } from './stores';

// The navigators keep inactive screens mounted, and mark them aria-hidden.
const ON_ACTIVE_SCREEN = ':visible:not([aria-hidden="true"] *)';

/** The app on one phone. Its locators match only visible elements of the active screen. */
export class App {
  constructor(readonly page: Page) {}

  getByRole(...query: Parameters<Page['getByRole']>): Locator {
    return this.filterActive(this.page.getByRole(...query));
  }

  getByText(...query: Parameters<Page['getByText']>): Locator {
    return this.filterActive(this.page.getByText(...query));
  }

  getByLabel(...query: Parameters<Page['getByLabel']>): Locator {
    return this.filterActive(this.page.getByLabel(...query));
  }

  getByPlaceholder(...query: Parameters<Page['getByPlaceholder']>): Locator {
    return this.filterActive(this.page.getByPlaceholder(...query));
  }

  getByTestId(testId: string): Locator {
    return this.filterActive(this.page.getByTestId(testId));
  }

  /** Returns the button whose whole accessible name is `name`. */
  getButton(name: string | RegExp): Locator {
    return this.getByRole('button', { name, exact: true });
  }

  async setPosition({ lat, lon }: Position): Promise<void> {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation({ latitude: lat, longitude: lon });
  }

  /** Returns what the app has asked the phone to do: opened URLs, shares, copied texts. */
  readDeviceLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => window.deviceLog);
  }

  private filterActive(locator: Locator): Locator {
    return locator.and(this.page.locator(ON_ACTIVE_SCREEN));
  }
}
