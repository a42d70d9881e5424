export const MyTasksCard = () => null;
