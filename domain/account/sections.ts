const LONGEST_HEADING = 60;

export interface TextSection {
  heading: string;
  text: string;
}

/** Empty lines part the sections. A short first line that is no sentence is a section's heading. */
export function sectionsOf(body: string): TextSection[] {
  return body.split(/\n\s*\n/).map((block) => {
    const [first = '', ...rest] = block.trim().split(/\r?\n/);
    const isHeading =
      rest.length > 0 && first.length <= LONGEST_HEADING && !/[.,;]\s*$/.test(first);
    return isHeading
      ? { heading: first.trim(), text: rest.join('\n') }
      : { heading: '', text: [first, ...rest].join('\n') };
  });
}
