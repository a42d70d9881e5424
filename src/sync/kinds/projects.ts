export const projectsKinds = {};
