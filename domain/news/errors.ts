export type NewsError =
  | 'surveyClosed'
  | 'surveyAlreadyAnswered'
  | 'surveyChanged'
  | 'surveyLocked'
  | 'surveyClosesInPast'
  | 'surveyChoiceMissing'
  | 'surveyLeftBlank'
  | 'surveyOptionRepeated';
