/** Failures waiting for a call to happen to. The oldest match goes first. */
export class Faults {
  pending = [];

  add(fault) {
    this.pending.push(fault);
  }

  clear() {
    this.pending = [];
  }

  take({ kind, vin }) {
    const match = this.pending.find(
      fault => fault.kind === kind && (fault.vin ?? vin) === vin,
    );
    if (match?.once) {
      this.pending = this.pending.filter(fault => fault !== match);
    }
    return match;
  }
}
