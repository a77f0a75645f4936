export const isBatteryRestricted = async () => false;

export const requestBatteryExemption = async () => {};
