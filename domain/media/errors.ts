export type MediaError =
  | 'fileTooLarge'
  | 'fileKindRefused'
  | 'fileMissing'
  | 'pictureUnreadable'
  | 'videoUnreadable'
  | 'pdfUnreadable'
  | 'uploadUnfinished';
