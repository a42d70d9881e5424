export { AttachmentsField } from './AttachmentsField';
export { Attachments, Gallery } from './Gallery';
export { PickButtons } from './PickButtons';
