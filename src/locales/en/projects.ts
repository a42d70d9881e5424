export const projects = {
  refusals: { not_on_project: 'You are not on this project. Ask your manager to add you.' },
};
