// A browser gives small values a quota of their own, which no file can fill.
export const keepReserve = async (): Promise<void> => undefined;
export const spendReserve = async (): Promise<boolean> => false;
