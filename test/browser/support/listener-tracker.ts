const LISTEN_CHANNEL_PATH = '/Listen/channel';

function createChannelState() {
  return { targetIds: new Set(), sessionId: undefined, lastUrl: undefined, messageOffset: 0 };
}

function parseMessages(body) {
  return [...body]
    .filter(([parameterName]) => parameterName.endsWith('___data__'))
    .map(([, json]) => JSON.parse(json));
}

/** Sends one `removeTarget` message for each of `targetIds`, as the channel's next request. */
async function removeTargets({ targetIds, sessionId, lastUrl, messageOffset }) {
  const url = new URL(lastUrl);
  url.searchParams.set('SID', sessionId);
  url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);

  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: targetIds.size, ofs: messageOffset });
  for (const [index, targetId] of [...targetIds].entries())
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget: targetId }));

  // The emulator closes the socket after its response but sends no `Connection: close` header.
  // A pooled socket would fail the next request with "other side closed".
  await fetch(url, { method: 'POST', headers: { connection: 'close' }, body });
}

/**
 * Tracks the Firestore listeners of `page` from its WebChannel requests, and removes them when the
 * page unloads. The emulator would keep them, and re-evaluate their queries on every write.
 */
export class ListenerTracker {
  channel = createChannelState();

  constructor(page) {
    page.on('request', (request) => this.recordRequest(request));
    page.on('domcontentloaded', () => this.removeOrphanedListeners());
    page.on('close', () => this.removeOrphanedListeners());
  }

  getListenerCount() {
    return this.channel.targetIds.size;
  }

  recordRequest(request) {
    const url = new URL(request.url());
    if (!url.pathname.endsWith(LISTEN_CHANNEL_PATH)) return;

    // A request without a session id opens a new channel.
    if (url.searchParams.has('SID')) this.channel.sessionId = url.searchParams.get('SID');
    else this.channel = createChannelState();

    const body = new URLSearchParams(request.postData() ?? '');
    if (!body.has('count')) return;
    this.channel.lastUrl = url;
    this.channel.messageOffset = Number(body.get('ofs')) + Number(body.get('count'));
    for (const { addTarget, removeTarget } of parseMessages(body)) {
      if (addTarget) this.channel.targetIds.add(addTarget.targetId);
      if (removeTarget) this.channel.targetIds.delete(removeTarget);
    }
  }

  async removeOrphanedListeners() {
    const previousChannel = this.channel;
    this.channel = createChannelState();
    if (previousChannel.sessionId && previousChannel.targetIds.size > 0)
      await removeTargets(previousChannel);
  }
}
