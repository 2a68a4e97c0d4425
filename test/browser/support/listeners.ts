/**
 * Follows a page's Firestore listeners as the SDK announces them, and returns their count.
 * The emulator keeps those of a page that has gone, and runs them all again at every write,
 * so this also sends the removals that the page had no time to.
 */
export function followListeners(page) {
  let stream = { targets: new Set() };

  page.on('request', (request) => {
    const url = new URL(request.url());
    if (!url.pathname.endsWith('/Listen/channel')) return;
    const body = new URLSearchParams(request.postData() ?? '');
    if (url.searchParams.has('SID')) stream.sessionId = url.searchParams.get('SID');
    else stream = { targets: new Set() };
    if (!body.has('count')) return;

    Object.assign(stream, { url, sent: Number(body.get('ofs')) + Number(body.get('count')) });
    for (const [name, message] of body) {
      if (!name.endsWith('___data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(message);
      if (addTarget) stream.targets.add(addTarget.targetId);
      stream.targets.delete(removeTarget);
    }
  });

  async function removeLeftovers() {
    const { url, sessionId, sent, targets } = stream;
    stream = { targets: new Set() };
    if (!sessionId || targets.size === 0) return;
    const database = url.searchParams.get('database');
    const body = new URLSearchParams({ count: targets.size, ofs: sent });
    for (const [index, removeTarget] of [...targets].entries())
      body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
    url.searchParams.set('SID', sessionId);
    url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
    await fetch(url, { method: 'POST', body });
  }
  page.on('domcontentloaded', removeLeftovers).on('close', removeLeftovers);

  return () => stream.targets.size;
}
