export const ComingDays = () => null;
