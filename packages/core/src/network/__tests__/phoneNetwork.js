// React Native's own XMLHttpRequest and FormData, over a stand-in for the native half, so that axios
// takes the path it takes on a phone. Import this first: axios picks its adapter as it loads.
const {EventEmitter} = require('node:events');
const http = require('node:http');
const {gunzipSync} = require('node:zlib');
const {Platform} = require('react-native');
const {phone} = require('../../../../../test/native/phone');

const REPORT_LAG_MS = 30;

const events = new EventEmitter().setMaxListeners(0);
const openRequests = new Map();
let lastId = 0;

const network = {
  /** Host name → `{port, key}`: a server on loopback, and the pin of the key it shows. No other is reached. */
  hosts: new Map(),
  /** Every request that was handed to the platform, with the pins that its host had then. */
  attempts: [],
};

const emit = (name, ...args) => events.emit(name, args);
const fail = id => emit('didCompleteNetworkResponse', id, 'Network error');

function refuseKey(id, hostname) {
  if (Platform.OS === 'android') {
    phone.reportPinMismatch(hostname);
  } else {
    setTimeout(() => phone.reportPinMismatch(hostname), REPORT_LAG_MS);
  }
  fail(id);
}

function receive(id, call, url, reply) {
  const chunks = [];
  let length = 0;
  // As Android does: it unpacks and drops both headers, but counts progress in packed bytes.
  const headers = {...reply.headers};
  const isPacked = headers['content-encoding'] === 'gzip';
  if (isPacked) {
    delete headers['content-encoding'];
    delete headers['content-length'];
  }
  emit('didReceiveNetworkResponse', id, reply.statusCode, headers, url);
  reply.on('error', () => fail(id));
  reply.on('data', chunk => {
    chunks.push(chunk);
    length += chunk.length;
    if (call.incremental) {
      const total = Number(reply.headers['content-length'] ?? -1);
      emit('didReceiveNetworkDataProgress', id, length, total);
    }
  });
  reply.on('end', () => {
    const sent = Buffer.concat(chunks);
    const bytes = isPacked ? gunzipSync(sent) : sent;
    const body =
      call.responseType === 'blob' ? new Blob([bytes]) : bytes.toString();
    emit('didReceiveNetworkData', id, body);
    emit('didCompleteNetworkResponse', id, '');
  });
}

function send(id, call) {
  const {href, protocol, hostname, pathname, search} = new URL(call.url);
  const pins = protocol === 'https:' ? phone.pins()[hostname] : undefined;
  const host = network.hosts.get(hostname);
  network.attempts.push({...call, pins});
  if (!host) {
    return setImmediate(fail, id);
  }
  if (pins && !pins.includes(host.key)) {
    return setImmediate(refuseKey, id, hostname);
  }
  const request = http.request({
    host: '127.0.0.1',
    port: host.port,
    agent: false,
    path: pathname + search,
    method: call.method,
    headers: {...call.headers, host: hostname},
  });
  request.on('error', () => fail(id));
  request.on('response', reply => {
    const {location} = reply.headers;
    if (location) {
      // As iOS does: followed without asking, and without the headers.
      reply.resume();
      send(id, {...call, url: new URL(location, href).href, headers: {}});
    } else {
      receive(id, call, href, reply);
    }
  });
  request.end(typeof call.data === 'string' ? call.data : undefined);
  openRequests.set(id, request);
}

network.reportUpload = (sent, total) =>
  emit('didSendNetworkData', lastId, sent, total);

jest.doMock('react-native/Libraries/Blob/BlobManager', () => ({
  default: {
    isAvailable: true,
    addNetworkingHandler() {},
    createFromOptions: blob => blob,
    createFromParts: parts => new Blob(parts),
  },
}));
jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: {
    addListener(name, listener) {
      events.on(name, listener);
      return {remove: () => events.off(name, listener)};
    },
    sendRequest(method, _name, url, headers, data, ...rest) {
      const [responseType, incremental, timeout, onCreated, withCredentials] =
        rest;
      onCreated(++lastId);
      send(lastId, {
        method,
        url,
        headers,
        data,
        responseType,
        incremental,
        timeout,
        withCredentials,
      });
    },
    abortRequest: id => openRequests.get(id)?.destroy(),
  },
}));
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
global.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;

module.exports = {network};
