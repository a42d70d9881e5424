import { attachment } from './attachment';

export const projectsKinds = { attachment };
