import { readdirSync, readFileSync } from 'node:fs';

/** Firestore takes one rules file; ours is written area by area, in rules/. */
export function assembleRules(): string {
  const areas = readdirSync('rules').map((file) => readFileSync(`rules/${file}`, 'utf8'));
  return `rules_version = '2';
service cloud.firestore {
match /databases/{database}/documents {

${areas.join('\n')}
}
}
`;
}
