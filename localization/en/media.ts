export const media = {
  camera: 'Camera',
  gallery: 'Gallery',
  chooseVideo: 'Choose a video',
  choosePdf: 'Choose a PDF',
  remove: 'Remove: {{label}}',
  attached: 'File attached',
  preparing: 'Getting the file ready…',
  uploading: 'Uploading… {{percent}}%',
  picture: { none: 'No picture yet', limit: 'A photo of up to {{megabytes}} MB' },
  video: { none: 'No video yet', limit: 'MP4 or MOV, up to {{megabytes}} MB' },
  pdf: { none: 'No file yet', limit: 'A PDF of up to {{megabytes}} MB' },
  denied: {
    camera: 'Denge has no access to the camera. You can allow it in your phone’s settings.',
    gallery: 'Denge has no access to your photos. You can allow it in your phone’s settings.',
  },
};

export const mediaErrors = {
  fileTooLarge: 'This file is too large. Choose one of up to {{megabytes}} MB.',
  fileKindRefused: 'This kind of file cannot be used here.',
  fileMissing: 'The file is no longer there. Please add it again.',
  pictureUnreadable: 'This could not be opened as a picture. Please choose a JPEG or PNG.',
  videoUnreadable: 'This could not be opened as a video. Please choose an MP4 or MOV.',
  pdfUnreadable: 'This file is not a PDF, or it is damaged. Please choose another.',
  uploadUnfinished: 'The file has not been uploaded yet. Let it finish, or remove it.',
};
