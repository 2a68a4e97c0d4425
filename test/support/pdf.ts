import { execFileSync } from 'node:child_process';

const READER = `
  import { buffer } from 'node:stream/consumers';
  import { extractText } from 'unpdf';
  const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify(text));
`;

export const oneLine = (text) => text.replace(/\s+/g, ' ').trim();

/** The text of each page. unpdf loads an ES module, which Jest cannot, so it gets its own process. */
export function pagesOf(pdf) {
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', READER], {
    input: pdf,
  });
  return JSON.parse(output).map(oneLine);
}
