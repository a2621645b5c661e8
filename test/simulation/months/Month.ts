import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeServer, type FakeAccount } from '../../../dev/fakes/fakeServer';
import { addDaysToDate, toDate } from '../../../src/domain';
import type { SeededLibrary } from '../../support/seedLibrary';
import { advanceTime, SyncPhone } from '../../support/SyncPhone';
import { Desk } from './Desk';

export const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

export const UPI = { mode: 'upi', cashText: '' } as const;

/** A fake server and its phones, whose clocks move through `MARCH` together. */
export class Month {
  private readonly clock = createFakeClock(toDate(MARCH.startDate).getTime());
  private readonly phones: SyncPhone[] = [];
  readonly server = createFakeServer({ clock: this.clock });

  async openDesk(library: SeededLibrary, user?: FakeAccount): Promise<Desk> {
    const phone = new SyncPhone(library, user);
    phone.clock.setNowMs(this.clock.getNowMs());
    await phone.restartApp();
    this.phones.push(phone);
    return new Desk(phone);
  }

  /** Every phone that is online starts the day in sync. */
  async startDay(dayOfMonth: number): Promise<void> {
    const nowMs = toDate(addDaysToDate(MARCH.startDate, dayOfMonth - 1)).getTime();
    this.clock.setNowMs(nowMs);
    for (const phone of this.phones) {
      phone.clock.setNowMs(nowMs);
      void phone.client.syncNow();
    }
    await advanceTime();
  }
}
