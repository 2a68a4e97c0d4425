export type AccountError =
  | 'lastAdmin'
  | 'birthDateInvalid'
  | 'healthAnswerMissing'
  | 'healthNoteMissing'
  | 'consentMissing'
  | 'signatureMissing'
  | 'signatureUnreadable'
  | 'formsChanged'
  | 'formsNotSetUp'
  | 'templateOutdated'
  | 'templateUnchanged'
  | 'healthQuestionsMissing'
  | 'signedFormStays';
