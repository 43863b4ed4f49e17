import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';

export class HttpAdapter extends ExpressAdapter {
  /** Express would parse the content type twice, and copy a long answer into a Buffer. */
  reply(response, body, status) {
    if (body?.constructor !== Object)
      return super.reply(response, body, status);
    const text = JSON.stringify(body);
    return response
      .writeHead(status ?? response.statusCode, {
        'Content-Type': 'application/json; charset=utf-8',
        'Content-Length': Buffer.byteLength(text),
      })
      .end(text);
  }

  /**
   * Express swaps the prototype of every request and response, which costs V8 its
   * optimised code for them. Here they are born with that prototype instead.
   */
  initHttpServer() {
    const express = this.getInstance();
    class Request extends IncomingMessage {}
    class Response extends ServerResponse {}
    express.request = Object.setPrototypeOf(Request.prototype, express.request);
    express.response = Object.setPrototypeOf(
      Response.prototype,
      express.response,
    );
    this.setHttpServer(
      createServer(
        { IncomingMessage: Request, ServerResponse: Response },
        express,
      ),
    );
  }
}
