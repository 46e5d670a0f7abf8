export const planLedgerWrites = async () => [];
