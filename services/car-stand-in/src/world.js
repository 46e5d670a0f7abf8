import { Fleet } from './fleet/fleet';
import { Account } from './signIn/account';
import { Faults } from './wire/faults';
import { RequestLog } from './wire/requestLog';

/** Everything that the stand-in remembers. It lives in memory only. */
export class World {
  now = () => Date.now() + this.clockLeadMs;

  constructor(client) {
    this.client = client;
    this.reset();
  }

  reset(nowMs) {
    this.clockLeadMs = nowMs === undefined ? 0 : nowMs - Date.now();
    this.account = new Account(this.now);
    this.fleet = new Fleet(this.now);
    this.faults = new Faults();
    this.log = new RequestLog(this.now);
  }

  advanceClock(seconds) {
    this.clockLeadMs += Math.round(seconds * 1000);
  }
}
