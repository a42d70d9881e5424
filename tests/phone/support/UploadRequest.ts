/** The phone's XMLHttpRequest, as far as uploads use it, over whatever the network is at the time. */
export class UploadRequest {
  upload = {};
  headers = new Headers();
  stop = new AbortController();

  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => this.headers.set(name, value);
  getResponseHeader = (name) => this.reply.headers.get(name);
  abort = () => this.stop.abort();

  async send(body) {
    const { url, method, headers } = this;
    try {
      this.reply = await fetch(url, { method, headers, body, signal: this.stop.signal });
      Object.assign(this, { status: this.reply.status, responseText: await this.reply.text() });
    } catch {
      return this.onerror();
    }
    this.upload.onprogress({ loaded: body.byteLength, total: body.byteLength });
    this.onload();
  }
}
