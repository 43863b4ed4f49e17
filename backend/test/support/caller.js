import request from 'supertest';

/** Somebody who calls the API over HTTP. Each method returns a supertest request. */
export class Caller {
  constructor(marketplace, { token, user } = {}) {
    this.marketplace = marketplace;
    this.token = token;
    this.user = user;
    this.id = user?.id;
  }

  request(method, path) {
    const call = request(this.marketplace.url)[method](path);
    return this.token ? call.auth(this.token, { type: 'bearer' }) : call;
  }

  get(path, query = {}) {
    return this.request('get', path).query(query);
  }

  post(path, body) {
    return this.request('post', path).send(body);
  }

  patch(path, body) {
    return this.request('patch', path).send(body);
  }

  put(path, body) {
    return this.request('put', path).send(body);
  }

  delete(path) {
    return this.request('delete', path);
  }
}

/** The body of a request that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 400) {
    throw new Error(
      `${call.method} ${call.url} answered ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}
