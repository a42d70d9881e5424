export const attachments = {
  title: 'Attachment',
  from: { camera: 'Camera', gallery: 'Gallery', document: 'Add document' },
  photo: 'Photo {{number}}',
  position: '{{number}} of {{total}}',
  open: 'Open {{name}}',
  remove: 'Remove {{name}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  deleteTitle: {
    photo: 'Delete this photo?',
    document: 'Delete {{name}}?',
    recording: 'Delete this recording?',
  },
  deleteHelp: 'It is deleted for everyone, and cannot be brought back.',
  confirmDelete: 'Yes, delete',
  invalid: { tooManyFiles: 'Attach 10 files at most.' },
  refusals: {
    file_too_large: 'This file is over 10 MB. Choose a smaller one.',
    file_empty: 'This file is empty. Choose another.',
    file_type: 'Choose a PDF, Excel or Word file.',
    photo_unreadable: 'This photo cannot be read. Choose another.',
    camera_denied:
      'Allow Regu to use the camera in your phone’s settings, or choose from the gallery.',
    file_not_kept: 'A file could not be saved on this phone. Free some space, or attach it again.',
    file_still_stored: 'A file could not be deleted. Refresh and try again.',
  },
};
