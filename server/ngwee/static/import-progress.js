// Shows an import's progress, and reloads the page when the import ends.
// The page needs only four Socket.IO packet types, so it uses no client library.

const NAMESPACE = '/console,';
const OPEN_PACKET = '0';
const PING_PACKET = '2';
const PONG_PACKET = '3';
const CONNECT_PACKET = `40${NAMESPACE}`;
const EVENT_PACKET = `42${NAMESPACE}`;
const REFUSAL_PACKET = `44${NAMESPACE}`;
const RETRY_MILLISECONDS = 3000;
const SILENCE_MILLISECONDS = 30000;

const card = document.getElementById('import-progress');
let reloadTimer;

function scheduleReload(delay) {
  clearTimeout(reloadTimer);
  reloadTimer = setTimeout(() => location.reload(), delay);
}

function showProgress({ savedCount, totalCount }) {
  const [savedText, totalText] = [savedCount, totalCount].map((count) =>
    count.toLocaleString('en'),
  );
  card.querySelector('progress').value = savedCount / totalCount;
  card.querySelector('[role="status"]').textContent = `Saving: ${savedText} of ${totalText} rates`;
  scheduleReload(SILENCE_MILLISECONDS);
}

const socket = new WebSocket(
  `${location.origin.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`,
);

socket.addEventListener('message', ({ data }) => {
  if (data.startsWith(OPEN_PACKET)) {
    const auth = { jobId: Number(card.dataset.jobId), csrfToken: card.dataset.csrfToken };
    socket.send(CONNECT_PACKET + JSON.stringify(auth));
  } else if (data === PING_PACKET) {
    socket.send(PONG_PACKET);
  } else if (data.startsWith(EVENT_PACKET)) {
    const [name, payload] = JSON.parse(data.slice(EVENT_PACKET.length));
    if (name === 'progress') showProgress(payload);
    if (name === 'finished') location.reload();
  } else if (data.startsWith(REFUSAL_PACKET)) {
    socket.close();
  }
});

// Without a working socket, reloading shows the result a little later.
socket.addEventListener('close', () => scheduleReload(RETRY_MILLISECONDS));
scheduleReload(SILENCE_MILLISECONDS);
