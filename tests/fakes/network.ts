// React Native's XMLHttpRequest on node:http, with as much of it as axios uses.
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/** Every address that the app has asked for. */
export const requested = [];

export class XMLHttpRequest {
  headers = {};
  onloadend = null;
  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name] = String(value);
  }
  responseHeaders = {};
  getAllResponseHeaders = () =>
    Object.entries(this.responseHeaders)
      .map((pair) => pair.join(': '))
      .join('\r\n');
  abort() {
    this.onerror = () => {};
    this.request.destroy();
  }
  send(body) {
    requested.push(this.url);
    const options = { method: this.method, headers: this.headers, agent: false };
    const fail = () => this.onerror({});
    this.request = request(this.url, options, (response) =>
      text(response).then((responseText) => {
        Object.assign(this, {
          status: response.statusCode,
          responseText,
          responseHeaders: response.headers,
        });
        this.onloadend();
      }, fail),
    )
      .on('error', fail)
      .end(body ?? undefined);
  }
}
