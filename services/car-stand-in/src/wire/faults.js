/** Failures waiting for a call to happen to. Single ones queue up; after them the newest lasting one holds. */
export class Faults {
  pending = [];

  add(fault) {
    this.pending.push(fault);
  }

  clear() {
    this.pending = [];
  }

  take({ kind, vin }) {
    const matches = this.pending.filter(
      fault => fault.kind === kind && (fault.vin ?? vin) === vin,
    );
    const single = matches.find(fault => fault.once);
    this.pending = this.pending.filter(fault => fault !== single);
    return single ?? matches.at(-1);
  }
}
