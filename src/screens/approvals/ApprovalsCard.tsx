export const ApprovalsCard = () => null;
