export function announcementLink(announcementId: string): string {
  return `/news/${announcementId}`;
}

export function surveyLink(surveyId: string): string {
  return `/surveys/${surveyId}`;
}
